import { router } from 'expo-router';
import { useEffect } from 'react';

import { CoachPortrait } from '@/components/coach/CoachPortrait';
import { EmptyState, Screen, TopBar } from '@/components/ui';
import { navigateBack } from '@/hooks/navigation';
import { useFinishedRun } from '@/hooks/player/useFinishedRun';
import { usePlayerState } from '@/hooks/player/usePlayerState';

/** Writes the finished run and opens its Summary, or says why there is none. */
export function FinishedPlayer() {
  const runId = usePlayerState((state) => state.run.id);
  const cuesEnabled = usePlayerState((state) => state.soundOptions.cues);
  const query = useFinishedRun();

  useEffect(() => {
    if (query.data === 'completed') router.replace(`/summary/${runId}?chime=${cuesEnabled}`);
  }, [query.data, runId, cuesEnabled]);

  if (query.status === 'failed') {
    return (
      <Screen header={<TopBar kind="close" />}>
        <EmptyState
          icon="alert-circle-outline"
          title="Your session didn’t save"
          message="Check that your device has free space, then try again."
          action={{ label: 'Try again', onPress: query.retry }}
        />
      </Screen>
    );
  }
  return (
    <Screen>
      {query.data === 'abandoned' && (
        <EmptyState
          picture={<CoachPortrait expression="resting" size={160} />}
          title="Another time"
          message="Every step was skipped, so this session won’t appear in your history."
          action={{ label: 'Done', onPress: navigateBack }}
        />
      )}
    </Screen>
  );
}
