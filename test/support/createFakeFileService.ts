import type { FileService, PickedFile, SharedFile } from '@/services/files/FileService';

interface FakeFileService extends FileService {
  /** The files that were shared since the last call of deleteTemporaryFiles, oldest first. */
  sharedFiles: SharedFile[];
  /** Sets what the picker returns: a file with this text, this file, or null for a cancellation. */
  setPickedFile(file: string | PickedFile | null): void;
}

export function createFakeFileService(): FakeFileService {
  const sharedFiles: SharedFile[] = [];
  let pickedFile: PickedFile | null = null;

  return {
    sharedFiles,
    setPickedFile(file) {
      pickedFile = typeof file === 'string' ? { sizeBytes: Buffer.byteLength(file), readText: async () => file } : file;
    },
    async shareFile(file) {
      sharedFiles.push(file);
    },
    pickFile: async () => pickedFile,
    async deleteTemporaryFiles() {
      sharedFiles.length = 0;
    },
  };
}
