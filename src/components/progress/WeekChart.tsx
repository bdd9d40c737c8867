import { StyleSheet } from 'react-native';
import Svg, { Rect } from 'react-native-svg';

import { Column, Row, Text } from '@/components/ui';
import type { DayActivity } from '@/engines/progress';
import { useTheme } from '@/theme';
import type { LocalDate } from '@/types/common';
import { formatDate, formatMinutes } from '@/utils/format';

const BAR_WIDTH = 26;
const BAR_RADIUS = 9;
const EMPTY_BAR_HEIGHT = 5;
/** The scale covers at least this, so that one short session does not fill the chart. */
const MIN_SCALE_MINUTES = 20;

interface WeekChartProps {
  days: DayActivity[];
  highlightedDate?: LocalDate;
  maxBarHeight: number;
  maxFontScale?: number;
}

export function WeekChart({ days, highlightedDate, maxBarHeight, maxFontScale = 1.4 }: WeekChartProps) {
  const { colors } = useTheme();
  const scaleMinutes = Math.max(MIN_SCALE_MINUTES, ...days.map((day) => day.activeMinutes));

  return (
    <Row accessible role="img" aria-label={describeDays(days)} gap="none" align="stretch">
      {days.map(({ date, sessionCount, activeMinutes }) => {
        const barHeight = Math.max(EMPTY_BAR_HEIGHT, Math.round((activeMinutes / scaleMinutes) * maxBarHeight));
        const activeColor = date === highlightedDate ? colors.primary : colors.decorSage;
        return (
          <Column key={date} fill gap="xs" style={[styles.day, { paddingTop: maxBarHeight - barHeight }]}>
            <Text variant="caption" color="textSecondary" maxFontSizeMultiplier={maxFontScale}>
              {sessionCount > 0 ? formatMinutes(activeMinutes) : ' '}
            </Text>
            <Svg width={BAR_WIDTH} height={barHeight}>
              <Rect
                width={BAR_WIDTH}
                height={barHeight}
                rx={Math.min(BAR_RADIUS, barHeight / 2)}
                fill={sessionCount > 0 ? activeColor : colors.divider}
              />
            </Svg>
            <Text
              variant="caption"
              color={date === highlightedDate ? 'text' : 'textSecondary'}
              maxFontSizeMultiplier={maxFontScale}
            >
              {formatDate(date, 'weekdayInitial')}
            </Text>
          </Column>
        );
      })}
    </Row>
  );
}

function describeDays(days: DayActivity[]): string {
  const descriptions = days
    .filter((day) => day.sessionCount > 0)
    .map((day) => `${formatDate(day.date, 'weekday')} ${formatMinutes(day.activeMinutes)}`);
  return `Active minutes by day: ${descriptions.join(', ') || 'none'}`;
}

const styles = StyleSheet.create({
  day: { alignItems: 'center', justifyContent: 'flex-end' },
});
