import { StyleSheet, View, type ViewProps } from 'react-native';

import { RADII, SPACING, useTheme } from '@/theme';

import { Touchable } from './Touchable';

interface CardProps extends ViewProps {
  /** `none` suits a card that starts with a full-width picture or holds list rows. */
  padding?: 'none' | 'sm' | 'md';
  /** Makes the whole card one button, which must not contain another. */
  onPress?(): void;
}

export function Card({ padding = 'md', onPress, style, ...props }: CardProps) {
  const { colors } = useTheme();
  const cardStyle = [
    styles.card,
    { backgroundColor: colors.card, borderColor: colors.divider },
    padding !== 'none' && { padding: SPACING[padding], gap: SPACING.sm },
    style,
  ];
  if (onPress) return <Touchable onPress={() => onPress()} style={cardStyle} {...props} />;
  return <View style={cardStyle} {...props} />;
}

const styles = StyleSheet.create({
  card: { borderWidth: 1, borderRadius: RADII.md, overflow: 'hidden' },
});
