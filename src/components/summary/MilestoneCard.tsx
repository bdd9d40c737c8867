import { MilestoneIcon } from '@/components/progress/MilestoneIcon';
import { Card, Column, Row, Text } from '@/components/ui';
import { MILESTONE_LABELS } from '@/engines/progress';
import type { MilestoneKind } from '@/types/milestone';

export function MilestoneCard({ kind }: { kind: MilestoneKind }) {
  return (
    <Card accessible padding="sm">
      <Row>
        <MilestoneIcon kind={kind} earned />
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
