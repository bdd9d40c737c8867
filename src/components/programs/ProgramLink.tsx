import { StyleSheet, View } from 'react-native';

import { LEVEL_LABELS } from '@/catalog/labels';
import { MovementStill } from '@/components/movements/MovementStill';
import { Card, Column, Icon, Row, Text, Touchable } from '@/components/ui';
import type { ProgramStatus } from '@/engines/programs';

import { describeProgramLength, describeProgress } from './describeProgram';
import { openProgram } from './openProgram';

const ROW_STILL_WIDTH = 104;

function StatusIcon({ status }: { status: ProgramStatus }) {
  if (status.state === 'completed') return <Icon name="check-circle" color="positive" />;
  if (!status.isLocked) return <Icon name="chevron-right" color="outline" />;
  return (
    <View role="img" aria-label="Premium">
      <Icon name="lock-outline" color="accent" />
    </View>
  );
}

function ProgramSummary({ status }: { status: ProgramStatus }) {
  const { program, state } = status;
  return (
    <>
      <Column fill gap="none">
        <Text variant="label" color={state === 'completed' ? 'positive' : 'accent'}>
          {describeProgress(status) ?? LEVEL_LABELS[program.level]}
        </Text>
        <Text variant="bodyStrong">{program.name}</Text>
        <Text variant="small" color="textSecondary">
          {describeProgramLength(program)}
        </Text>
      </Column>
      <StatusIcon status={status} />
    </>
  );
}

export function ProgramRow({ status }: { status: ProgramStatus }) {
  return (
    <Touchable onPress={() => openProgram(status.program)}>
      <Row style={styles.row}>
        <MovementStill movementId={status.program.coverMovementId} width={ROW_STILL_WIDTH} style={styles.rowStill} />
        <ProgramSummary status={status} />
      </Row>
    </Touchable>
  );
}

/** The form of `ProgramRow` for a grid. */
export function ProgramTile({ status }: { status: ProgramStatus }) {
  return (
    <Card padding="none" onPress={() => openProgram(status.program)} style={styles.tile}>
      <MovementStill movementId={status.program.coverMovementId} style={styles.tileStill} />
      <Row style={styles.tileText}>
        <ProgramSummary status={status} />
      </Row>
    </Card>
  );
}

const styles = StyleSheet.create({
  row: { gap: 14 },
  rowStill: { maxWidth: '30%' },
  tile: { flexGrow: 1 },
  tileStill: { borderRadius: 0 },
  tileText: { padding: 14 },
});
