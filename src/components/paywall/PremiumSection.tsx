import { Icon, ListGroup, ListRow } from '@/components/ui';
import { useEntitlement } from '@/hooks/useAppData';
import { useBilling } from '@/hooks/useBilling';
import { useOpenPaywall } from '@/hooks/useOpenPaywall';
import { useShowNotice } from '@/hooks/useShowNotice';

import { describeOwnedPlan } from './paywallText';

/** Manage subscription is always listed: one on hold grants no Premium, and buying Lifetime cancels none. */
export function PremiumSection() {
  const { premiumActive, productId } = useEntitlement();
  const openPaywall = useOpenPaywall();
  const { activeRequest, restorePurchases, openManagement } = useBilling(useShowNotice());

  return (
    <ListGroup title="Premium">
      <ListRow
        icon="leaf"
        title={premiumActive ? 'Sorrel Premium' : 'Get Premium'}
        description={premiumActive ? describeOwnedPlan(productId) : 'You’re on the free plan'}
        onPress={() => openPaywall('upgrade')}
      />
      <ListRow
        icon="restore"
        title="Restore purchases"
        description={activeRequest === 'restore' ? 'Checking with the store…' : undefined}
        trailing={null}
        onPress={restorePurchases}
      />
      <ListRow
        icon="credit-card-outline"
        title="Manage subscription"
        trailing={<Icon name="open-in-new" size={18} color="outline" />}
        onPress={openManagement}
      />
    </ListGroup>
  );
}
