import { router } from 'expo-router';
import { useState } from 'react';
import { StyleSheet } from 'react-native';

import { Button, Card, Column, ConfirmSheet, Row, Text } from '@/components/ui';
import { getRemainingMinutes } from '@/engines/player';
import { useRunAction } from '@/hooks/useRunAction';
import { useTheme } from '@/theme';
import type { SessionRun } from '@/types/run';
import { discardRun } from '@/usecases/runs/discardRun';
import { formatNumber } from '@/utils/format';

export function ResumeBanner({ run }: { run: SessionRun }) {
  const { colors } = useTheme();
  const runAction = useRunAction();
  const [isConfirmingDiscard, setIsConfirmingDiscard] = useState(false);
  const stepNumber = Math.min(run.stepIndex + 1, run.steps.length);

  function confirmDiscard() {
    setIsConfirmingDiscard(false);
    runAction((dependencies) => discardRun(dependencies, run.id));
  }

  return (
    <Card style={[styles.banner, { backgroundColor: colors.tint }]}>
      <Row wrap justify="space-between">
        <Column gap="none" style={styles.shrink}>
          <Text variant="label" color="accent">
            Pick up where you left off
          </Text>
          <Text variant="bodyStrong">{run.title}</Text>
          <Text variant="small" color="textSecondary">
            Step {formatNumber(stepNumber)} of {formatNumber(run.steps.length)} ·{' '}
            {formatNumber(getRemainingMinutes(run))} min left
          </Text>
        </Column>
        <Row wrap gap="md" style={styles.shrink}>
          <Button label="Resume" icon="play" compact onPress={() => router.navigate(`/player/${run.id}`)} />
          <Button label="Discard" variant="link" onPress={() => setIsConfirmingDiscard(true)} />
        </Row>
      </Row>
      <ConfirmSheet
        visible={isConfirmingDiscard}
        title="Discard this session?"
        message={
          run.countsTowardQuota
            ? 'It won’t appear in your history, and the free session that it used stays spent.'
            : 'It won’t appear in your history.'
        }
        confirmLabel="Discard session"
        cancelLabel="Keep it"
        destructive
        onConfirm={confirmDiscard}
        onCancel={() => setIsConfirmingDiscard(false)}
      />
    </Card>
  );
}

const styles = StyleSheet.create({
  banner: { paddingVertical: 14 },
  shrink: { flexShrink: 1 },
});
