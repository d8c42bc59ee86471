import assert from "node:assert/strict";
import { mkdtempSync, readdirSync, readFileSync, rmSync, statSync } from "node:fs";
import os from "node:os";
import path from "node:path";
import { after, before, describe, test } from "node:test";

import { MOBILE_DIRECTORY } from "../paths";
import { runExpo } from "../run-expo";

const API_URL = "https://queueside.example";
const MAX_BUNDLE_BYTES = 8_000_000;

const outputDirectory = mkdtempSync(path.join(os.tmpdir(), "queueside-export-"));

function exportBundle(platform: string, apiUrl: string): void {
  const options = ["--platform", platform, "--source-maps", "external", "--output-dir", outputDirectory];
  runExpo(MOBILE_DIRECTORY, ["export", ...options], apiUrl);
}

function findOutput(platform: string, extension: string): string {
  const bundleDirectory = path.join(outputDirectory, "_expo/static/js", platform);
  const fileName = readdirSync(bundleDirectory).find((name) => name.endsWith(extension));
  assert.ok(fileName, `${bundleDirectory} has no ${extension} file`);
  return path.join(bundleDirectory, fileName);
}

after(() => {
  rmSync(outputDirectory, { recursive: true, force: true });
});

test("the native packages have the versions that the Expo SDK expects", () => {
  assert.doesNotThrow(() => {
    runExpo(MOBILE_DIRECTORY, ["install", "--check"], API_URL);
  });
});

for (const apiUrl of ["", "http://queueside.example"]) {
  test(`a production export fails when EXPO_PUBLIC_API_URL is "${apiUrl}"`, () => {
    assert.throws(() => {
      exportBundle("ios", apiUrl);
    }, /EXPO_PUBLIC_API_URL must be an https:\/\/ URL/);
  });
}

for (const platform of ["ios", "android"]) {
  describe(`the production bundle for ${platform}`, () => {
    before(() => {
      exportBundle(platform, API_URL);
    });

    test("contains the production entry and no file from dev/", () => {
      const sourceMap = JSON.parse(readFileSync(findOutput(platform, ".map"), "utf8")) as {
        sources: string[];
      };

      assert.ok(sourceMap.sources.some((source) => source.endsWith("apps/mobile/index.ts")));
      assert.deepEqual(
        sourceMap.sources.filter((source) => source.includes("apps/mobile/dev/")),
        []
      );
    });

    test("contains the server's URL", () => {
      assert.ok(readFileSync(findOutput(platform, ".hbc")).includes(API_URL));
    });

    test("is at most 8 MB", (context) => {
      const sizeBytes = statSync(findOutput(platform, ".hbc")).size;

      context.diagnostic(`${sizeBytes} bytes`);
      assert.ok(sizeBytes <= MAX_BUNDLE_BYTES);
    });
  });
}
