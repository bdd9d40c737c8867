import { Column, Icon, type IconName, Row, Text } from '@/components/ui';
import type { Insight } from '@/engines/progress';

import { describeInsight } from './describeInsight';

const INSIGHT_ICONS: Partial<Record<Insight['kind'], IconName>> = {
  more_minutes: 'trending-up',
  plan_met: 'calendar-check-outline',
  style_added: 'creation-outline',
  leading_focus: 'human',
  rest_week: 'weather-night',
};

export function InsightList({ insights }: { insights: Insight[] }) {
  return (
    <Column>
      {insights.map((insight) => (
        <Row key={insight.kind} align="flex-start">
          <Icon name={INSIGHT_ICONS[insight.kind] ?? 'sprout-outline'} size={20} color="accent" />
          <Text variant="small">{describeInsight(insight)}</Text>
        </Row>
      ))}
    </Column>
  );
}
