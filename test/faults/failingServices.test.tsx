import { screen } from 'expo-router/testing-library';

import { failService } from './faultInjection';
import { createPopulatedDevice } from '../support/populateDevice';
import { pressControl, renderApp, setAppState, waitForBackgroundSyncs } from '../support/renderApp';
import { silenceHandledFailures } from '../support/silenceHandledFailures';

const SERVICE_NAMES = ['widgetService', 'watchService', 'reminderScheduler'];

silenceHandledFailures();

function listUpdatedServices({ widgetService, watchService, reminderScheduler }) {
  const contents = {
    widgetService: widgetService.store.getState().snapshot,
    watchService: watchService.store.getState().snapshot,
    reminderScheduler: reminderScheduler.listPendingNotifications()[0],
  };
  return SERVICE_NAMES.filter((serviceName) => contents[serviceName]);
}

test.each(SERVICE_NAMES)('a failing %s holds back no other, and catches up in the foreground', async (serviceName) => {
  const services = await createPopulatedDevice();
  const repairService = failService(services, serviceName);
  await renderApp(services);
  await waitForBackgroundSyncs();
  expect(listUpdatedServices(services)).toEqual(SERVICE_NAMES.filter((name) => name !== serviceName));

  repairService();
  await setAppState('active');
  await waitForBackgroundSyncs();
  expect(listUpdatedServices(services)).toEqual(SERVICE_NAMES);
});

test('a session reaches its Summary when every widget, watch and notification call fails', async () => {
  const services = await createPopulatedDevice();
  for (const serviceName of SERVICE_NAMES) failService(services, serviceName);
  await renderApp(services);
  for (const label of ['Resume', 'Skip', 'Skip']) await pressControl(label);
  await waitForBackgroundSyncs();
  expect(screen.getByRole('heading', { name: 'Nicely done' })).toBeOnTheScreen();
});

test('Reminders offers a retry while the notification service fails', async () => {
  const services = await createPopulatedDevice();
  const repairService = failService(services, 'reminderScheduler');
  await renderApp(services, '/settings/reminders');
  repairService();
  await pressControl('Try again');
  expect(screen.getByRole('switch', { name: /Movement reminder/ })).toBeChecked();
});
