import { useCallback } from 'react';

import { toRunProgress } from '@/engines/player';
import type { Dependencies } from '@/usecases/Dependencies';
import { finishRun } from '@/usecases/runs/finishRun';

import { type TaskState, useTask } from '../useTask';
import { usePlayerStore } from './usePlayerState';

/** Writes the end of the open run. */
export function useFinishedRun(): TaskState<'completed' | 'abandoned'> {
  const store = usePlayerStore();
  return useTask(
    useCallback(
      (dependencies: Dependencies) => {
        const { run, playback } = store.getState();
        return finishRun(dependencies, run.id, toRunProgress(playback));
      },
      [store],
    ),
  );
}
