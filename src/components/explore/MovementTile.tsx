import { memo } from 'react';
import { StyleSheet, View } from 'react-native';

import { describeMovement } from '@/components/movements/describeMovement';
import { MovementStill } from '@/components/movements/MovementStill';
import { Icon, type IconName, Row, Text, Touchable } from '@/components/ui';
import { RADII, useTheme } from '@/theme';
import type { Movement } from '@/types/movement';

interface MovementTileProps {
  movement: Movement;
  isFavorite?: boolean;
  isLocked?: boolean;
  /** True when the routine being edited has the movement. */
  isAdded?: boolean;
  onSelect(movement: Movement): void;
}

export const MovementTile = memo(function MovementTile(props: MovementTileProps) {
  const { movement, isFavorite, isLocked, isAdded, onSelect } = props;
  const { colors } = useTheme();
  const allBadges: { isShown?: boolean; icon: IconName; label: string }[] = [
    { isShown: isAdded, icon: 'check', label: 'added' },
    { isShown: isFavorite, icon: 'heart', label: 'favorite' },
    { isShown: isLocked, icon: 'lock-outline', label: 'locked' },
  ];
  const badges = allBadges.filter((badge) => badge.isShown);

  return (
    <Touchable
      aria-label={[movement.name, describeMovement(movement), ...badges.map((badge) => badge.label)].join(', ')}
      onPress={() => onSelect(movement)}
    >
      <MovementStill movementId={movement.id} style={styles.still} />
      <Text variant="bodyStrong">{movement.name}</Text>
      <Text variant="small" color="textSecondary">
        {describeMovement(movement)}
      </Text>
      <Row gap="xs" style={styles.badges}>
        {badges.map(({ icon }) => (
          <View key={icon} style={[styles.badge, { backgroundColor: colors.card }]}>
            <Icon name={icon} size={16} color={icon === 'check' ? 'positive' : 'accent'} />
          </View>
        ))}
      </Row>
    </Touchable>
  );
});

const styles = StyleSheet.create({
  still: { borderRadius: RADII.md, marginBottom: 6 },
  badges: { position: 'absolute', top: 8, right: 8 },
  badge: { padding: 6, borderRadius: RADII.round },
});
