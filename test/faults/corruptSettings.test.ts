import { readSettings } from '@/storage/settingsStorage';
import { startAppRuntime } from '@/stores/appRuntime';
import { loadNewestHistoryEntries } from '@/usecases/progress/loadHistory';
import { publishSnapshot } from '@/usecases/snapshot/publishSnapshot';
import { importWatchCompletions } from '@/usecases/watch/importWatchCompletions';

import { loadAllScreens } from '../support/loadAllScreens';
import { createPopulatedDevice, markDoneOnWatch } from '../support/populateDevice';
import { silenceHandledFailures } from '../support/silenceHandledFailures';

silenceHandledFailures();

function overwriteFields(keyValueStore, key, fields) {
  keyValueStore.set(key, JSON.stringify({ ...JSON.parse(keyValueStore.getString(key)), ...fields }));
}

test.each([
  [{ appearance: 'sepia' }, { appearance: 'system' }],
  [{ appearance: undefined }, { appearance: 'system' }],
  [{ units: 7 }, { units: expect.stringMatching(/^(kg|lb)$/) }],
  [{ soundDefaults: null }, { soundDefaults: { music: true, cues: true, haptics: true } }],
  [{ soundDefaults: { music: false, haptics: 'no' } }, { soundDefaults: { music: false, cues: true, haptics: true } }],
])('the corrupt setting %j gets its default, and the others stay', async (corruptFields, expectedFields) => {
  const { keyValueStore } = await createPopulatedDevice();
  const settings = readSettings(keyValueStore);
  overwriteFields(keyValueStore, 'settings', corruptFields);
  expect(readSettings(keyValueStore)).toEqual({ ...settings, ...expectedFields });
});

test.each(['', '{"units":', 'null', '[]'])(
  'with %j at every MMKV key, the app starts with its history',
  async (text) => {
    const services = await createPopulatedDevice();
    const expectedHistory = (await loadAllScreens(services)).history;
    for (const key of services.keyValueStore.getAllKeys()) services.keyValueStore.set(key, text);

    const { dependencies, stop } = await startAppRuntime(services);
    await publishSnapshot(dependencies);
    const { history } = await loadAllScreens(dependencies);
    await stop();

    expect(history).toEqual(expectedHistory);
  },
);

test('a corrupt list of acknowledgements loses no watch session', async () => {
  const dependencies = await createPopulatedDevice();
  await markDoneOnWatch(dependencies);
  overwriteFields(dependencies.keyValueStore, 'watchLink', { acknowledgedCompletionIds: 7 });
  await importWatchCompletions(dependencies);
  expect(await loadNewestHistoryEntries(dependencies, 1)).toMatchObject([{ date: '2027-01-04', guided: false }]);
});
