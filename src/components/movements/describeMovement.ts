import { FOCUS_LABELS, STYLE_LABELS } from '@/catalog/labels';
import type { Movement } from '@/types/movement';

/** Returns the style and the primary focus: "Pilates · Hips". */
export function describeMovement({ style, focus }: Movement): string {
  return `${STYLE_LABELS[style]} · ${FOCUS_LABELS[focus[0]]}`;
}
