import { listWeekDays, type WeekDay } from '@/engines/snapshot';
import type { LocalDate } from '@/types/common';
import { type Snapshot, type SnapshotDay, snapshotSchema } from '@/types/snapshot';
import { formatCount, formatDate, formatNumber } from '@/utils/format';
import { countDaysBetween, DAYS_PER_WEEK } from '@/utils/localDate';

interface DaySummary {
  kind: 'welcome' | 'outdated' | 'session' | 'no_plan' | 'rest' | 'done';
  title: string;
  detail: string;
}

/** What a widget shows for one date. targets/_shared/DayContent.swift has the same text; a fixture keeps them equal. */
export interface DayContent extends DaySummary {
  /** Null when `kind` is `welcome` or `outdated`. */
  streakLabel: string | null;
  /** Replaces `streakLabel` where that does not fit. iOS shrinks the text instead. Null without a streak. */
  shortStreakLabel: string | null;
  /** Monday to Sunday. Empty when `streakLabel` is null. */
  weekDays: (WeekDay & { initial: string })[];
  accessibilityLabel: string;
}

const WELCOME: DaySummary = { kind: 'welcome', title: 'Let’s begin', detail: 'Open Sorrel to set up' };
const OUTDATED: DaySummary = { kind: 'outdated', title: 'Welcome back', detail: 'Open Sorrel to refresh' };
const NO_PLAN: DaySummary = { kind: 'no_plan', title: 'Adjust your plan', detail: 'Open Sorrel' };

/** `snapshotJson` is undefined until the app has published a snapshot. */
export function getDayContent(snapshotJson: string | undefined, date: LocalDate): DayContent {
  if (snapshotJson === undefined) return createPromptContent(WELCOME);
  const snapshot = parseSnapshot(snapshotJson);
  if (snapshot?.days.length === 0) return createPromptContent(WELCOME);
  const day = snapshot?.days.find((candidate) => candidate.date === date);
  if (!snapshot || !day) return createPromptContent(OUTDATED);

  const summary = summarizeDay(day);
  const streakLabel = day.streak === 0 ? 'A fresh start' : `${formatNumber(day.streak)}-day streak`;
  const spokenDetail = day.plan ? formatCount(day.plan.minutes, 'minute') : summary.detail;
  return {
    ...summary,
    streakLabel,
    shortStreakLabel: day.streak === 0 ? null : formatCount(day.streak, 'day'),
    weekDays: listWeekDays(snapshot, date).map((weekDay) => ({
      ...weekDay,
      initial: formatDate(weekDay.date, 'weekdayInitial'),
    })),
    accessibilityLabel: `Sorrel. ${summary.title}. ${spokenDetail}. ${streakLabel}`,
  };
}

/** Returns null if `json` is malformed or has another version. */
function parseSnapshot(json: string): Snapshot | null {
  try {
    return snapshotSchema.parse(JSON.parse(json));
  } catch {
    return null;
  }
}

function createPromptContent(summary: DaySummary): DayContent {
  return {
    ...summary,
    streakLabel: null,
    shortStreakLabel: null,
    weekDays: [],
    accessibilityLabel: `Sorrel. ${summary.title}. ${summary.detail}`,
  };
}

function summarizeDay({ date, state, plan, nextSessionDate }: SnapshotDay): DaySummary {
  if (state === 'session') {
    if (!plan) return NO_PLAN;
    const detail = `${formatNumber(plan.minutes)} min · ${formatCount(plan.steps.length, 'step')}`;
    return { kind: 'session', title: plan.title, detail };
  }
  const title = state === 'done' ? 'Done for today' : 'Rest day';
  return { kind: state, title, detail: describeNextSession(date, nextSessionDate) };
}

function describeNextSession(date: LocalDate, nextSessionDate: LocalDate): string {
  const dayCount = countDaysBetween(date, nextSessionDate);
  // Further ahead, a weekday's name would be read as the one in this week.
  if (dayCount > DAYS_PER_WEEK) return 'More next week';
  return `Next: ${dayCount === 1 ? 'tomorrow' : formatDate(nextSessionDate, 'weekday')}`;
}
