import { FOCUS_LABELS, STYLE_LABELS } from '@/catalog/labels';
import type { Insight } from '@/engines/progress';
import { formatCount, formatNumber } from '@/utils/format';

export function describeInsight(insight: Insight): string {
  switch (insight.kind) {
    case 'no_history':
      return 'Your week takes shape here, starting with your first session.';
    case 'week_not_started':
      return 'The week is still open. One short session is a lovely way to begin.';
    case 'rest_week':
      return 'A week of rest. Those are part of a practice too.';
    case 'first_week':
      return `${formatCount(insight.sessionCount, 'session')} in your first week. That’s a lovely start.`;
    case 'returned':
      return `You came back after a break, with ${formatCount(insight.sessionCount, 'session')}.`;
    case 'week_so_far':
      return `You’ve made time for ${formatCount(insight.sessionCount, 'session')} so far this week.`;
    case 'lighter_week':
      return `A lighter week, and you still made time for ${formatCount(insight.sessionCount, 'session')}.`;
    case 'more_minutes':
      return `You moved ${formatCount(insight.extraMinutes, 'minute')} more than ${describeBaseline(insight.partial)}.`;
    case 'similar_minutes':
      return `A steady rhythm: you moved about as much as ${describeBaseline(insight.partial)}.`;
    case 'plan_met': {
      const extraDayCount = insight.activeDayCount - insight.plannedDayCount;
      const comparison = extraDayCount > 0 ? `${formatNumber(extraDayCount)} more than` : 'as many as';
      return `You practiced on ${formatCount(insight.activeDayCount, 'day')}, ${comparison} you planned.`;
    }
    case 'style_added':
      return `${STYLE_LABELS[insight.style]} movements joined your mix.`;
    case 'leading_focus': {
      const areaNames = insight.focusAreas.map((area) => FOCUS_LABELS[area].toLowerCase());
      return `Your ${areaNames.join(' and ')} got plenty of attention.`;
    }
  }
}

function describeBaseline(partial: boolean): string {
  return partial ? 'by this point last week' : 'the week before';
}
