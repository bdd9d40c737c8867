import { useEffect } from 'react';

import { isFinished, toRunProgress } from '@/engines/player';
import { exitRun } from '@/usecases/runs/saveRunProgress';

import { useRunAction } from '../useRunAction';
import { useShowNotice } from '../useShowNotice';
import { usePlayerStore } from './usePlayerState';
import { PROGRESS_FAILURE_MESSAGE } from './useProgressSaving';

/** Saves an unfinished run when the Player closes, whether by Exit, the back button or a link. */
export function useExitSaving(): void {
  const store = usePlayerStore();
  const runAction = useRunAction();
  const showNotice = useShowNotice();

  useEffect(() => {
    return () => {
      store.getState().pause();
      const { run, playback } = store.getState();
      if (isFinished(playback)) return;
      runAction(async (dependencies) => {
        await exitRun(dependencies, run.id, toRunProgress(playback));
        showNotice('Your progress is saved.');
      }, PROGRESS_FAILURE_MESSAGE);
    };
  }, [store, runAction, showNotice]);
}
