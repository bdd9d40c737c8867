import { StepLink } from '@/components/steps/StepLink';
import { Text } from '@/components/ui';
import type { RunStep } from '@/types/run';

export function PlayedStepRow({ step }: { step: RunStep }) {
  if (step.playedSec > 0) return <StepLink step={{ ...step, sec: Math.round(step.playedSec) }} />;
  return (
    <StepLink
      step={step}
      trailing={
        <Text variant="caption" color="textSecondary">
          Skipped
        </Text>
      }
    />
  );
}
