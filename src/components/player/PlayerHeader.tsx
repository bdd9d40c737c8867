import { StyleSheet, View } from 'react-native';

import { Column, IconButton, Row, Text } from '@/components/ui';
import { getRemainingMinutes } from '@/engines/player';
import { navigateBack } from '@/hooks/navigation';
import { useCurrentStep } from '@/hooks/player/usePlayerState';
import { type ColorName, useTheme } from '@/theme';
import { formatNumber } from '@/utils/format';

export function PlayerHeader({ onOpenSafety }: { onOpenSafety(): void }) {
  const { colors } = useTheme();
  const { steps, stepIndex } = useCurrentStep();

  function getSegmentColor(index: number): ColorName {
    if (index === stepIndex) return 'decorRose';
    return index < stepIndex ? 'primary' : 'divider';
  }

  return (
    <Row style={styles.header}>
      <IconButton icon="close" label="Exit" accessibilityHint="Your progress is saved." onPress={navigateBack} />
      <Column fill style={styles.progress}>
        <Text variant="small" color="textSecondary" align="center" maxFontSizeMultiplier={1.4}>
          Step {formatNumber(stepIndex + 1)} of {formatNumber(steps.length)} ·{' '}
          {formatNumber(getRemainingMinutes({ steps, stepIndex }))}&nbsp;min&nbsp;left
        </Text>
        <View aria-hidden style={styles.segments}>
          {steps.map((_, index) => (
            <View key={index} style={[styles.segment, { backgroundColor: colors[getSegmentColor(index)] }]} />
          ))}
        </View>
      </Column>
      <IconButton icon="shield-check-outline" label="Safety notice" onPress={onOpenSafety} />
    </Row>
  );
}

const styles = StyleSheet.create({
  header: { gap: 12 },
  progress: { gap: 6 },
  segments: { flexDirection: 'row', gap: 2 },
  segment: { flex: 1, height: 4, borderRadius: 2 },
});
