import { openDatabase } from '@/db/openDatabase';
import { deviceFileService } from '@/services/files/deviceFileService';
import type { Services } from '@/services/Services';
import { Platform } from 'react-native';
import { createMMKV } from 'react-native-mmkv';

import { createAdjustableClock } from './adjustableClock';
import { createBrowserFileService } from './browserFileService';
import { createFakePurchaseService } from './fakePurchaseService';
import { createFakeReminderScheduler } from './fakeReminderScheduler';
import { createFakeWatchService } from './fakeWatchService';
import { createFakeWidgetService } from './fakeWidgetService';
import { previewSpeechService } from './previewSpeechService';

export function createDevServices() {
  // The stand-ins keep their state apart from the app's, which Delete all data clears.
  const keyValueStore = createMMKV({ id: 'dev' });
  const clock = createAdjustableClock(keyValueStore);

  return {
    openDatabase,
    keyValueStore: createMMKV(),
    clock,
    fileService: Platform.OS === 'web' ? createBrowserFileService() : deviceFileService,
    purchaseService: createFakePurchaseService({ clock, keyValueStore }),
    reminderScheduler: createFakeReminderScheduler({ clock, keyValueStore }),
    speechService: previewSpeechService,
    widgetService: createFakeWidgetService(),
    watchService: createFakeWatchService(),
  } satisfies Services;
}

export type DevServices = ReturnType<typeof createDevServices>;
