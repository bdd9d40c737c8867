import { MOVEMENTS } from '@/catalog/movements';
import { isAboveLevel, type Movement, type Phase } from '@/types/movement';
import type { Step } from '@/types/plan';

import { isLocked } from '../access';
import { loadsWrists } from './stepRules';
import type { PlanConstraints, PlanProfile } from './types';

const NARROWING_SETTINGS = ['level', 'avoidedStyles', 'cautionAreas', 'hiddenMovementIds'] as const;
export type NarrowingSetting = (typeof NARROWING_SETTINGS)[number];

/** The movements that the hard constraints allow in each phase. */
export type MovementPool = Record<Phase, Movement[]>;

const EXCLUSION_RULES: Record<NarrowingSetting, (movement: Movement, profile: PlanProfile) => boolean> = {
  level: (movement, { level }) => isAboveLevel(movement, level),
  avoidedStyles: (movement, { avoidedStyles }) => avoidedStyles.includes(movement.style),
  cautionAreas: (movement, { cautionAreas }) => cautionAreas.some((area) => movement.loadedAreas.includes(area)),
  hiddenMovementIds: (movement, { hiddenMovementIds }) => hiddenMovementIds.includes(movement.id),
};

function listAllowedMovements(
  { profile, premiumActive }: PlanConstraints,
  settings: readonly NarrowingSetting[],
): Movement[] {
  return settings.reduce(
    (movements, setting) => movements.filter((movement) => !EXCLUSION_RULES[setting](movement, profile)),
    MOVEMENTS.filter((movement) => !isLocked(movement, premiumActive)),
  );
}

function groupByPhase(movements: Movement[]): MovementPool {
  const listForPhase = (phase: Phase) => movements.filter((movement) => movement.phases.includes(phase));
  return { warm_up: listForPhase('warm_up'), main: listForPhase('main'), cool_down: listForPhase('cool_down') };
}

export function createPool(constraints: PlanConstraints): MovementPool {
  return groupByPhase(listAllowedMovements(constraints, NARROWING_SETTINGS));
}

export function areStepsInPool(steps: readonly Step[], constraints: PlanConstraints): boolean {
  const allowedIds = new Set(listAllowedMovements(constraints, NARROWING_SETTINGS).map(({ id }) => id));
  return steps.every((step) => allowedIds.has(step.movementId));
}

/** The main phase can reach any length in rounds once it has two different steps, one of which rests the wrists. */
export function canFillPhases(pool: MovementPool): boolean {
  const canRepeatInRounds = pool.main.some(
    (movement) => !loadsWrists(movement) && (movement.unilateral || pool.main.length > 1),
  );
  return canRepeatInRounds && pool.warm_up.length > 0 && pool.cool_down.length > 0;
}

/** Cautions and hidden movements are the constraints that also apply to stored steps. */
export function isCautionedOrHidden(movement: Movement, profile: PlanProfile): boolean {
  return EXCLUSION_RULES.cautionAreas(movement, profile) || EXCLUSION_RULES.hiddenMovementIds(movement, profile);
}

/**
 * Returns each setting whose removal alone lets the pool fill the phases. Where no single setting does, it returns
 * every setting that excludes a movement.
 */
export function listNarrowingSettings(constraints: PlanConstraints): NarrowingSetting[] {
  const unlockedCount = listAllowedMovements(constraints, []).length;
  const activeSettings = NARROWING_SETTINGS.filter(
    (setting) => listAllowedMovements(constraints, [setting]).length < unlockedCount,
  );
  const decisiveSettings = activeSettings.filter((setting) => {
    const otherSettings = activeSettings.filter((otherSetting) => otherSetting !== setting);
    return canFillPhases(groupByPhase(listAllowedMovements(constraints, otherSettings)));
  });
  return decisiveSettings.length > 0 ? decisiveSettings : activeSettings;
}
