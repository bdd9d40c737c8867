import { createRecordId } from '@/services/randomValues';
import type { InboxMessage, WatchService } from '@/services/watch/WatchService';
import type { Snapshot } from '@/types/snapshot';
import type { PhoneRunMessage, WatchCompletion } from '@/types/watch';
import { toLocalDate } from '@/utils/localDate';
import { createStore, type StoreApi } from 'zustand/vanilla';

interface FakeWatchState {
  snapshot: Snapshot | null;
  phoneRunMessage: PhoneRunMessage | null;
}

export interface FakeWatchService extends WatchService {
  /** What the watch holds. */
  store: StoreApi<FakeWatchState>;
  /** Adds `message` to the inbox as the native module does, and notifies the app. */
  deliverMessage(message: InboxMessage): void;
  deliverCompletion(completion: WatchCompletion): void;
}

export function createFakeWatchService(): FakeWatchService {
  const store = createStore<FakeWatchState>(() => ({ snapshot: null, phoneRunMessage: null }));
  const inbox = new Map<string, InboxMessage>();
  const inboxListeners = new Set<() => void>();

  function deliverMessage(message: InboxMessage): void {
    inbox.set(message.id, message);
    for (const listener of inboxListeners) listener();
  }

  return {
    store,
    deliverMessage,
    deliverCompletion: (completion) => deliverMessage({ id: completion.id, json: JSON.stringify(completion) }),
    publishSnapshot: async (snapshot) => store.setState({ snapshot }),
    publishPhoneRun: async (phoneRunMessage) => store.setState({ phoneRunMessage }),
    listInboxMessages: async () => [...inbox.values()],
    async removeInboxMessage(id) {
      inbox.delete(id);
    },
    subscribeToInbox(listener) {
      inboxListeners.add(listener);
      return () => inboxListeners.delete(listener);
    },
  };
}

/** Returns what the watch sends for Mark done at `completedAt`, or null if `snapshot` has no plan for that date. */
export function createWatchCompletion(snapshot: Snapshot, completedAt: number): WatchCompletion | null {
  const date = toLocalDate(completedAt);
  const plan = snapshot.days.find((day) => day.date === date)?.plan;
  if (!plan) return null;
  return {
    version: snapshot.version,
    id: createRecordId(),
    datasetId: snapshot.datasetId,
    planId: plan.id,
    title: plan.title,
    date,
    startedAt: completedAt,
    completedAt,
    steps: plan.steps.map(({ movementId, side, phase, sec }) => ({ movementId, side, phase, sec, playedSec: sec })),
  };
}
