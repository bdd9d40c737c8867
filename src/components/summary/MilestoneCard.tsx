import { Card, Column, IconBadge, Row, Text } from '@/components/ui';
import { MILESTONE_LABELS } from '@/engines/progress';
import type { MilestoneKind } from '@/types/milestone';

export function MilestoneCard({ kind }: { kind: MilestoneKind }) {
  return (
    <Card accessible padding="sm">
      <Row>
        <IconBadge icon="sprout" tone="positive" />
        <Column fill gap="none">
          <Text variant="label" color="positive">
            Milestone earned
          </Text>
          <Text variant="bodyStrong">{MILESTONE_LABELS[kind]}</Text>
        </Column>
      </Row>
    </Card>
  );
}
