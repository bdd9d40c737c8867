import { useLocalSearchParams } from 'expo-router';
import { useState } from 'react';

import { Column, Text } from '@/components/ui';
import { useBilling } from '@/hooks/useBilling';
import { useProductListing } from '@/hooks/useProductListing';
import { PAYWALL_REASONS, type ProductId } from '@/types/entitlement';

import { BenefitList } from './BenefitList';
import { PaywallLayout } from './PaywallLayout';
import { listPlanOffers, REASON_MESSAGES } from './paywallText';
import { PlanOption } from './PlanOption';
import { PlansPlaceholder } from './PlansPlaceholder';
import { PurchaseActions } from './PurchaseActions';

export function PlanOfferView() {
  const params = useLocalSearchParams();
  const reason = PAYWALL_REASONS.find((candidate) => candidate === params.reason) ?? 'upgrade';
  const listing = useProductListing();
  const [selectedProductId, setSelectedProductId] = useState<ProductId>();
  const [outcomeMessage, setOutcomeMessage] = useState<string>();
  const billing = useBilling(setOutcomeMessage);

  const offers = listing.status === 'ready' ? listPlanOffers(listing.data) : [];
  const selectedOffer = offers.find(({ productId }) => productId === selectedProductId) ?? offers.at(0);

  return (
    <PaywallLayout
      actions={<PurchaseActions offer={selectedOffer} billing={billing} outcomeMessage={outcomeMessage} />}
    >
      <Column>
        <Column gap="none">
          <Text variant="title">Move without limits</Text>
          <Text variant="small" color="textSecondary">
            {REASON_MESSAGES[reason]}
          </Text>
        </Column>
        <BenefitList />
      </Column>
      {listing.status === 'ready' ? (
        <Column role="radiogroup" aria-label="Plans">
          {offers.map((offer) => (
            <PlanOption
              key={offer.productId}
              offer={offer}
              selected={offer === selectedOffer}
              disabled={billing.activeRequest === 'purchase' && offer !== selectedOffer}
              onPress={() => setSelectedProductId(offer.productId)}
            />
          ))}
        </Column>
      ) : (
        <PlansPlaceholder onRetry={listing.status === 'failed' ? listing.retry : undefined} />
      )}
    </PaywallLayout>
  );
}
