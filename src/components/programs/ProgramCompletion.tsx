import { CoachPortrait } from '@/components/coach/CoachPortrait';
import { Column, SectionLabel, StatTiles, Text } from '@/components/ui';
import type { Program } from '@/types/program';
import type { ProgramDetail } from '@/usecases/programs/loadProgramDetail';
import { formatMinutes, formatNumber } from '@/utils/format';

import { ProgramRow } from './ProgramLink';

interface ProgramCompletionProps {
  program: Program;
  completion: NonNullable<ProgramDetail['completion']>;
}

export function ProgramCompletion({ program, completion: { activeMinutes, nextProgram } }: ProgramCompletionProps) {
  const { name, days } = program;
  const movementIds = new Set(days.flatMap((day) => day.steps.map((step) => step.movementId)));
  return (
    <>
      <Column align="center">
        <CoachPortrait expression="celebrating" size={168} />
        <Column align="center" gap="xs">
          <Text variant="label" color="positive">
            Program complete
          </Text>
          <Text variant="title" align="center">
            {name}
          </Text>
          <Text color="textSecondary" align="center">
            From “{days[0].title}” to “{days[days.length - 1].title}”, you showed up for every day.
          </Text>
        </Column>
      </Column>
      <StatTiles
        stats={[
          { value: formatNumber(days.length), label: 'days' },
          { value: formatMinutes(activeMinutes), label: 'active min' },
          { value: formatNumber(movementIds.size), label: 'movements' },
        ]}
      />
      {nextProgram && (
        <Column>
          <SectionLabel>Where to next</SectionLabel>
          <ProgramRow status={nextProgram} />
        </Column>
      )}
    </>
  );
}
