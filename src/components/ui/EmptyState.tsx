import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';

import { SPACING } from '@/theme';

import { Button } from './Button';
import { Column } from './Flex';
import type { IconName } from './Icon';
import { IconBadge } from './IconBadge';
import { Text } from './Text';

interface EmptyStateProps {
  title: string;
  message: string;
  icon?: IconName;
  /** Shown in place of `icon`. */
  picture?: ReactNode;
  action?: { label: string; onPress(): void };
}

/** Says why there is nothing to show, and what to do next. It also serves for failures. */
export function EmptyState({ title, message, icon, picture, action }: EmptyStateProps) {
  return (
    <Column align="center" justify="center" style={styles.container}>
      {picture ?? (icon && <IconBadge icon={icon} size={72} />)}
      <Text variant="heading" align="center">
        {title}
      </Text>
      <Text color="textSecondary" align="center" style={styles.message}>
        {message}
      </Text>
      {action && <Button label={action.label} onPress={action.onPress} style={styles.action} />}
    </Column>
  );
}

const styles = StyleSheet.create({
  container: { flexGrow: 1, paddingVertical: SPACING.lg },
  message: { maxWidth: 420 },
  action: { marginTop: SPACING.sm, paddingHorizontal: SPACING.lg },
});
