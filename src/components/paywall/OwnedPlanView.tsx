import { Button, Card, Column, IconBadge, Row, Text } from '@/components/ui';
import { navigateBack } from '@/hooks/navigation';
import { useBilling } from '@/hooks/useBilling';
import { useShowNotice } from '@/hooks/useShowNotice';
import { isSubscription, type ProductId } from '@/types/entitlement';

import { BenefitList } from './BenefitList';
import { LegalLinks } from './LegalLinks';
import { PaywallLayout } from './PaywallLayout';
import { describeOwnedPlan } from './paywallText';

/** What a Premium user sees in place of the offer, so that she is never sold a second plan. */
export function OwnedPlanView({ productId }: { productId: ProductId | undefined }) {
  const { openManagement } = useBilling(useShowNotice());

  const actions = (
    <Column>
      {isSubscription(productId) && <Button label="Manage subscription" variant="secondary" onPress={openManagement} />}
      <Button label="Done" onPress={navigateBack} />
      <Row wrap gap="md" justify="center">
        <LegalLinks />
      </Row>
    </Column>
  );

  return (
    <PaywallLayout actions={actions}>
      <Column>
        <Text variant="title">You have Premium</Text>
        <BenefitList />
      </Column>
      <Card>
        <Row gap="md">
          <IconBadge icon="leaf" tone="positive" />
          <Column fill gap="none">
            <Text variant="bodyStrong">{describeOwnedPlan(productId)}</Text>
            <Text variant="small" color="textSecondary">
              {isSubscription(productId)
                ? 'See your renewal date or cancel in your store account.'
                : 'Yours to keep, with nothing more to pay.'}
            </Text>
          </Column>
        </Row>
      </Card>
    </PaywallLayout>
  );
}
