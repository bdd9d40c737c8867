import { useEffect } from 'react';

import { isFinished, isPaused, toRunProgress } from '@/engines/player';
import { saveRunProgress } from '@/usecases/runs/saveRunProgress';
import { logFailure } from '@/utils/logFailure';

import { useDependencies } from '../useAppRuntime';
import { useShowNotice } from '../useShowNotice';
import { usePlayerStore } from './usePlayerState';

const SAVE_INTERVAL_MS = 5000;

export const PROGRESS_FAILURE_MESSAGE = 'Your progress didn’t save. Check that your device has free space.';

/** Saves the run at each step change, edit and pause, and every 5 s while it plays. */
export function useProgressSaving(): void {
  const store = usePlayerStore();
  const dependencies = useDependencies();
  const showNotice = useShowNotice();

  useEffect(() => {
    let hasReportedFailure = false;

    async function saveProgress() {
      const { run, playback } = store.getState();
      try {
        await saveRunProgress(
          dependencies,
          run.id,
          toRunProgress(playback),
          isPaused(playback) ? 'paused' : 'in_progress',
        );
      } catch (error) {
        logFailure('saveRunProgress', error);
        // The next save is the retry, and a message every 5 s would spoil the session.
        if (!hasReportedFailure) showNotice(PROGRESS_FAILURE_MESSAGE);
        hasReportedFailure = true;
      }
    }

    const unsubscribe = store.subscribe(({ playback }, { playback: previous }) => {
      const hasStepChange = playback.steps !== previous.steps || playback.stepIndex !== previous.stepIndex;
      if (hasStepChange || isPaused(playback) !== isPaused(previous)) saveProgress();
    });
    const timer = setInterval(() => {
      const { playback } = store.getState();
      if (!isPaused(playback) && !isFinished(playback)) saveProgress();
    }, SAVE_INTERVAL_MS);

    return () => {
      unsubscribe();
      clearInterval(timer);
    };
  }, [store, dependencies, showNotice]);
}
