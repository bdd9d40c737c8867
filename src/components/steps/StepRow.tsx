import type { ReactNode } from 'react';

import { MovementStill } from '@/components/movements/MovementStill';
import { ListRow } from '@/components/ui';
import { getMovementName } from '@/engines/player';
import type { Side, Step } from '@/types/plan';
import { formatDuration } from '@/utils/format';

export const STEP_STILL_WIDTH = 64;

export const SIDE_LABELS: Record<Side, string | null> = { none: null, left: 'Left side', right: 'Right side' };

interface StepRowProps {
  step: Step;
  trailing?: ReactNode;
  onPress?(): void;
}

export function StepRow({ step, trailing, onPress }: StepRowProps) {
  return (
    <ListRow
      leading={<MovementStill movementId={step.movementId} side={step.side} width={STEP_STILL_WIDTH} />}
      title={getMovementName(step.movementId)}
      description={[formatDuration(step.sec), SIDE_LABELS[step.side]].filter(Boolean).join(' · ')}
      trailing={trailing}
      onPress={onPress}
    />
  );
}
