import { registerRootComponent } from 'expo';
import { createMMKV } from 'react-native-mmkv';

import { App } from '@/App';
import { openDatabase } from '@/db/openDatabase';
import { systemClock } from '@/services/clock/Clock';
import { deviceFileService } from '@/services/files/deviceFileService';
import { createStorePurchaseService } from '@/services/purchases/storePurchaseService';
import { createNotifeeReminderScheduler } from '@/services/reminders/notifeeReminderScheduler';
import type { Services } from '@/services/Services';
import { deviceSpeechService } from '@/services/speech/deviceSpeechService';
import { createDeviceWatchService } from '@/services/watch/deviceWatchService';
import { createDeviceWidgetService } from '@/services/widgets/deviceWidgetService';

const keyValueStore = createMMKV();

const services: Services = {
  openDatabase,
  keyValueStore,
  clock: systemClock,
  fileService: deviceFileService,
  purchaseService: createStorePurchaseService(systemClock),
  reminderScheduler: createNotifeeReminderScheduler(keyValueStore),
  speechService: deviceSpeechService,
  widgetService: createDeviceWidgetService(keyValueStore),
  watchService: createDeviceWatchService(),
};

registerRootComponent(() => <App services={services} />);
