import { getDocumentAsync } from 'expo-document-picker';
import { File, Paths } from 'expo-file-system';
import { shareAsync } from 'expo-sharing';

import { deviceFileService } from '../deviceFileService';

// expo-file-system brings its own in-memory mock.
jest.mock('expo-document-picker', () => ({ getDocumentAsync: jest.fn() }));
jest.mock('expo-sharing', () => ({ shareAsync: jest.fn() }));

const JSON_FILE = { name: 'backup.json', mimeType: 'application/json', encoding: 'utf8', content: '{}' };

async function shareAndOpenFile(file) {
  await deviceFileService.shareFile(file);
  return new File(shareAsync.mock.lastCall[0]);
}

function createPickerCopy(text) {
  const file = new File(Paths.cache, 'DocumentPicker', 'picked.json');
  getDocumentAsync.mockImplementation(async () => {
    file.create({ intermediates: true });
    file.write(text);
    return { canceled: false, assets: [{ uri: file.uri }] };
  });
  return file;
}

test('shares base64 content as its bytes', async () => {
  const file = await shareAndOpenFile({ name: 'week.png', mimeType: 'image/png', encoding: 'base64', content: 'AQL/' });
  expect([...(await file.bytes())]).toEqual([1, 2, 255]);
});

test('shares a second file of the same name', async () => {
  await shareAndOpenFile(JSON_FILE);
  const file = await shareAndOpenFile({ ...JSON_FILE, content: '[]' });
  expect(await file.text()).toBe('[]');
});

test('reads the size and the text of a picked file', async () => {
  createPickerCopy('"🌿"');
  const pickedFile = await deviceFileService.pickFile();
  expect(pickedFile.sizeBytes).toBe(6);
  expect(await pickedFile.readText()).toBe('"🌿"');
});

test('returns null when the picker is canceled', async () => {
  getDocumentAsync.mockResolvedValue({ canceled: true, assets: null });
  expect(await deviceFileService.pickFile()).toBeNull();
});

test('deletes the copies of shared and picked files', async () => {
  const files = [await shareAndOpenFile(JSON_FILE), createPickerCopy('{}')];
  await deviceFileService.pickFile();
  expect(files.map((file) => file.exists)).toEqual([true, true]);

  await deviceFileService.deleteTemporaryFiles();

  expect(files.map((file) => file.exists)).toEqual([false, false]);
});
