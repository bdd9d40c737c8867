import { useEffect, useState } from 'react';

import type { Dependencies } from '@/usecases/Dependencies';
import { logFailure } from '@/utils/logFailure';

import { useDependencies } from './useAppRuntime';

export type TaskState<Data> =
  | { status: 'loading'; data?: undefined }
  | { status: 'failed'; data?: undefined; retry(): void }
  | { status: 'ready'; data: Data };

/**
 * Runs `task` on mount, and again when `task` or `rerunKey` changes. The last result stays while the next one loads.
 * `task` must be stable: a module-level function, or the result of useCallback.
 */
export function useTask<Data>(task: (dependencies: Dependencies) => Promise<Data>, rerunKey?: number): TaskState<Data> {
  const dependencies = useDependencies();
  const [state, setState] = useState<TaskState<Data>>({ status: 'loading' });

  useEffect(() => {
    let isCurrent = true;

    async function runTask() {
      try {
        const data = await task(dependencies);
        if (isCurrent) setState({ status: 'ready', data });
      } catch (error) {
        if (!isCurrent) return;
        logFailure(`Task ${task.name}`, error);
        setState({ status: 'failed', retry: runTask });
      }
    }

    runTask();
    return () => {
      isCurrent = false;
    };
  }, [task, dependencies, rerunKey]);

  return state;
}
