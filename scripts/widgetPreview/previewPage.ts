import { renderTodayWidget } from '@/services/widgets/android/TodayWidget';
import type { DayContent } from '@/services/widgets/dayContent';
import { listDatesFrom } from '@/utils/localDate';

import { convertWidgetElement } from './convertWidgetElement';

const WEEK_STATES = ['done', 'rest', 'session', 'rest', 'session', 'rest', 'rest'] as const;

/** The example that Android's widget picker shows. */
const EXAMPLE_CONTENT: DayContent = {
  kind: 'session',
  title: 'Open hips, long spine',
  detail: '20 min · 24 steps',
  streakLabel: '4-day streak',
  shortStreakLabel: '4 days',
  weekDays: listDatesFrom('2027-01-04', WEEK_STATES.length).map((date, index) => ({
    date,
    initial: 'MTWTFSS'[index],
    state: WEEK_STATES[index],
    isToday: index === 2,
  })),
  accessibilityLabel: '',
};

const frame = { width: window.innerWidth, height: window.innerHeight, fontScale: 1 };
document.body.append(convertWidgetElement(renderTodayWidget(EXAMPLE_CONTENT, frame).light));
