import { formatStyles } from '@/components/steps/formatStyles';
import { getSessionIntensity } from '@/engines/plan';
import type { PlanDraft, SessionIntensity } from '@/types/plan';
import { formatNumber } from '@/utils/format';

export const INTENSITY_LABELS: Record<SessionIntensity, string> = {
  gentle: 'Gentle',
  moderate: 'Moderate',
  energetic: 'Energetic',
};

/** Returns "15 min · Mobility, Yoga · Gentle". */
export function describeSession({ steps, estMinutes }: Pick<PlanDraft, 'steps' | 'estMinutes'>): string {
  return `${formatNumber(estMinutes)} min · ${formatStyles(steps)} · ${INTENSITY_LABELS[getSessionIntensity(steps)]}`;
}
