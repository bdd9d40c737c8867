import type { Snapshot } from '@/types/snapshot';

export interface WidgetService {
  /** Replaces what the home screen and lock screen widgets hold, and redraws them. */
  publishSnapshot(snapshot: Snapshot): Promise<void>;
}
