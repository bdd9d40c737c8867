import { useEffect, useState } from 'react';

import { type ProductListing, STORE_QUERY_TIMEOUT_MS } from '@/services/purchases/PurchaseService';
import { logFailure } from '@/utils/logFailure';
import { withTimeout } from '@/utils/withTimeout';

import { useDependencies } from './useAppRuntime';
import type { Query } from './useQuery';

/** Asks the store once, and again on `retry`. Unlike `useQuery`, a change to the data does not restart the timeout. */
export function useProductListing(): Query<ProductListing> {
  const { purchaseService } = useDependencies();
  const [query, setQuery] = useState<Query<ProductListing>>({ status: 'loading' });
  const isLoading = query.status === 'loading';

  useEffect(() => {
    if (!isLoading) return;
    withTimeout(purchaseService.getProducts(), STORE_QUERY_TIMEOUT_MS).then(
      (data) => setQuery({ status: 'ready', data }),
      (error) => {
        logFailure('getProducts', error);
        setQuery({ status: 'failed', retry: () => setQuery({ status: 'loading' }) });
      },
    );
  }, [purchaseService, isLoading]);

  return query;
}
