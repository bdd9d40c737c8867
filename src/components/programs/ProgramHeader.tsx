import { LEVEL_LABELS } from '@/catalog/labels';
import { HeroCard } from '@/components/movements/HeroCard';
import { Column, Text } from '@/components/ui';
import type { ProgramStatus } from '@/engines/programs';

import { describeProgramLength, describeProgress } from './describeProgram';
import { ProgramProgressBar } from './ProgramProgressBar';

export function ProgramHeader({ status }: { status: ProgramStatus }) {
  const { program, state, currentDay } = status;
  return (
    <HeroCard
      movementId={program.coverMovementId}
      heading={
        <>
          <Text variant="label" color="accent">
            {describeProgress(status) ?? (program.tier === 'starter' ? 'Free program' : 'Premium program')}
          </Text>
          <Text variant="title">{program.name}</Text>
          <Text variant="small" color="textSecondary">
            {LEVEL_LABELS[program.level]} · {describeProgramLength(program)}
          </Text>
        </>
      }
    >
      {state === 'not_started' ? (
        <Text color="textSecondary">{program.description}</Text>
      ) : (
        <>
          <ProgramProgressBar status={status} />
          <Column gap="none">
            <Text variant="bodyStrong">Next: {currentDay.title}</Text>
            <Text color="textSecondary">
              {state === 'paused' ? 'Your place is saved for as long as you like.' : currentDay.purpose}
            </Text>
          </Column>
        </>
      )}
    </HeroCard>
  );
}
