import { StyleSheet, View } from 'react-native';

import { Card, Column, ProgressBar, Row, Text } from '@/components/ui';
import { findNextMilestone, MILESTONE_LABELS, type MilestoneProgress } from '@/engines/progress';
import { formatNumber } from '@/utils/format';

import { MilestoneIcon } from './MilestoneIcon';

/** Three columns must fit the narrowest phone. */
const MAX_LABEL_FONT_SCALE = 1.4;

export function MilestonesCard({ milestones }: { milestones: MilestoneProgress[] }) {
  const nextMilestone = findNextMilestone(milestones);
  return (
    <Card style={styles.card}>
      <Text variant="heading">Milestones</Text>
      <View style={styles.grid}>
        {milestones.map((milestone) => (
          <MilestoneTile key={milestone.kind} milestone={milestone} />
        ))}
      </View>
      {nextMilestone ? (
        <NextMilestone milestone={nextMilestone} />
      ) : (
        <Text variant="small" color="textSecondary" align="center">
          You’ve earned every milestone.
        </Text>
      )}
    </Card>
  );
}

function MilestoneTile({ milestone }: { milestone: MilestoneProgress }) {
  const { kind, earned } = milestone;
  const label = `${MILESTONE_LABELS[kind]}: ${earned ? 'earned' : formatProgress(milestone)}`;
  return (
    <Column accessible role="img" aria-label={label} gap="xs" align="center" style={styles.tile}>
      <MilestoneIcon kind={kind} earned={earned} />
      <Text
        variant="caption"
        color={earned ? 'text' : 'textSecondary'}
        align="center"
        maxFontSizeMultiplier={MAX_LABEL_FONT_SCALE}
      >
        {MILESTONE_LABELS[kind]}
      </Text>
    </Column>
  );
}

function NextMilestone({ milestone }: { milestone: MilestoneProgress }) {
  const label = `Next: ${MILESTONE_LABELS[milestone.kind]}`;
  return (
    <Column>
      <Row wrap justify="space-between">
        <Text variant="smallStrong">{label}</Text>
        <Text variant="small" color="textSecondary">
          {formatProgress(milestone)}
        </Text>
      </Row>
      <ProgressBar label={label} value={milestone.value} max={milestone.target} />
    </Column>
  );
}

function formatProgress({ value, target }: MilestoneProgress): string {
  return `${formatNumber(value)} of ${formatNumber(target)}`;
}

const styles = StyleSheet.create({
  card: { gap: 16 },
  grid: { flexDirection: 'row', flexWrap: 'wrap', rowGap: 16, marginHorizontal: -14 },
  tile: { width: '33.3%' },
});
