import { router } from 'expo-router';

import { Column, Icon, Row, Text, Touchable } from '@/components/ui';
import type { SessionPlan } from '@/types/plan';

import { describeSession } from './describeSession';
import { HighlightStills } from './HighlightStills';

/** A coach plan's stills, title and summary. A press opens its steps. */
export function SessionPreviewLink({ plan }: { plan: SessionPlan }) {
  return (
    <Touchable accessibilityHint="Shows the steps" onPress={() => router.navigate(`/plans/${plan.id}`)}>
      <Column>
        <HighlightStills steps={plan.steps} />
        <Row>
          <Column fill gap="none">
            <Text variant="heading">{plan.title}</Text>
            <Text variant="small" color="textSecondary">
              {describeSession(plan)}
            </Text>
          </Column>
          <Icon name="chevron-right" color="outline" />
        </Row>
      </Column>
    </Touchable>
  );
}
