import { useCallback, useState } from 'react';

import { Chip, Column, QueryView, Row, Text } from '@/components/ui';
import type { WeightTrend } from '@/engines/weight';
import { useQuery } from '@/hooks/useQuery';
import { loadWeightTrend } from '@/usecases/weight/loadWeightTrend';
import { formatDate } from '@/utils/format';

import { formatWeightNumber } from './formatWeight';
import { WeightTrendChart } from './WeightTrendChart';

const DEFAULT_DAY_COUNT = 92;

const TREND_RANGES = [
  { label: 'Month', dayCount: 31 },
  { label: '3 months', dayCount: DEFAULT_DAY_COUNT },
  { label: 'Year', dayCount: 365 },
  { label: 'All', dayCount: null },
];

export function WeightTrendView({ hasSeveralEntries }: { hasSeveralEntries: boolean }) {
  const [dayCount, setDayCount] = useState<number | null>(DEFAULT_DAY_COUNT);
  const query = useQuery(useCallback((dependencies) => loadWeightTrend(dependencies, dayCount), [dayCount]));

  function renderTrend(trend: WeightTrend | null) {
    if (!trend) return null;
    return (
      <Column>
        <WeightTrendChart trend={trend} />
        <Text variant="small" color="textSecondary">
          {hasSeveralEntries ? describeChange(trend) : 'Your trend line begins with your next entry.'}
        </Text>
        {hasSeveralEntries && (
          <Row wrap role="radiogroup" aria-label="Time range" gap="xs">
            {TREND_RANGES.map((range) => (
              <Chip
                key={range.label}
                role="radio"
                label={range.label}
                selected={range.dayCount === dayCount}
                onPress={() => setDayCount(range.dayCount)}
                style={{ flexGrow: 1 }}
              />
            ))}
          </Row>
        )}
      </Column>
    );
  }

  return <QueryView query={query}>{renderTrend}</QueryView>;
}

function describeChange({ entryCount, change, unit, startDate }: WeightTrend): string {
  if (entryCount === 1) return 'Choose a longer range to see your earlier entries.';
  const startText = formatDate(startDate, 'monthDayYear');
  if (change === 0) return `The same as on ${startText}.`;
  return `${formatWeightNumber(Math.abs(change))} ${unit} ${change > 0 ? 'higher' : 'lower'} than on ${startText}.`;
}
