import { Button, IconButton, Row, Text } from '@/components/ui';
import { useBilling } from '@/hooks/useBilling';
import { useShowNotice } from '@/hooks/useShowNotice';
import { useVerificationNotice } from '@/hooks/useVerificationNotice';
import { SPACING } from '@/theme';

/** Shown while the store is unreachable and the cache cannot stand in for it. */
export function VerificationNotice() {
  const { isVisible, dismissNotice } = useVerificationNotice();
  const { activeRequest, restorePurchases } = useBilling(useShowNotice());
  if (!isVisible) return null;

  return (
    <Row gap="none" style={{ marginVertical: -SPACING.sm }}>
      <Row fill wrap justify="space-between" style={{ rowGap: 0 }}>
        <Text variant="caption" color="textSecondary">
          Couldn’t verify purchase; try Restore
        </Text>
        <Button label="Restore" variant="link" busy={activeRequest === 'restore'} onPress={restorePurchases} />
      </Row>
      <IconButton icon="close" label="Dismiss" variant="plain" color="textSecondary" onPress={dismissNotice} />
    </Row>
  );
}
