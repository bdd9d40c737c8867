import type { WeekDay } from '@/engines/snapshot';

import type { WidgetColors } from './widgetTheme';

function createSvg(shapes: string): string {
  return `<svg xmlns="http://www.w3.org/2000/svg" viewBox="0 0 16 16">${shapes}</svg>`;
}

export function createLeafSvg(colors: WidgetColors): string {
  return createSvg(
    `<path d="M14.5 1.5C7 1.5 2.2 4.6 3.6 12.4C11.4 13.8 14.5 9 14.5 1.5Z" fill="${colors.positive}"/>` +
      `<path d="M1.6 14.4L7 9" stroke="${colors.positive}" stroke-width="1.5" stroke-linecap="round"/>`,
  );
}

/** Each state has its own shape: a check mark when done, a ring when planned, and a dot at rest. */
export function createWeekDaySvg({ state, isToday }: WeekDay, colors: WidgetColors): string {
  if (state === 'done') {
    return createSvg(
      `<circle cx="8" cy="8" r="8" fill="${colors.positive}"/>` +
        `<path d="M4.6 8.3L7 10.6L11.4 5.7" fill="none" stroke="${colors.card}" stroke-width="1.6" stroke-linecap="round"/>`,
    );
  }
  if (state === 'rest')
    return createSvg(
      `<circle cx="8" cy="8" r="${isToday ? 3.5 : 2}" fill="${isToday ? colors.primary : colors.outline}"/>`,
    );
  if (isToday) return createSvg(`<circle cx="8" cy="8" r="8" fill="${colors.primary}"/>`);
  return createSvg(`<circle cx="8" cy="8" r="7.25" fill="none" stroke="${colors.outline}" stroke-width="1.5"/>`);
}
