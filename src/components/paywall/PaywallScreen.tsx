import { useEntitlement } from '@/hooks/useAppData';
import { useCloseOnUnlock } from '@/hooks/useCloseOnUnlock';

import { OwnedPlanView } from './OwnedPlanView';
import { PlanOfferView } from './PlanOfferView';

export function PaywallScreen() {
  const { premiumActive, productId } = useEntitlement();
  const { isClosing } = useCloseOnUnlock();
  return premiumActive && !isClosing ? <OwnedPlanView productId={productId} /> : <PlanOfferView />;
}
