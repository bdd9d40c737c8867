import type { ReactNode } from 'react';

import { findMovement } from '@/catalog';
import { openMovement } from '@/components/movements/openMovement';
import type { Step } from '@/types/plan';

import { StepRow } from './StepRow';

/** A step that opens its movement's video and guidance, unless the movement has left the catalog. */
export function StepLink({ step, trailing }: { step: Step; trailing?: ReactNode }) {
  const movement = findMovement(step.movementId);
  return <StepRow step={step} trailing={trailing} onPress={movement && (() => openMovement(movement))} />;
}
