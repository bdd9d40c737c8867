import { STYLE_LABELS } from '@/catalog/labels';
import { listSessionStyles } from '@/engines/plan';
import type { Step } from '@/types/plan';

const MAX_NAMED_STYLE_COUNT = 2;

/** Names the styles that take the most time: "Pilates, Mobility". */
export function formatStyles(steps: Step[], maxCount = MAX_NAMED_STYLE_COUNT): string {
  const styles = listSessionStyles(steps).slice(0, maxCount);
  return styles.map((style) => STYLE_LABELS[style]).join(', ');
}
