import { Column, Icon, Row, Text } from '@/components/ui';

import { PREMIUM_BENEFITS } from './paywallText';

export function BenefitList() {
  return (
    <Column gap="xs">
      {PREMIUM_BENEFITS.map((benefit) => (
        <Row key={benefit}>
          <Icon name="check" size={18} color="positive" />
          <Text variant="small">{benefit}</Text>
        </Row>
      ))}
    </Column>
  );
}
