import { formatStyles } from '@/components/steps/formatStyles';
import { getSessionIntensity } from '@/engines/plan';
import type { PlanDraft, SessionIntensity } from '@/types/plan';
import { formatNumber } from '@/utils/format';

/** Leaves room for the intensity on one line of a phone. */
const NAMED_STYLE_COUNT = 2;

export const INTENSITY_LABELS: Record<SessionIntensity, string> = {
  gentle: 'Gentle',
  moderate: 'Moderate',
  energetic: 'Energetic',
};

/** Returns "15 min · Mobility, Yoga · Gentle". */
export function describeSession({ steps, estMinutes }: Pick<PlanDraft, 'steps' | 'estMinutes'>): string {
  const intensityLabel = INTENSITY_LABELS[getSessionIntensity(steps)];
  return `${formatNumber(estMinutes)} min · ${formatStyles(steps, NAMED_STYLE_COUNT)} · ${intensityLabel}`;
}
