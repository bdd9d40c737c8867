import { useCallback, useState } from 'react';
import { StyleSheet } from 'react-native';

import { Button, Card, QueryView, Text } from '@/components/ui';
import { useToday } from '@/hooks/useAppData';
import { useQuery } from '@/hooks/useQuery';
import type { LocalDate } from '@/types/common';
import type { DateRange } from '@/usecases/progress/loadProgressOverview';
import { loadWeekReport, type WeekReport } from '@/usecases/progress/loadWeekReport';
import { formatNumber } from '@/utils/format';
import { addDaysToDate, DAYS_PER_WEEK, getWeekIndex, getWeekStart } from '@/utils/localDate';

import { describeInsight } from './describeInsight';
import { formatMinutes, formatWeekRange } from './formatProgress';
import { PeriodPager } from './PeriodPager';
import { ShareSummarySheet } from './ShareSummarySheet';
import { StyleMix } from './StyleMix';
import { WeekChart } from './WeekChart';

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
          subtitle={formatWeekRange(summary.weekStart)}
          periodName="week"
          hasPrevious={weekStart > firstDate}
          hasNext={weekStart < getWeekStart(lastDate)}
          onShift={(offset) => setWeekOffset(weekOffset + offset)}
        />
        <WeekChart days={summary.days} highlightedDate={today} />
        <Text variant="small">
          {summary.sessionCount > 0 && (
            <Text variant="smallStrong">{formatMinutes(summary.activeMinutes)} min in all. </Text>
          )}
          {insights.map(describeInsight).join(' ')}
        </Text>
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
