import { StyleSheet, View } from 'react-native';

import { Icon, Row, Text, Touchable } from '@/components/ui';
import { BUTTON_HEIGHT, RADII, SPACING, useTheme } from '@/theme';

import type { PlanOffer } from './paywallText';

interface PlanOptionProps {
  offer: PlanOffer;
  selected: boolean;
  disabled: boolean;
  onPress(): void;
}

export function PlanOption({ offer: { name, badge, price }, selected, disabled, onPress }: PlanOptionProps) {
  const { colors } = useTheme();

  return (
    <Touchable
      role="radio"
      aria-label={[name, badge, price].filter(Boolean).join(', ')}
      aria-checked={selected}
      disabled={disabled}
      onPress={onPress}
      style={[
        styles.card,
        { backgroundColor: colors.card, borderColor: colors.divider },
        selected && { backgroundColor: colors.tint, borderColor: colors.primary },
      ]}
    >
      <Icon name={selected ? 'radiobox-marked' : 'circle-outline'} color={selected ? 'primary' : 'outline'} />
      <Row fill wrap gap="xs" justify="space-between">
        <Row wrap style={styles.title}>
          <Text variant="bodyStrong">{name}</Text>
          {badge !== undefined && (
            <View style={[styles.badge, { backgroundColor: colors.positive }]}>
              <Text variant="caption" color="onPrimary">
                {badge}
              </Text>
            </View>
          )}
        </Row>
        <Text variant="bodyStrong">{price}</Text>
      </Row>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  card: {
    minHeight: BUTTON_HEIGHT,
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACING.sm,
    paddingHorizontal: 14,
    paddingVertical: SPACING.sm,
    borderWidth: 1.5,
    borderRadius: RADII.md,
  },
  title: { flexShrink: 1, rowGap: 0 },
  badge: { paddingHorizontal: 8, paddingVertical: 3, borderRadius: RADII.round },
});
