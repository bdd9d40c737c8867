import { StyleSheet, View } from 'react-native';

import { type ColorName, RADII, useTheme } from '@/theme';

interface ProgressBarProps {
  /** What a screen reader says. */
  label: string;
  value: number;
  max: number;
  color?: ColorName;
}

export function ProgressBar({ label, value, max, color = 'primary' }: ProgressBarProps) {
  const { colors } = useTheme();
  const percent = Math.round(Math.min(1, value / max) * 100);
  return (
    <View
      accessible
      role="progressbar"
      aria-label={label}
      aria-valuemin={0}
      aria-valuemax={100}
      aria-valuenow={percent}
      style={[styles.bar, { backgroundColor: colors.divider }]}
    >
      <View style={[styles.bar, { width: `${percent}%`, backgroundColor: colors[color] }]} />
    </View>
  );
}

const styles = StyleSheet.create({
  bar: { height: 6, borderRadius: RADII.round },
});
