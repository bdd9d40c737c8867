import { useEffect, useState } from 'react';

import { EmptyState, NotFoundScreen, QueryScreen, Screen } from '@/components/ui';
import { isFinished } from '@/engines/player';
import { navigateBack } from '@/hooks/navigation';
import { useOpenedRun } from '@/hooks/player/useOpenedRun';
import { PlayerStoreContext, usePlayerState } from '@/hooks/player/usePlayerState';
import { useSettings } from '@/hooks/useAppData';
import { useDependencies } from '@/hooks/useAppRuntime';
import { useShowNotice } from '@/hooks/useShowNotice';
import { NO_PLAYABLE_STEPS_MESSAGE } from '@/hooks/useStartRun';
import { createPlayerStore } from '@/stores/playerStore';
import type { AdaptedRun } from '@/usecases/runs/applyExclusions';

import { ActivePlayer } from './ActivePlayer';
import { describeStepChanges } from './describeStepChanges';
import { FinishedPlayer } from './FinishedPlayer';

export function PlayerScreen({ runId }: { runId: string }) {
  const query = useOpenedRun(runId);
  return (
    <QueryScreen query={query} subject="session">
      {(result) => {
        if (result.status === 'opened') return <OpenedPlayer run={result.run} changes={result.changes} />;
        if (result.status === 'not_found') return <NotFoundScreen subject="session" />;
        return (
          <Screen>
            <EmptyState
              icon="tune-variant"
              title="Nothing left to play"
              message={NO_PLAYABLE_STEPS_MESSAGE}
              action={{ label: 'Go back', onPress: navigateBack }}
            />
          </Screen>
        );
      }}
    </QueryScreen>
  );
}

function OpenedPlayer({ run, changes }: AdaptedRun) {
  const { clock } = useDependencies();
  const { soundDefaults } = useSettings();
  const showNotice = useShowNotice();
  const [store] = useState(() => createPlayerStore(run, soundDefaults, clock));

  useEffect(() => {
    if (changes.length > 0) showNotice(describeStepChanges(changes));
  }, [changes, showNotice]);

  return (
    <PlayerStoreContext value={store}>
      <PlayerStage />
    </PlayerStoreContext>
  );
}

function PlayerStage() {
  const finished = usePlayerState((state) => isFinished(state.playback));
  return finished ? <FinishedPlayer /> : <ActivePlayer />;
}
