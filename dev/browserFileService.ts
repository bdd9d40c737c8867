import type { FileService } from '@/services/files/FileService';
import { getDocumentAsync } from 'expo-document-picker';

/** A browser has no share sheet or file system, so a shared file is downloaded and a picked one is read in memory. */
export function createBrowserFileService(): FileService {
  const objectUrls: string[] = [];

  return {
    async shareFile({ name, mimeType, content, encoding }) {
      const data = encoding === 'base64' ? Uint8Array.from(atob(content), (byte) => byte.charCodeAt(0)) : content;
      const link = document.createElement('a');
      link.href = URL.createObjectURL(new Blob([data], { type: mimeType }));
      link.download = name;
      objectUrls.push(link.href);
      link.click();
    },

    async pickFile() {
      const result = await getDocumentAsync({ base64: false });
      const file = result.assets?.[0].file;
      return file ? { sizeBytes: file.size, readText: () => file.text() } : null;
    },

    async deleteTemporaryFiles() {
      objectUrls.splice(0).forEach((url) => URL.revokeObjectURL(url));
    },
  };
}
