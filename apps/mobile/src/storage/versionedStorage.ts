import AsyncStorage from "@react-native-async-storage/async-storage";
import { z } from "zod";

import { showToast } from "@/components/common/showToast";

export interface TextStorage {
  getItem: (key: string) => Promise<string | null>;
  setItem: (key: string, text: string) => Promise<void>;
  removeItem: (key: string) => Promise<void>;
}

/** A value is stored as the JSON text of `{version, data}`. */
export interface StoredFormat<Value> {
  version: number;
  schema: z.ZodType<Value>;
}

/** No method rejects: each shows its failure to the user, and `write` and `remove` then return false. */
export interface VersionedStorage {
  /** Returns undefined when `key` is absent or unreadable. */
  read: <Value>(key: string, format: StoredFormat<Value>) => Promise<Value | undefined>;
  write: <Value>(key: string, format: StoredFormat<Value>, value: Value) => Promise<boolean>;
  remove: (key: string) => Promise<boolean>;
}

const envelopeSchema = z.object({ version: z.number(), data: z.unknown() });

function parseStoredText<Value>(text: string, format: StoredFormat<Value>): Value {
  const { version, data } = envelopeSchema.parse(JSON.parse(text));
  if (version !== format.version) {
    throw new Error(`Stored format version is ${version}; expected ${format.version}`);
  }
  return format.schema.parse(data);
}

export function createVersionedStorage(textStorage: TextStorage): VersionedStorage {
  const unreadableKeys = new Set<string>();

  async function backUpUnreadableText(key: string): Promise<void> {
    const text = await textStorage.getItem(key);
    if (text !== null) await textStorage.setItem(`unreadable.${Date.now()}.${key}`, text);
    unreadableKeys.delete(key);
  }

  async function modifyKey(key: string, modify: () => Promise<void>): Promise<boolean> {
    try {
      if (unreadableKeys.has(key)) await backUpUnreadableText(key);
      await modify();
      return true;
    } catch {
      showToast("error", "Couldn't save to this device", "Free up some storage, then try again.");
      return false;
    }
  }

  return {
    async read(key, format) {
      try {
        const text = await textStorage.getItem(key);
        return text === null ? undefined : parseStoredText(text, format);
      } catch {
        unreadableKeys.add(key);
        showToast("error", "Some saved data couldn't be opened", "It has been kept on this device.");
        return undefined;
      }
    },
    write: (key, format, data) =>
      modifyKey(key, () => textStorage.setItem(key, JSON.stringify({ version: format.version, data }))),
    remove: (key) => modifyKey(key, () => textStorage.removeItem(key))
  };
}

export const deviceStorage = createVersionedStorage(AsyncStorage);

export async function listStoredKeys(prefix: string): Promise<string[]> {
  const keys = await AsyncStorage.getAllKeys();
  return keys.filter((key) => key.startsWith(prefix));
}
