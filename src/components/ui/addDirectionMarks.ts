import { Children, type ReactNode } from 'react';

const SEPARATOR_PATTERN = /[·–]/g;
const LEFT_TO_RIGHT_MARK = '\u200E';
/** The Hebrew and Arabic blocks, which include the Arabic-Indic digits. */
const RIGHT_TO_LEFT_PATTERN = /[\u0590-\u08FF]/;

/** Keeps the parts of "Step 2 of 20 · 14 min left" in order. Unmarked, Arabic-Indic numbers swap around a separator. */
export function addDirectionMarks(children: ReactNode): ReactNode {
  const text = [children].flat().join('');
  if (!RIGHT_TO_LEFT_PATTERN.test(text) || !text.match(SEPARATOR_PATTERN)) return children;

  const markedChildren = Children.map(children, (child) =>
    typeof child === 'string' ? child.replace(SEPARATOR_PATTERN, (separator) => LEFT_TO_RIGHT_MARK + separator) : child,
  );
  return [LEFT_TO_RIGHT_MARK, markedChildren];
}
