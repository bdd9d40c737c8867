import fs from 'node:fs';
import path from 'node:path';

import { createExampleSnapshot } from '@/engines/snapshot/__tests__/snapshotExamples';

import { createDeviceWatchService } from '../deviceWatchService';

function readProjectFile(relativePath) {
  return fs.readFileSync(path.join(__dirname, '../../../..', relativePath), 'utf8');
}

/** Installs a mock that has only the module name and the functions that the Swift source declares. */
function installNativeModule() {
  const source = readProjectFile('modules/watch-link/ios/WatchLinkModule.swift');
  const functionNames = [...source.matchAll(/AsyncFunction\("(\w+)"\)/g)].map(([, name]) => name);
  const nativeModule = Object.fromEntries([...functionNames, 'addListener'].map((name) => [name, jest.fn()]));
  globalThis.expo.modules[/Name\("(\w+)"\)/.exec(source)[1]] = nativeModule;
  return { nativeModule, eventName: /inboxChangeEvent = "(\w+)"/.exec(source)[1] };
}

afterEach(() => {
  delete globalThis.expo.modules.WatchLink;
});

it('sends the snapshot and the run as JSON', async () => {
  const { nativeModule } = installNativeModule();
  const watchService = createDeviceWatchService();

  await watchService.publishSnapshot(createExampleSnapshot());
  await watchService.publishPhoneRun({ version: 1, sentAt: 5, run: null });

  expect(nativeModule.publishSnapshot).toHaveBeenCalledWith(JSON.stringify(createExampleSnapshot()));
  expect(nativeModule.publishPhoneRun).toHaveBeenCalledWith('{"version":1,"sentAt":5,"run":null}');
});

it('lists and removes the messages of the native inbox', async () => {
  const { nativeModule } = installNativeModule();
  nativeModule.listInboxMessages.mockResolvedValue([{ id: 'message-1', json: '{}' }]);
  const watchService = createDeviceWatchService();

  const [message] = await watchService.listInboxMessages();
  await watchService.removeInboxMessage(message.id);

  expect(nativeModule.removeInboxMessage).toHaveBeenCalledWith('message-1');
});

it('listens to the event that the Swift module sends', () => {
  const { nativeModule, eventName } = installNativeModule();
  const listener = jest.fn();

  createDeviceWatchService().subscribeToInbox(listener);

  expect(nativeModule.addListener).toHaveBeenCalledWith(eventName, listener);
});

it('has an empty inbox on a platform without the module', async () => {
  const watchService = createDeviceWatchService();

  await watchService.publishSnapshot(createExampleSnapshot());
  const unsubscribe = watchService.subscribeToInbox(jest.fn());
  unsubscribe();

  expect(await watchService.listInboxMessages()).toEqual([]);
});

it('uses the same dictionary keys at both ends of the link', () => {
  const readKeys = (relativePath) => /private enum Key \{.+?\}/s.exec(readProjectFile(relativePath))[0];

  expect(readKeys('targets/watch/PhoneConnection.swift')).toBe(
    readKeys('modules/watch-link/ios/WatchConnection.swift'),
  );
});
