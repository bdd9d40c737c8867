import { useEffect, useState } from 'react';
import { useStore } from 'zustand';

import type { Dependencies } from '@/usecases/Dependencies';
import { logFailure } from '@/utils/logFailure';

import { useAppRuntime } from './useAppRuntime';

export type Query<Data> =
  | { status: 'loading'; data?: undefined }
  | { status: 'failed'; data?: undefined; retry(): void }
  | { status: 'ready'; data: Data };

/**
 * Runs the reading use case `loadData` now, and again after each change to the data. The last result stays while the next
 * one loads. `loadData` must be stable: a module-level function, or the result of useCallback.
 */
export function useQuery<Data>(loadData: (dependencies: Dependencies) => Promise<Data>): Query<Data> {
  const { dependencies, dataStore } = useAppRuntime();
  const dataVersion = useStore(dataStore, (state) => state.version);
  const [query, setQuery] = useState<Query<Data>>({ status: 'loading' });

  useEffect(() => {
    let isCurrent = true;
    loadData(dependencies).then(
      (data) => {
        if (isCurrent) setQuery({ status: 'ready', data });
      },
      (error) => {
        if (!isCurrent) return;
        logFailure(`Query ${loadData.name}`, error);
        setQuery({ status: 'failed', retry: dependencies.refreshDerivedData });
      },
    );
    return () => {
      isCurrent = false;
    };
  }, [loadData, dependencies, dataVersion]);

  return query;
}
