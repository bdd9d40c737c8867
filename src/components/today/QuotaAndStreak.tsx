import { Icon, Row, Text } from '@/components/ui';
import { FREE_RUNS_PER_WEEK } from '@/engines/access';
import type { TodayOverview } from '@/usecases/today/loadToday';
import { formatNumber } from '@/utils/format';

export function QuotaAndStreak({ overview: { remainingFreeRuns, streak } }: { overview: TodayOverview }) {
  if (remainingFreeRuns === null && streak === 0) return null;
  return (
    <Row wrap justify="space-between" gap="xs">
      {remainingFreeRuns !== null && (
        <Text variant="small" color="textSecondary">
          {formatNumber(remainingFreeRuns)} of {formatNumber(FREE_RUNS_PER_WEEK)} free sessions left this week
        </Text>
      )}
      {streak > 0 && (
        <Row gap="xs">
          <Icon name="leaf" size={16} color="positive" />
          <Text variant="smallStrong" color="positive">
            {formatNumber(streak)}-day streak
          </Text>
        </Row>
      )}
    </Row>
  );
}
