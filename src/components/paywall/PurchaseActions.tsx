import { Button, Column, Row, Text } from '@/components/ui';
import { useAnnouncement } from '@/hooks/useAnnouncement';
import type { Billing } from '@/hooks/useBilling';

import { LegalLinks } from './LegalLinks';
import type { PlanOffer } from './paywallText';

interface PurchaseActionsProps {
  /** Undefined until the store has listed the products. */
  offer: PlanOffer | undefined;
  billing: Billing;
  outcomeMessage: string | undefined;
}

export function PurchaseActions({ offer, billing, outcomeMessage }: PurchaseActionsProps) {
  const { activeRequest } = billing;
  const message = activeRequest === null ? outcomeMessage : undefined;
  useAnnouncement(message);

  return (
    <Column gap="none">
      <Column>
        {message !== undefined && (
          <Text role="alert" variant="smallStrong" color="accent" align="center">
            {message}
          </Text>
        )}
        <Button
          label={offer?.buttonLabel ?? 'Get Premium'}
          busy={activeRequest === 'purchase'}
          disabled={!offer || activeRequest === 'restore'}
          onPress={() => offer && billing.purchaseProduct(offer.productId)}
        />
        <Text variant="caption" color="textSecondary" align="center">
          {offer?.terms ?? 'You’ll see each plan’s price and renewal terms here before you buy anything.'}
        </Text>
      </Column>
      <Row wrap gap="md" justify="center" style={{ rowGap: 0 }}>
        <Button
          label="Restore"
          variant="link"
          busy={activeRequest === 'restore'}
          disabled={activeRequest === 'purchase'}
          onPress={billing.restorePurchases}
        />
        <LegalLinks />
      </Row>
    </Column>
  );
}
