import { StyleSheet, View } from 'react-native';

import { STYLE_LABELS } from '@/catalog/labels';
import { Column, Row, SectionLabel, Text } from '@/components/ui';
import type { WeekSummary } from '@/engines/progress';
import { type ColorName, RADII, useTheme } from '@/theme';
import type { Style } from '@/types/movement';
import { formatMinutes } from '@/utils/format';

const STYLE_COLORS: Record<Style, ColorName> = {
  pilates: 'primary',
  yoga: 'decorSage',
  mobility: 'decorRose',
  strength: 'positive',
  balance: 'outline',
  reformer_inspired: 'danger',
};

/** The legend states every value in the bar's order, so no meaning depends on color. */
export function StyleMix({ styleMix }: Pick<WeekSummary, 'styleMix'>) {
  const { colors } = useTheme();
  const segments = styleMix.map((share) => ({ ...share, backgroundColor: colors[STYLE_COLORS[share.style]] }));

  return (
    <Column>
      <SectionLabel>Your mix</SectionLabel>
      <View aria-hidden style={styles.bar}>
        {segments.map(({ style, activeMinutes, backgroundColor }) => (
          // A sum of flexGrow values below 1 leaves part of the bar empty, hence seconds.
          <View key={style} style={[styles.segment, { flexGrow: activeMinutes * 60, backgroundColor }]} />
        ))}
      </View>
      <View style={styles.legend}>
        {segments.map(({ style, activeMinutes, backgroundColor }) => (
          <Row key={style} accessible style={styles.legendItem}>
            <View style={[styles.swatch, { backgroundColor }]} />
            <Text variant="caption">{STYLE_LABELS[style]}</Text>
            <Text variant="caption" color="textSecondary">
              {formatMinutes(activeMinutes)} min
            </Text>
          </Row>
        ))}
      </View>
    </Column>
  );
}

const styles = StyleSheet.create({
  bar: { height: 10, flexDirection: 'row', gap: 3 },
  segment: { minWidth: 4, borderRadius: RADII.round },
  legend: { flexDirection: 'row', flexWrap: 'wrap', columnGap: 14, rowGap: 6 },
  legendItem: { gap: 5, maxWidth: '100%' },
  swatch: { width: 8, height: 8, borderRadius: RADII.round },
});
