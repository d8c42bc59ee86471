import { existsSync } from "node:fs";
import path from "node:path";

import type { LaunchOptions } from "@playwright/test";

const EXECUTABLE_NAMES = ["chromium", "chromium-browser", "google-chrome"];

function findChromium(): string {
  const directories = (process.env.PATH ?? "").split(path.delimiter);
  const executablePath = EXECUTABLE_NAMES.flatMap((name) =>
    directories.map((directory) => path.join(directory, name))
  ).find(existsSync);
  if (!executablePath) {
    throw new Error(
      `PATH has none of ${EXECUTABLE_NAMES.join(", ")}. Install Chromium or set CHROMIUM_PATH.`
    );
  }
  return executablePath;
}

export function getLaunchOptions(): LaunchOptions {
  return {
    executablePath: process.env.CHROMIUM_PATH ?? findChromium(),
    args: [
      "--disable-background-networking",
      "--disable-component-update",
      "--disable-gpu",
      "--disable-quic",
      "--disable-sync",
      // No host name resolves, so the browser reaches the test servers and nothing else.
      "--host-resolver-rules=MAP * ~NOTFOUND, EXCLUDE 127.0.0.1"
    ]
  };
}
