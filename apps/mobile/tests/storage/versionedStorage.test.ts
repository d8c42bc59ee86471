import { z } from "zod";

import { createVersionedStorage } from "@/storage/versionedStorage";

import { createFakeFiles } from "../support/fakeDevice";

const FORMAT = { version: 1, schema: z.object({ count: z.int() }) };
const UNREADABLE_TEXTS = [
  ["truncated JSON", '{"version":1,"da'],
  ["data that fails the schema", '{"version":1,"data":{"count":"many"}}'],
  ["a newer version", '{"version":2,"data":{"count":1}}']
];

function createStorage(storedText?) {
  const { contents, documents } = createFakeFiles();
  if (storedText) contents.set("key", storedText);
  return { contents, documents, storage: createVersionedStorage(documents) };
}

test("a written value reads back", async () => {
  const { storage } = createStorage();

  await storage.write("key", FORMAT, { count: 3 });

  expect(await storage.read("key", FORMAT)).toEqual({ count: 3 });
});

test.each(UNREADABLE_TEXTS)("reading %s returns undefined and changes nothing", async (_, text) => {
  const { storage, contents } = createStorage(text);

  expect(await storage.read("key", FORMAT)).toBeUndefined();
  expect([...contents]).toEqual([["key", text]]);
});

test.each(UNREADABLE_TEXTS)("writing over %s keeps a copy", async (_, text) => {
  const { storage, contents } = createStorage(text);
  await storage.read("key", FORMAT);

  await storage.write("key", FORMAT, { count: 3 });

  expect(contents.get(`unreadable.${Date.now()}.key`)).toBe(text);
});

test("an unreadable value is not replaced when its copy cannot be made", async () => {
  const { storage, contents, documents } = createStorage("damaged");
  await storage.read("key", FORMAT);
  jest.spyOn(documents, "setItem").mockRejectedValueOnce(new Error("Disk full"));

  expect(await storage.write("key", FORMAT, { count: 3 })).toBe(false);
  expect(contents.get("key")).toBe("damaged");
});
