import { router } from 'expo-router';
import { StyleSheet } from 'react-native';

import { MovementStill } from '@/components/movements/MovementStill';
import { Button, Card, Column, Row, Text } from '@/components/ui';
import { usePremiumActive } from '@/hooks/useAppData';
import { useStartRun } from '@/hooks/useStartRun';
import { SPACING } from '@/theme';
import type { Routine } from '@/types/routine';

import { describeRoutineLength } from './describeRoutineLength';

const MAX_STILL_COUNT = 3;

export function RoutineCard({ routine: { id, name, steps } }: { routine: Routine }) {
  const premiumActive = usePremiumActive();
  const startSession = useStartRun();
  const movementIds = [...new Set(steps.map((step) => step.movementId))].slice(0, MAX_STILL_COUNT);

  return (
    <Card padding="sm">
      <Row style={styles.stills}>
        {movementIds.map((movementId) => (
          <MovementStill key={movementId} movementId={movementId} style={styles.still} />
        ))}
      </Row>
      <Row wrap justify="space-between" style={styles.details}>
        <Column gap="none" style={styles.shrink}>
          <Text variant="heading">{name}</Text>
          <Text variant="small" color="textSecondary">
            {describeRoutineLength(steps)}
          </Text>
        </Column>
        <Row wrap style={styles.shrink}>
          <Button
            label="Edit"
            aria-label={`Edit ${name}`}
            variant="secondary"
            compact
            onPress={() => router.navigate(`/routines/${id}`)}
          />
          <Button
            label="Play"
            aria-label={`Play ${name}`}
            icon={premiumActive ? 'play' : 'lock-outline'}
            compact
            onPress={() => startSession({ kind: 'routine', routineId: id })}
          />
        </Row>
      </Row>
    </Card>
  );
}

const styles = StyleSheet.create({
  stills: { gap: 6 },
  still: { flexShrink: 1, width: `${100 / MAX_STILL_COUNT}%` },
  details: { padding: SPACING.xs },
  shrink: { flexShrink: 1 },
});
