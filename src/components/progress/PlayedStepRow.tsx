import { StepRow } from '@/components/steps/StepRow';
import { Text } from '@/components/ui';
import type { RunStep } from '@/types/run';

export function PlayedStepRow({ step }: { step: RunStep }) {
  if (step.playedSec > 0) return <StepRow step={{ ...step, sec: Math.round(step.playedSec) }} />;
  return (
    <StepRow
      step={step}
      trailing={
        <Text variant="caption" color="textSecondary">
          Skipped
        </Text>
      }
    />
  );
}
