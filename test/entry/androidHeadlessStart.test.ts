import { openDatabaseAsync } from 'expo-sqlite';
import { NativeModules } from 'react-native';

import { systemClock } from '@/services/clock/Clock';
import { createScriptedBillingModule } from '@/services/purchases/__tests__/scriptedBillingModule';
import { EVENT_TYPES, installScriptedNotifeeModule } from '@/services/reminders/__tests__/scriptedNotifee';

jest.mock('expo-sqlite', () => ({ openDatabaseAsync: jest.fn() }));
// App needs Metro's require.context, and a headless start never mounts it.
jest.mock('@/App', () => ({ App: () => null }));
// Jest's preset resolves platform files as iOS.
jest.mock('@/services/widgets/deviceWidgetService', () => require('@/services/widgets/deviceWidgetService.android'));

const WIDGET_TASK = 'RNWidgetBackgroundTask';
const NOTIFICATION_TASK = 'app.notifee.notification-event';

const { headlessTasks } = installScriptedNotifeeModule('android');
const billingModule = createScriptedBillingModule('googlePlay', systemClock).nativeModule;
globalThis.expo.modules.StoreBilling = billingModule;
NativeModules.AndroidWidget = { drawWidgetById: jest.fn() };

require('../../index');

function runHeadlessTask(taskName, data) {
  const getTask = headlessTasks.get(taskName);
  return getTask()(data);
}

test('loading the entry neither opens the database nor queries the store', () => {
  expect(openDatabaseAsync).not.toHaveBeenCalled();
  expect(billingModule.queryPurchases).not.toHaveBeenCalled();
});

test('the widget task draws before the app was ever opened', async () => {
  const widgetInfo = { widgetName: 'Today', widgetId: 1, width: 170, height: 170 };
  await runHeadlessTask(WIDGET_TASK, { widgetAction: 'WIDGET_ADDED', ...widgetInfo });
  expect(NativeModules.AndroidWidget.drawWidgetById).toHaveBeenCalledWith(expect.anything(), 'Today', 1);
});

test('the notification task finds a background handler', async () => {
  const consoleWarn = jest.spyOn(console, 'warn');
  await runHeadlessTask(NOTIFICATION_TASK, { type: EVENT_TYPES.delivered, detail: {} });
  expect(consoleWarn).not.toHaveBeenCalled();
});
