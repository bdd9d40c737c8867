import { HeroCard } from '@/components/movements/HeroCard';
import { Button, Text } from '@/components/ui';
import type { ProgramStatus } from '@/engines/programs';
import { useRunAction } from '@/hooks/useRunAction';
import { useWindowLayout } from '@/hooks/useWindowLayout';
import { continueProgram } from '@/usecases/programs/updateEnrollment';

import { describeProgramLength, describeProgress } from './describeProgram';
import { openProgram } from './openProgram';
import { ProgramProgressBar } from './ProgramProgressBar';

/** A program that is under way, or the one to begin with. */
export function FeaturedProgramCard({ status }: { status: ProgramStatus }) {
  const runAction = useRunAction();
  const { isTablet } = useWindowLayout();
  const { program, state, currentDay } = status;
  const isStarted = state !== 'not_started';

  // A locked program stays paused, and its own screen offers Premium.
  const continueAndOpen = () =>
    runAction(async (dependencies) => {
      if (state === 'paused') await continueProgram(dependencies, program.id);
      openProgram(program);
    });

  return (
    <HeroCard
      movementId={program.coverMovementId}
      heading={
        <>
          <Text variant="label" color="accent">
            {describeProgress(status) ?? 'Chosen for you'}
          </Text>
          <Text variant="heading">{program.name}</Text>
          <Text variant="small" color="textSecondary">
            {isStarted ? `Next: ${currentDay.title}` : describeProgramLength(program)}
            {status.isLocked && ' · Premium'}
          </Text>
        </>
      }
    >
      {isTablet && <Text color="textSecondary">{isStarted ? currentDay.purpose : program.description}</Text>}
      {isStarted && <ProgramProgressBar status={status} />}
      <Button label={isStarted ? 'Continue' : 'See the program'} onPress={continueAndOpen} />
    </HeroCard>
  );
}
