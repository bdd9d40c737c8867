import { STYLE_LABELS } from '@/catalog/labels';
import { listSessionStyles } from '@/engines/plan';
import type { PlanDraft } from '@/types/plan';
import { formatNumber } from '@/utils/format';

/** Leaves room for one more detail on a line of a phone. */
const MAX_NAMED_STYLE_COUNT = 2;

/** Returns the length and the styles that take the most time: "15 min · Pilates, Mobility". */
export function describePlan({ steps, estMinutes }: Pick<PlanDraft, 'steps' | 'estMinutes'>): string {
  const styles = listSessionStyles(steps).slice(0, MAX_NAMED_STYLE_COUNT);
  return `${formatNumber(estMinutes)} min · ${styles.map((style) => STYLE_LABELS[style]).join(', ')}`;
}
