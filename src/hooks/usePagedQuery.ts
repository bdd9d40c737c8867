import { useCallback, useState } from 'react';

import type { Dependencies } from '@/usecases/Dependencies';

import { type Query, useQuery } from './useQuery';

const PAGE_SIZE = 30;

export interface PagedQuery<Item> {
  query: Query<Item[]>;
  loadNextPage(): void;
}

/**
 * Reads a list through a limit that grows by PAGE_SIZE. All the pages come from one read, so an item that is added or
 * deleted in between is never repeated or skipped. `loadItems` must be stable.
 */
export function usePagedQuery<Item>(
  loadItems: (dependencies: Dependencies, maxCount: number) => Promise<Item[]>,
): PagedQuery<Item> {
  const [maxCount, setMaxCount] = useState(PAGE_SIZE);
  const query = useQuery(useCallback((dependencies) => loadItems(dependencies, maxCount), [loadItems, maxCount]));

  function loadNextPage(): void {
    if (query.data?.length === maxCount) setMaxCount(maxCount + PAGE_SIZE);
  }

  return { query, loadNextPage };
}
