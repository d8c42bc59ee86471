import { Base64 } from "js-base64";

import type { FileService, PickedFile, SharedFile } from "@/services/files/fileService";

function getStorageKey(key: string): string {
  return `file.${key}`;
}

function pickFile(mimeTypes: string[]): Promise<PickedFile | null> {
  return new Promise((resolve) => {
    const input = Object.assign(document.createElement("input"), { type: "file", accept: mimeTypes.join() });
    input.oncancel = () => resolve(null);
    input.onchange = () => {
      const file = input.files?.[0];
      resolve(file ? { name: file.name, sizeBytes: file.size, readBytes: () => file.bytes() } : null);
    };
    input.click();
  });
}

function downloadFile({ name, mimeType, content }: SharedFile): Promise<void> {
  const blob = new Blob([typeof content === "string" ? content : content.slice()], { type: mimeType });
  Object.assign(document.createElement("a"), { href: URL.createObjectURL(blob), download: name }).click();
  return Promise.resolve();
}

function writeText(key: string, text: string): Promise<void> {
  return Promise.try(() => localStorage.setItem(getStorageKey(key), text));
}

/** Documents are kept in localStorage, the picker is a file input, and sharing is a download. */
export const browserFileService: FileService = {
  documents: {
    getItem: (key) => Promise.resolve(localStorage.getItem(getStorageKey(key))),
    setItem: writeText,
    removeItem: (key) => Promise.try(() => localStorage.removeItem(getStorageKey(key)))
  },
  writeBytes: (key, bytes) => writeText(key, `data:image/*;base64,${Base64.fromUint8Array(bytes)}`),
  getUri: (key) => localStorage.getItem(getStorageKey(key)) ?? "",
  pickFile,
  shareFile: downloadFile
};
