import { Button, Card, Column, Icon, type IconName, Row, Text } from '@/components/ui';
import { useOpenPaywall } from '@/hooks/useOpenPaywall';
import { SPACING } from '@/theme';

const PREMIUM_FEATURES: { icon: IconName; description: string }[] = [
  { icon: 'chart-bar', description: 'Weekly charts and your mix of styles' },
  { icon: 'lightbulb-on-outline', description: 'Insights from your own sessions' },
  { icon: 'export-variant', description: 'A picture of your week to share' },
  { icon: 'chart-line', description: 'Your weight trend, if you log weight' },
];

export function PremiumInsightsCard() {
  const openPaywall = useOpenPaywall();
  return (
    <Card>
      <Column gap="none">
        <Text variant="label" color="accent">
          With Premium
        </Text>
        <Text variant="heading">See your weeks unfold</Text>
      </Column>
      {PREMIUM_FEATURES.map(({ icon, description }) => (
        <Row key={icon}>
          <Icon name={icon} size={20} color="accent" />
          <Text variant="small">{description}</Text>
        </Row>
      ))}
      <Button
        label="See Premium"
        variant="secondary"
        compact
        onPress={() => openPaywall('insights')}
        style={{ marginTop: SPACING.xs }}
      />
    </Card>
  );
}
