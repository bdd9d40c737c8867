import { useEffect, useState } from 'react';

import type { Unsubscribe } from '@/types/common';
import type { Dependencies } from '@/usecases/Dependencies';
import { logFailure } from '@/utils/logFailure';

import { useDependencies } from './useAppRuntime';

export type TaskState<Data> =
  | { status: 'loading'; data?: undefined }
  | { status: 'failed'; data?: undefined; retry(): void }
  | { status: 'ready'; data: Data };

/**
 * Runs `task` on mount, when it changes, and each time that `subscribe` calls its listener. The last result stays while the
 * next one loads. Both arguments must be stable: module-level functions, or results of useCallback.
 */
export function useTask<Data>(
  task: (dependencies: Dependencies) => Promise<Data>,
  subscribe?: (listener: () => Promise<void>) => Unsubscribe,
): TaskState<Data> {
  const dependencies = useDependencies();
  const [state, setState] = useState<TaskState<Data>>({ status: 'loading' });

  useEffect(() => {
    let isCurrent = true;
    let lastRun = Promise.resolve();

    async function runTask() {
      try {
        const data = await task(dependencies);
        if (isCurrent) setState({ status: 'ready', data });
      } catch (error) {
        if (!isCurrent) return;
        logFailure(`Task ${task.name}`, error);
        setState({ status: 'failed', retry: enqueueRun });
      }
    }

    // Runs never overlap, so an older result cannot replace a newer one.
    function enqueueRun() {
      lastRun = lastRun.then(runTask);
      return lastRun;
    }

    enqueueRun();
    const unsubscribe = subscribe?.(enqueueRun);
    return () => {
      isCurrent = false;
      unsubscribe?.();
    };
  }, [task, subscribe, dependencies]);

  return state;
}
