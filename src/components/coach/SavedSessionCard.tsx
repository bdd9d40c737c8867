import { StyleSheet } from 'react-native';

import { Button, Card, Row } from '@/components/ui';
import { useRunAction } from '@/hooks/useRunAction';
import { useShowNotice } from '@/hooks/useShowNotice';
import { useStartRun } from '@/hooks/useStartRun';
import type { SavedSession } from '@/usecases/coach/loadSavedSessions';
import { setPlanSaved } from '@/usecases/coach/setPlanSaved';

import { SessionPreviewLink } from './SessionPreviewLink';

export function SavedSessionCard({ plan, status }: SavedSession) {
  const runAction = useRunAction();
  const showNotice = useShowNotice();
  const startSession = useStartRun();
  const startLabel = status === 'started' ? 'Resume' : 'Start';

  const restoreSession = () => runAction((dependencies) => setPlanSaved(dependencies, plan.id, true));
  const removeSession = () =>
    runAction(async (dependencies) => {
      await setPlanSaved(dependencies, plan.id, false);
      showNotice(`Removed “${plan.title}”.`, { label: 'Undo', onPress: restoreSession });
    });

  return (
    <Card style={styles.card}>
      <SessionPreviewLink plan={plan} />
      <Row wrap>
        <Button
          label={startLabel}
          aria-label={`${startLabel} ${plan.title}${status === 'locked' ? ', Premium' : ''}`}
          icon={status === 'locked' ? 'lock-outline' : 'play'}
          compact
          onPress={() => startSession({ kind: 'coach', planId: plan.id })}
          style={styles.startButton}
        />
        <Button
          label="Remove"
          aria-label={`Remove ${plan.title}`}
          variant="secondary"
          compact
          onPress={removeSession}
          style={styles.removeButton}
        />
      </Row>
    </Card>
  );
}

const styles = StyleSheet.create({
  // Cards in one row share a height, and their buttons line up.
  card: { flexGrow: 1, justifyContent: 'space-between', gap: 14, padding: 14 },
  startButton: { flexGrow: 6 },
  removeButton: { flexGrow: 1 },
});
