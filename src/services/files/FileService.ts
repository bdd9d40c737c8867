export interface SharedFile {
  name: string;
  mimeType: 'application/json' | 'image/png';
  content: string;
  encoding: 'utf8' | 'base64';
}

export interface PickedFile {
  sizeBytes: number;
  readText(): Promise<string>;
}

export interface FileService {
  /** Opens the system share sheet. Resolves when it closes; the platforms do not report whether `file` was sent. */
  shareFile(file: SharedFile): Promise<void>;
  /** Opens the system file picker. Resolves with null when the user cancels. */
  pickFile(): Promise<PickedFile | null>;
  /** Deletes the app's copies of shared and picked files. */
  deleteTemporaryFiles(): Promise<void>;
}
