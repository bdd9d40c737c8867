import { useStore } from 'zustand';

import type { Dependencies } from '@/usecases/Dependencies';

import { useAppRuntime } from './useAppRuntime';
import { type TaskState, useTask } from './useTask';

export type Query<Data> = TaskState<Data>;

/**
 * Runs the reading use case `loadData` now, and again after each change to the data.
 * `loadData` must be stable: a module-level function, or the result of useCallback.
 */
export function useQuery<Data>(loadData: (dependencies: Dependencies) => Promise<Data>): Query<Data> {
  const dataVersion = useStore(useAppRuntime().dataStore, (state) => state.version);
  return useTask(loadData, dataVersion);
}
