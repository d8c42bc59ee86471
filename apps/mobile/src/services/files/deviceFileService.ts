import { getDocumentAsync } from "expo-document-picker";
import { File, Paths } from "expo-file-system";
import { shareAsync } from "expo-sharing";

import type { FileService } from "./fileService";

/** An offseason event's key is free text, so every character that a path could misread is escaped. */
function getDocument(key: string): File {
  const fileName = key.replace(/[^a-z0-9.-]/gi, (character) => `_${character.charCodeAt(0)}_`);
  return new File(Paths.document, fileName);
}

export const deviceFileService: FileService = {
  documents: {
    async getItem(key) {
      const file = getDocument(key);
      return file.exists ? await file.text() : null;
    },
    setItem: (key, text) => getDocument(key).write(text),
    removeItem(key) {
      const file = getDocument(key);
      if (file.exists) file.delete();
      return Promise.resolve();
    }
  },
  writeBytes: (key, bytes) => getDocument(key).write(bytes),
  getUri: (key) => getDocument(key).uri,
  async pickFile(mimeTypes) {
    const asset = (await getDocumentAsync({ type: mimeTypes, copyToCacheDirectory: true })).assets?.[0];
    if (!asset) return null;
    const file = new File(asset.uri);
    return { name: asset.name, sizeBytes: file.size, readBytes: () => file.bytes() };
  },
  async shareFile({ name, mimeType, content }) {
    const file = new File(Paths.cache, name);
    await file.write(content);
    await shareAsync(file.uri, { mimeType });
  }
};
