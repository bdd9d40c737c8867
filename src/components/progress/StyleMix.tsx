import { StyleSheet, View } from 'react-native';

import { STYLE_LABELS } from '@/catalog/labels';
import { Column, Row, Text } from '@/components/ui';
import type { WeekSummary } from '@/engines/progress';
import { type ColorName, RADII, SPACING, useTheme } from '@/theme';

import { formatMinutes } from './formatProgress';

/** By rank. Adjacent entries differ in lightness in both themes, and the legend repeats their order. */
const SEGMENT_COLORS: ColorName[] = ['primary', 'decorRose', 'positive', 'outline', 'accent', 'decorSage'];

export function StyleMix({ styleMix }: Pick<WeekSummary, 'styleMix'>) {
  const { colors } = useTheme();
  const segments = styleMix.map((share, index) => ({ ...share, backgroundColor: colors[SEGMENT_COLORS[index]] }));

  return (
    <Column>
      <Text role="heading" variant="label" color="textSecondary">
        Your mix
      </Text>
      <View aria-hidden style={styles.bar}>
        {segments.map(({ style, activeMinutes, backgroundColor }) => (
          // A sum of flexGrow values below 1 leaves part of the bar empty, hence seconds.
          <View key={style} style={[styles.segment, { flexGrow: activeMinutes * 60, backgroundColor }]} />
        ))}
      </View>
      <View style={styles.legend}>
        {segments.map(({ style, activeMinutes, backgroundColor }) => (
          <Row key={style} style={styles.legendItem}>
            <View style={[styles.swatch, { backgroundColor }]} />
            <Text variant="small">
              {STYLE_LABELS[style]}{' '}
              <Text variant="small" color="textSecondary">
                {formatMinutes(activeMinutes)} min
              </Text>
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
  legend: { flexDirection: 'row', flexWrap: 'wrap', columnGap: 16, rowGap: SPACING.xs },
  legendItem: { gap: 6, maxWidth: '100%' },
  swatch: { width: 10, height: 10, borderRadius: RADII.round },
});
