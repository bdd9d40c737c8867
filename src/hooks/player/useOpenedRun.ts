import { useCallback } from 'react';

import { configureAudioMode } from '@/services/audio/configureAudioMode';
import type { Dependencies } from '@/usecases/Dependencies';
import { openRun, type OpenRunResult } from '@/usecases/runs/openRun';

import { type TaskState, useTask } from '../useTask';

/** Opens the run once, after the audio mode is set. From then on the Player owns the run's progress. */
export function useOpenedRun(runId: string): TaskState<OpenRunResult> {
  return useTask(
    useCallback(
      async (dependencies: Dependencies) => {
        await configureAudioMode();
        return openRun(dependencies, runId);
      },
      [runId],
    ),
  );
}
