import { createMMKV } from 'react-native-mmkv';

import { PRODUCT_IDS } from '@/types/entitlement';

import { createFakeFileService } from './createFakeFileService';
import { openTestDatabase } from './openTestDatabase';
import { createFakePurchaseService } from '../../dev/fakePurchaseService';
import { createFakeReminderScheduler } from '../../dev/fakeReminderScheduler';
import { createFakeWatchService } from '../../dev/fakeWatchService';
import { createFakeWidgetService } from '../../dev/fakeWidgetService';

/** A Monday morning, in local time. */
const DEFAULT_TIME = '2027-01-04T09:00';

/** The wall clock stands still until `setTime`. The monotonic clock follows Jest's fake timers. */
function createTestClock(localTime) {
  let now = new Date(localTime).getTime();
  return {
    getNow: () => now,
    getMonotonicMs: () => jest.now(),
    setTime(newLocalTime) {
      now = new Date(newLocalTime).getTime();
    },
  };
}

/** Returns one simulated device. Its real SQLite database outlives each launch of the app. */
export function createTestServices({ time = DEFAULT_TIME, premium = false } = {}) {
  const clock = createTestClock(time);
  const database = { ...openTestDatabase(), closeAsync: async () => {} };

  return {
    database,
    openDatabase: async () => database,
    keyValueStore: createMMKV(),
    clock,
    fileService: createFakeFileService(),
    purchaseService: createFakePurchaseService({
      clock,
      switches: { ownedProductId: premium ? PRODUCT_IDS.yearly : null },
    }),
    reminderScheduler: createFakeReminderScheduler({ clock }),
    speechService: { speak: jest.fn(async () => {}), stop: jest.fn(async () => {}) },
    widgetService: createFakeWidgetService(),
    watchService: createFakeWatchService(),
  };
}
