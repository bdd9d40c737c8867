import { findMovement } from '@/catalog';
import type { Tier } from '@/types/movement';
import type { Step } from '@/types/plan';

/** `content` is a movement or a program. */
export function isLocked(content: { tier: Tier }, premiumActive: boolean): boolean {
  return content.tier === 'premium' && !premiumActive;
}

export function hasLockedStep(steps: Step[], premiumActive: boolean): boolean {
  return steps.some((step) => {
    const movement = findMovement(step.movementId);
    return movement !== undefined && isLocked(movement, premiumActive);
  });
}
