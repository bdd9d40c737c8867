import type { WidgetService } from '@/services/widgets/WidgetService';
import type { Snapshot } from '@/types/snapshot';
import { createStore, type StoreApi } from 'zustand/vanilla';

interface FakeWidgetService extends WidgetService {
  /** What the widgets hold. */
  store: StoreApi<{ snapshot: Snapshot | null }>;
}

export function createFakeWidgetService(): FakeWidgetService {
  const store = createStore<{ snapshot: Snapshot | null }>(() => ({ snapshot: null }));
  return { store, publishSnapshot: async (snapshot) => store.setState({ snapshot }) };
}
