import { describePlan } from '@/components/steps/describePlan';
import { getSessionIntensity } from '@/engines/plan';
import type { PlanDraft, SessionIntensity } from '@/types/plan';

export const INTENSITY_LABELS: Record<SessionIntensity, string> = {
  gentle: 'Gentle',
  moderate: 'Moderate',
  energetic: 'Energetic',
};

/** Returns "15 min · Mobility, Yoga · Gentle". */
export function describeSession(plan: Pick<PlanDraft, 'steps' | 'estMinutes'>): string {
  return `${describePlan(plan)} · ${INTENSITY_LABELS[getSessionIntensity(plan.steps)]}`;
}
