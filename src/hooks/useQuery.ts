import { useNavigation } from 'expo-router';
import { useCallback } from 'react';

import type { Dependencies } from '@/usecases/Dependencies';
import { createDebouncedTask } from '@/utils/createDebouncedTask';

import { useAppRuntime } from './useAppRuntime';
import { type TaskState, useTask } from './useTask';

/** A covered screen waits this long to reload, so that it does not compete with the one in front. */
const COVERED_RELOAD_DELAY_MS = 1000;

export type Query<Data> = TaskState<Data>;

/**
 * Runs the reading use case `loadData` now, and again after each change to the data.
 * `loadData` must be stable: a module-level function, or the result of useCallback.
 */
export function useQuery<Data>(loadData: (dependencies: Dependencies) => Promise<Data>): Query<Data> {
  const { dataStore } = useAppRuntime();
  const navigation = useNavigation();

  const subscribeToChanges = useCallback(
    (reloadData: () => Promise<void>) => {
      const reload = createDebouncedTask(reloadData, COVERED_RELOAD_DELAY_MS);
      const unsubscribeFromFocus = navigation.addListener('focus', reload.flush);
      const unsubscribeFromData = dataStore.subscribe((state, previousState) => {
        if (state.version === previousState.version) return;
        reload.schedule();
        if (navigation.isFocused()) reload.flush();
      });
      return () => {
        unsubscribeFromFocus();
        unsubscribeFromData();
        reload.cancel();
      };
    },
    [dataStore, navigation],
  );

  return useTask(loadData, subscribeToChanges);
}
