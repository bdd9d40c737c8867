import fs from 'node:fs';
import path from 'node:path';

import { createExampleSnapshot } from '@/engines/snapshot/__tests__/snapshotExamples';
import { DARK_COLORS, LIGHT_COLORS } from '@/theme/colors';

const extensionStorage = { setString: jest.fn(), reloadWidget: jest.fn() };
globalThis.expo.modules.ExtensionStorage = extensionStorage;
const { createDeviceWidgetService } = require('../deviceWidgetService.ios');

function readSharedSwiftFile(fileName) {
  return fs.readFileSync(path.join(__dirname, '../../../../targets/_shared', fileName), 'utf8');
}

it('writes the snapshot where the Swift code reads it, and then reloads the widgets', async () => {
  const swiftSource = readSharedSwiftFile('AppGroupStorage.swift');
  const [, appGroup] = /appGroup = "(.+)"/.exec(swiftSource);
  const [, snapshotKey] = /snapshotKey = "(.+)"/.exec(swiftSource);
  const snapshot = createExampleSnapshot();

  await createDeviceWidgetService().publishSnapshot(snapshot);

  expect(extensionStorage.setString).toHaveBeenCalledWith(snapshotKey, JSON.stringify(snapshot), appGroup);
  expect(extensionStorage.reloadWidget).toHaveBeenCalledTimes(1);
});

it.each([
  ['light', LIGHT_COLORS],
  ['dark', DARK_COLORS],
])('has the theme’s colors in the %s Swift palette', (name, themeColors) => {
  const [paletteSource] = new RegExp(`static let ${name} = Palette\\(.+?\\n  \\)`, 's').exec(
    readSharedSwiftFile('Palette.swift'),
  );
  const entries = [...paletteSource.matchAll(/(\w+): Color\(rgb: 0x(\w+)\)/g)].map(([, key, hex]) => [key, `#${hex}`]);

  expect(entries).toHaveLength(10);
  expect(themeColors).toMatchObject(Object.fromEntries(entries));
});
