import type { Database } from '@/db/Database';
import type { KeyValueStore } from '@/storage/KeyValueStore';

import type { Clock } from './clock/Clock';
import type { FileService } from './files/FileService';
import type { PurchaseService } from './purchases/PurchaseService';
import type { ReminderScheduler } from './reminders/ReminderScheduler';
import type { SpeechService } from './speech/SpeechService';
import type { WatchService } from './watch/WatchService';
import type { WidgetService } from './widgets/WidgetService';

/** What an entry point hands to the app. */
export interface Services {
  openDatabase(): Promise<Database>;
  keyValueStore: KeyValueStore;
  clock: Clock;
  fileService: FileService;
  purchaseService: PurchaseService;
  reminderScheduler: ReminderScheduler;
  speechService: SpeechService;
  widgetService: WidgetService;
  watchService: WatchService;
}
