import { StyleSheet } from 'react-native';

import { MovementStill } from '@/components/movements/MovementStill';
import { Card, Column, IconButton, Row, Text, Touchable } from '@/components/ui';
import { estimateMinutes } from '@/engines/plan';
import type { ProgramStatus } from '@/engines/programs';
import { useQuery } from '@/hooks/useQuery';
import { useStartRun } from '@/hooks/useStartRun';
import { loadPrograms } from '@/usecases/programs/loadPrograms';
import { formatNumber } from '@/utils/format';

import { describeDayNumber } from './describeProgram';
import { openProgram } from './openProgram';

const STILL_WIDTH = 80;

/** The next day of each active program. */
export function ActiveProgramCards() {
  const statuses = useQuery(loadPrograms).data?.statuses ?? [];
  return statuses
    .filter(({ state }) => state === 'active')
    .map((status) => <ActiveProgramCard key={status.program.id} {...status} />);
}

function ActiveProgramCard({ program, currentDay, isLocked }: ProgramStatus) {
  const startSession = useStartRun();
  const { dayNumber, title, coverMovementId, steps } = currentDay;
  return (
    <Card padding="sm">
      <Row>
        <Touchable onPress={() => openProgram(program)} style={styles.link}>
          <MovementStill movementId={coverMovementId} width={STILL_WIDTH} style={styles.still} />
          <Column fill gap="none">
            <Text variant="caption" color="accent">
              {program.name}
            </Text>
            <Text variant="bodyStrong">{title}</Text>
            <Text variant="small" color="textSecondary">
              {describeDayNumber(program, dayNumber)} · {formatNumber(estimateMinutes(steps))} min
            </Text>
          </Column>
        </Touchable>
        <IconButton
          icon={isLocked ? 'lock-outline' : 'play'}
          label={`Start day ${dayNumber} of ${program.name}${isLocked ? ', Premium' : ''}`}
          variant="primary"
          onPress={() => startSession({ kind: 'program', programId: program.id, dayNumber })}
        />
      </Row>
    </Card>
  );
}

const styles = StyleSheet.create({
  link: { flex: 1, flexDirection: 'row', alignItems: 'center', gap: 14 },
  still: { maxWidth: '28%' },
});
