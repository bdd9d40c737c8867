import { useCallback, useState } from 'react';
import { StyleSheet } from 'react-native';

import { Button, Card, QueryView } from '@/components/ui';
import { useToday } from '@/hooks/useAppData';
import { useQuery } from '@/hooks/useQuery';
import type { LocalDate } from '@/types/common';
import type { DateRange } from '@/usecases/progress/loadProgressOverview';
import { loadWeekReport, type WeekReport } from '@/usecases/progress/loadWeekReport';
import { formatNumber } from '@/utils/format';
import { addDaysToDate, DAYS_PER_WEEK, getWeekIndex, getWeekStart } from '@/utils/localDate';

import { formatActivity, formatWeekRange } from './formatProgress';
import { InsightList } from './InsightList';
import { PeriodPager } from './PeriodPager';
import { ShareSummarySheet } from './ShareSummarySheet';
import { StyleMix } from './StyleMix';
import { WeekChart } from './WeekChart';

const BAR_HEIGHT = 84;
const EMPTY_WEEK_BAR_HEIGHT = 10;

export function WeekCard({ firstDate, lastDate }: DateRange) {
  const today = useToday();
  const [weekOffset, setWeekOffset] = useState(0);
  const [isSharing, setIsSharing] = useState(false);
  const weekStart = addDaysToDate(getWeekStart(today), weekOffset * DAYS_PER_WEEK);
  const query = useQuery(useCallback((dependencies) => loadWeekReport(dependencies, weekStart), [weekStart]));

  function renderReport(report: WeekReport) {
    if (report.status === 'premium_required') return null;
    const { summary, insights } = report;
    return (
      <Card style={styles.card}>
        <PeriodPager
          title={getWeekTitle(summary.weekStart, today)}
          overline={formatWeekRange(summary.weekStart)}
          subtitle={formatActivity(summary.sessionCount, summary.activeMinutes)}
          periodName="week"
          hasPrevious={weekStart > firstDate}
          hasNext={weekStart < getWeekStart(lastDate)}
          onShift={(offset) => setWeekOffset(weekOffset + offset)}
        />
        <WeekChart
          days={summary.days}
          highlightedDate={today}
          maxBarHeight={summary.sessionCount > 0 ? BAR_HEIGHT : EMPTY_WEEK_BAR_HEIGHT}
        />
        <InsightList insights={insights} />
        {summary.styleMix.length > 0 && <StyleMix styleMix={summary.styleMix} />}
        {summary.sessionCount > 0 && (
          <Button
            label="Share summary"
            icon="export-variant"
            variant="secondary"
            compact
            onPress={() => setIsSharing(true)}
          />
        )}
        <ShareSummarySheet summary={summary} visible={isSharing} onClose={() => setIsSharing(false)} />
      </Card>
    );
  }

  return <QueryView query={query}>{renderReport}</QueryView>;
}

function getWeekTitle(weekStart: LocalDate, today: LocalDate): string {
  const elapsedWeekCount = getWeekIndex(today) - getWeekIndex(weekStart);
  if (elapsedWeekCount < 0) return 'Coming week';
  if (elapsedWeekCount === 0) return 'This week';
  return elapsedWeekCount === 1 ? 'Last week' : `${formatNumber(elapsedWeekCount)} weeks ago`;
}

const styles = StyleSheet.create({
  card: { gap: 16 },
});
