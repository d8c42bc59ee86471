import type { TextStorage } from "@/storage/versionedStorage";

export interface PickedFile {
  name: string;
  sizeBytes: number;
  readBytes: () => Promise<Uint8Array>;
}

export interface SharedFile {
  name: string;
  mimeType: string;
  content: string | Uint8Array;
}

export interface FileService {
  /** Text files in the app's document directory, one per key. */
  documents: TextStorage;
  /** Stores a binary file in the document directory. `documents.removeItem(key)` deletes it. */
  writeBytes: (key: string, bytes: Uint8Array) => Promise<void>;
  /** Store the key, never this URI: iOS moves the document directory when the app is updated. */
  getUri: (key: string) => string;
  /** Opens the system's document picker. Resolves to null when the user cancels. */
  pickFile: (mimeTypes: string[]) => Promise<PickedFile | null>;
  /** Opens the system's share sheet. */
  shareFile: (file: SharedFile) => Promise<void>;
}
