import { useState } from 'react';
import { View } from 'react-native';
import Svg, { Circle, G, Line, Polyline, Text as SvgText } from 'react-native-svg';

import { Row, Text } from '@/components/ui';
import type { WeightTrend } from '@/engines/weight';
import { TEXT_STYLES, useTheme } from '@/theme';
import { formatDate, formatNumber } from '@/utils/format';

import { formatWeightNumber } from './formatWeight';

const CHART_HEIGHT = 150;
const AXIS_LABEL_WIDTH = 32;
/** Keeps the dots and the axis labels inside the drawing. */
const PLOT_INSET = 8;
/** More points than this are drawn as a line alone. */
const MAX_DOT_COUNT = 31;

export function WeightTrendChart({ trend }: { trend: WeightTrend }) {
  const { colors } = useTheme();
  const [width, setWidth] = useState(0);
  const { points, axisValues, startDate, endDate } = trend;
  const axisDates = [...new Set([startDate, endDate])];

  const minValue = axisValues[0];
  const maxValue = axisValues[axisValues.length - 1];
  const plotLeft = AXIS_LABEL_WIDTH + PLOT_INSET;
  const toX = (timeFraction: number) => plotLeft + timeFraction * (width - plotLeft - PLOT_INSET);
  const toY = (value: number) =>
    PLOT_INSET + ((maxValue - value) / (maxValue - minValue)) * (CHART_HEIGHT - 2 * PLOT_INSET);
  const positions = points.map(({ timeFraction, value }) => ({ x: toX(timeFraction), y: toY(value) }));

  return (
    <View
      accessible
      role="img"
      aria-label={describeTrend(trend)}
      onLayout={({ nativeEvent }) => setWidth(nativeEvent.layout.width)}
    >
      <Svg width={width} height={CHART_HEIGHT}>
        {axisValues.map((value) => (
          <G key={value}>
            <Line x1={AXIS_LABEL_WIDTH} x2={width} y1={toY(value)} y2={toY(value)} stroke={colors.divider} />
            <SvgText
              x={0}
              y={toY(value) + TEXT_STYLES.caption.fontSize / 3}
              fill={colors.textSecondary}
              fontFamily={TEXT_STYLES.caption.fontFamily}
              fontSize={TEXT_STYLES.caption.fontSize}
            >
              {formatNumber(value)}
            </SvgText>
          </G>
        ))}
        <Polyline
          points={positions.map(({ x, y }) => `${x},${y}`).join(' ')}
          fill="none"
          stroke={colors.accent}
          strokeWidth={2}
          strokeLinecap="round"
          strokeLinejoin="round"
        />
        {positions.length <= MAX_DOT_COUNT &&
          positions.map(({ x, y }, index) => (
            <Circle key={index} cx={x} cy={y} r={4.5} fill={colors.accent} stroke={colors.card} strokeWidth={1.5} />
          ))}
      </Svg>
      <Row justify={axisDates.length > 1 ? 'space-between' : 'center'} style={{ paddingLeft: AXIS_LABEL_WIDTH }}>
        {axisDates.map((date) => (
          <Text key={date} variant="caption" color="textSecondary">
            {formatDate(date, 'monthDayYear')}
          </Text>
        ))}
      </Row>
    </View>
  );
}

function describeTrend({ unit, entryCount, startDate, endDate, startValue, endValue }: WeightTrend): string {
  const start = `${formatWeightNumber(startValue)} ${unit} on ${formatDate(startDate, 'monthDayYear')}`;
  const end = `${formatWeightNumber(endValue)} ${unit} on ${formatDate(endDate, 'monthDayYear')}`;
  if (entryCount === 1) return `Weight trend: ${end}`;
  return `Weight trend over ${formatNumber(entryCount)} entries: from ${start} to ${end}`;
}
