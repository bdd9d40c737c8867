import type { ComponentProps } from 'react';
import { StyleSheet, View } from 'react-native';

import { STYLE_LABELS } from '@/catalog/labels';
import { Column, Row, Text } from '@/components/ui';
import type { WeekSummary } from '@/engines/progress';
import { LIGHT_COLORS, RADII, SPACING, ThemeContext } from '@/theme';
import { formatNumber, formatMinutes } from '@/utils/format';

import { formatWeekRange } from './formatProgress';
import { SorrelMark } from './SorrelMark';
import { WeekChart } from './WeekChart';

const MAX_STYLE_COUNT = 3;
const IMAGE_THEME = { colors: LIGHT_COLORS, isDark: false, reducedMotion: true };

/** The shared picture. It ignores the theme and the system text size, because its recipients have their own. */
export function SummaryImage({ summary }: { summary: WeekSummary }) {
  const { weekStart, days, sessionCount, activeMinutes, activeDayCount, styleMix } = summary;
  const styleNames = styleMix.slice(0, MAX_STYLE_COUNT).map(({ style }) => STYLE_LABELS[style]);

  return (
    <ThemeContext value={IMAGE_THEME}>
      <View style={styles.image}>
        <View style={styles.watermark}>
          <SorrelMark size={220} />
        </View>
        <Column gap="xs">
          <ImageText variant="label" color="onPrimary">
            {formatWeekRange(weekStart)}
          </ImageText>
          <ImageText variant="title" color="onPrimary">
            {'My week\non the mat'}
          </ImageText>
        </Column>
        <View style={styles.panel}>
          <Row gap="none">
            <Figure value={formatNumber(sessionCount)} label={sessionCount === 1 ? 'session' : 'sessions'} />
            <Figure value={formatMinutes(activeMinutes)} label="active min" />
            <Figure value={formatNumber(activeDayCount)} label={activeDayCount === 1 ? 'day' : 'days'} />
          </Row>
          <WeekChart days={days} maxBarHeight={64} maxFontScale={1} />
          <ImageText variant="caption" color="accent" align="center">
            {styleNames.join(' · ')}
          </ImageText>
        </View>
        <Row justify="center" style={styles.brand}>
          <SorrelMark size={24} />
          <ImageText variant="heading" color="onPrimary">
            Sorrel
          </ImageText>
        </Row>
      </View>
    </ThemeContext>
  );
}

function Figure({ value, label }: { value: string; label: string }) {
  return (
    <Column accessible fill gap="none" align="center">
      <ImageText variant="figure" color="primary">
        {value}
      </ImageText>
      <ImageText variant="caption" color="textSecondary">
        {label}
      </ImageText>
    </Column>
  );
}

function ImageText(props: ComponentProps<typeof Text>) {
  return <Text allowFontScaling={false} {...props} />;
}

const styles = StyleSheet.create({
  image: { gap: 16, padding: SPACING.md, paddingTop: 28, backgroundColor: LIGHT_COLORS.primary, overflow: 'hidden' },
  watermark: { position: 'absolute', top: -30, right: -50, opacity: 0.14 },
  panel: { gap: SPACING.sm, padding: 16, borderRadius: RADII.md, backgroundColor: LIGHT_COLORS.background },
  brand: { gap: 8 },
});
