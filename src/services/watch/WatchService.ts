import type { Unsubscribe } from '@/types/common';
import type { Snapshot } from '@/types/snapshot';
import type { PhoneRunMessage } from '@/types/watch';

/** A message from the watch, as it was received. */
export interface InboxMessage {
  id: string;
  /** Not validated. A well-formed message holds a `WatchCompletion`. */
  json: string;
}

export interface WatchService {
  /** Replaces the watch's snapshot, now or when the watch is next in reach. */
  publishSnapshot(snapshot: Snapshot): Promise<void>;
  publishPhoneRun(message: PhoneRunMessage): Promise<void>;
  /** A message stays in the inbox, across launches too, until it is removed. */
  listInboxMessages(): Promise<InboxMessage[]>;
  removeInboxMessage(id: string): Promise<void>;
  /** Calls `listener` after a message has been added to the inbox. */
  subscribeToInbox(listener: () => void): Unsubscribe;
}
