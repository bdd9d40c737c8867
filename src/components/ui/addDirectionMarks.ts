import { Children, type ReactNode } from 'react';

const SEPARATOR = '·';
const LEFT_TO_RIGHT_MARK = '\u200E';
/** The Hebrew and Arabic blocks, which include the Arabic-Indic digits. */
const RIGHT_TO_LEFT_PATTERN = /[\u0590-\u08FF]/;

/** Keeps the parts of "Step 2 of 20 · 14 min left" in order. Unmarked, two Arabic-Indic numbers swap around the dot. */
export function addDirectionMarks(children: ReactNode): ReactNode {
  const text = [children].flat().join('');
  if (!text.includes(SEPARATOR) || !RIGHT_TO_LEFT_PATTERN.test(text)) return children;

  const markedChildren = Children.map(children, (child) =>
    typeof child === 'string' ? child.replaceAll(SEPARATOR, `${LEFT_TO_RIGHT_MARK}${SEPARATOR}`) : child,
  );
  return [LEFT_TO_RIGHT_MARK, markedChildren];
}
