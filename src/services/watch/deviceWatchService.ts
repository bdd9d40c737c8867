import { requireOptionalNativeModule } from 'expo';

import type { InboxMessage, WatchService } from './WatchService';

/** Implemented by modules/watch-link/ios/WatchLinkModule.swift. */
interface WatchLinkModule {
  publishSnapshot(json: string): Promise<void>;
  publishPhoneRun(json: string): Promise<void>;
  listInboxMessages(): Promise<InboxMessage[]>;
  removeInboxMessage(id: string): Promise<void>;
  addListener(eventName: 'onInboxChange', listener: () => void): { remove(): void };
}

/** The native module exists only on iOS. On Android, the service publishes nothing and its inbox is empty. */
export function createDeviceWatchService(): WatchService {
  const watchLink = requireOptionalNativeModule<WatchLinkModule>('WatchLink');

  return {
    publishSnapshot: async (snapshot) => watchLink?.publishSnapshot(JSON.stringify(snapshot)),
    publishPhoneRun: async (message) => watchLink?.publishPhoneRun(JSON.stringify(message)),
    listInboxMessages: async () => watchLink?.listInboxMessages() ?? [],
    removeInboxMessage: async (id) => watchLink?.removeInboxMessage(id),
    subscribeToInbox(listener) {
      const subscription = watchLink?.addListener('onInboxChange', listener);
      return () => subscription?.remove();
    },
  };
}
