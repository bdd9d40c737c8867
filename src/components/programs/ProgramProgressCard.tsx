import { StyleSheet } from 'react-native';

import { Card, Column, IconBadge, Row, Text } from '@/components/ui';
import { useProgramDetail } from '@/hooks/useProgramDetail';
import { formatCount, formatMinutes, formatNumber } from '@/utils/format';

import { ProgramProgressBar } from './ProgramProgressBar';

/** For the Summary of a program day: how far the program has come, or that it is complete. */
export function ProgramProgressCard({ programId }: { programId: string }) {
  const detail = useProgramDetail(programId).data;
  if (!detail) return null;
  const { program, completedDayCount, currentDay, completion } = detail;
  const dayCountText = formatCount(program.days.length, 'day');

  return (
    <Card style={styles.card}>
      <Row style={styles.row}>
        <IconBadge icon={completion ? 'flag-checkered' : 'calendar-check-outline'} tone="positive" />
        <Column fill gap="none">
          <Text variant="label" color="positive">
            {completion ? 'Program complete' : `${formatNumber(completedDayCount)} of ${dayCountText} done`}
          </Text>
          <Text variant="bodyStrong">{program.name}</Text>
          <Text variant="small" color="textSecondary">
            {completion
              ? `All ${dayCountText}, and ${formatMinutes(completion.activeMinutes)} active minutes.`
              : `Next: ${currentDay.title}`}
          </Text>
        </Column>
      </Row>
      <ProgramProgressBar status={detail} />
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { gap: 14, padding: 14 },
  row: { gap: 14 },
});
