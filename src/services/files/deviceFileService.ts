import { getDocumentAsync } from 'expo-document-picker';
import { Directory, File, Paths } from 'expo-file-system';
import { shareAsync } from 'expo-sharing';

import type { FileService, SharedFile } from './FileService';

const EXPORT_DIRECTORY_NAME = 'exports';
/** The cache subdirectory into which expo-document-picker copies a picked file, on both platforms. */
const PICKER_DIRECTORY_NAME = 'DocumentPicker';

const UNIFORM_TYPE_IDENTIFIERS: Record<SharedFile['mimeType'], string> = {
  'application/json': 'public.json',
  'image/png': 'public.png',
};

export const deviceFileService: FileService = {
  async shareFile({ name, mimeType, content, encoding }) {
    // An Android app can read a shared file after the sheet has closed, so a file stays until the next export.
    deleteCacheDirectory(EXPORT_DIRECTORY_NAME);
    const file = new File(Paths.cache, EXPORT_DIRECTORY_NAME, name);
    file.create({ intermediates: true });
    file.write(content, { encoding });
    await shareAsync(file.uri, { mimeType, UTI: UNIFORM_TYPE_IDENTIFIERS[mimeType] });
  },

  async pickFile() {
    deleteCacheDirectory(PICKER_DIRECTORY_NAME);
    // Mail and storage apps label JSON files with various MIME types, so a type filter would hide valid backups.
    const result = await getDocumentAsync({ type: '*/*', copyToCacheDirectory: true });
    if (result.canceled) return null;
    const file = new File(result.assets[0].uri);
    return { sizeBytes: file.size, readText: () => file.text() };
  },

  async deleteTemporaryFiles() {
    deleteCacheDirectory(EXPORT_DIRECTORY_NAME);
    deleteCacheDirectory(PICKER_DIRECTORY_NAME);
  },
};

function deleteCacheDirectory(name: string): void {
  const directory = new Directory(Paths.cache, name);
  if (directory.exists) directory.delete();
}
