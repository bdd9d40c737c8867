import { describeSession } from '@/components/coach/describeSession';
import { StepList } from '@/components/steps/StepList';
import { Column, Sheet, Text } from '@/components/ui';
import { estimateMinutes, replaceExcludedSteps } from '@/engines/plan';
import { getDayState } from '@/engines/programs';
import { usePremiumActive, useProfile } from '@/hooks/useAppData';
import { isAboveLevel } from '@/types/movement';
import type { ProgramDay } from '@/types/program';
import type { ProgramDetail } from '@/usecases/programs/loadProgramDetail';
import { formatCount, formatNumber } from '@/utils/format';

import { describeDayNumber, describeLevelGap } from './describeProgram';
import { StartDayButton } from './StartDayButton';

interface ProgramDaySheetProps {
  detail: ProgramDetail;
  day: ProgramDay;
  onStart(day: ProgramDay): void;
  onClose(): void;
}

/** Previews a day with the steps that Start will play, after cautions and hidden movements. */
export function ProgramDaySheet({ detail, day, onStart, onClose }: ProgramDaySheetProps) {
  const profile = useProfile();
  const premiumActive = usePremiumActive();
  if (!profile) return null;

  const { steps, changes } = replaceExcludedSteps({
    steps: day.steps,
    firstEditableIndex: 0,
    constraints: { profile, premiumActive },
  });
  const footer =
    getDayState(detail, day) === 'upcoming' && !detail.isLocked ? (
      <Text variant="small" color="textSecondary" align="center">
        This day opens when you finish day {formatNumber(day.dayNumber - 1)}.
      </Text>
    ) : (
      <StartDayButton detail={detail} day={day} onStart={onStart} />
    );

  return (
    <Sheet visible title={day.title} onClose={onClose} footer={footer}>
      <Column gap="xs">
        <Text variant="label" color="accent">
          {describeDayNumber(detail.program, day.dayNumber)}
        </Text>
        <Text>{day.purpose}</Text>
        {steps.length > 0 && (
          <Text variant="small" color="textSecondary">
            {describeSession({ steps, estMinutes: estimateMinutes(steps) })}
          </Text>
        )}
        {detail.state === 'not_started' && isAboveLevel(detail.program, profile.level) && (
          <Text variant="small">{describeLevelGap(detail.program, profile.level)}</Text>
        )}
        {changes.length > 0 && (
          <Text variant="small" color="textSecondary">
            Fern changed {formatCount(changes.length, 'movement')} to suit your “Go easy on” areas and hidden movements.
          </Text>
        )}
      </Column>
      <StepList steps={steps} />
    </Sheet>
  );
}
