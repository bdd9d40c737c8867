import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';

import { useWindowLayout } from '@/hooks/useWindowLayout';
import { RADII, SPACING, useTheme } from '@/theme';

import { Column, Row } from './Flex';
import { Icon } from './Icon';
import { Text } from './Text';
import { Touchable } from './Touchable';

interface OptionCardProps {
  role: 'checkbox' | 'radio';
  title: string;
  description?: string;
  selected: boolean;
  onPress(): void;
  /** A picture before the text. */
  leading?: ReactNode;
}

/** One answer in a list of answers. */
export function OptionCard({ role, title, description, selected, onPress, leading }: OptionCardProps) {
  const { colors } = useTheme();
  const { hasLargeText } = useWindowLayout();
  const selectedIcon = role === 'radio' ? 'radiobox-marked' : 'check-circle';

  return (
    <Touchable
      role={role}
      aria-checked={selected}
      onPress={() => onPress()}
      style={[
        styles.card,
        { backgroundColor: colors.card, borderColor: colors.divider },
        selected && { backgroundColor: colors.tint, borderColor: colors.primary },
      ]}
    >
      <Row fill gap="xs">
        {!hasLargeText && leading}
        <Column gap="none" style={styles.text}>
          <Text variant="bodyStrong">{title}</Text>
          {description !== undefined && (
            <Text variant="small" color="textSecondary">
              {description}
            </Text>
          )}
        </Column>
      </Row>
      <Icon name={selected ? selectedIcon : 'circle-outline'} size={24} color={selected ? 'primary' : 'outline'} />
    </Touchable>
  );
}

const styles = StyleSheet.create({
  card: {
    minHeight: 56,
    flexDirection: 'row',
    alignItems: 'center',
    padding: SPACING.sm,
    paddingRight: 16,
    borderWidth: 1.5,
    borderRadius: RADII.md,
  },
  text: { flexShrink: 1, paddingHorizontal: SPACING.sm, paddingVertical: SPACING.xs },
});
