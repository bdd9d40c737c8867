import { ActivityIndicator, StyleSheet } from 'react-native';

import { Button, Card, Text } from '@/components/ui';
import { useAnnouncement } from '@/hooks/useAnnouncement';
import { STORE_UNREACHABLE_MESSAGE } from '@/hooks/useBilling';
import { BUTTON_HEIGHT, SPACING, useTheme } from '@/theme';

/** Takes the space of the three plans while they load, or, with `onRetry`, after they failed to. */
export function PlansPlaceholder({ onRetry }: { onRetry?(): void }) {
  const { colors } = useTheme();
  useAnnouncement(onRetry && STORE_UNREACHABLE_MESSAGE);

  return (
    <Card style={styles.card}>
      {!onRetry && <ActivityIndicator aria-hidden color={colors.accent} />}
      <Text variant="small" color="textSecondary" align="center">
        {onRetry ? STORE_UNREACHABLE_MESSAGE : 'Getting prices from the store…'}
      </Text>
      {onRetry && <Button label="Try again" icon="refresh" compact onPress={onRetry} />}
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { minHeight: 3 * BUTTON_HEIGHT + 2 * SPACING.sm, alignItems: 'center', justifyContent: 'center' },
});
