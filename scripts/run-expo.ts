import { execFileSync } from "node:child_process";

import { EXPO_CLI_PATH } from "./paths";

/**
 * Runs the Expo CLI in `projectDirectory`, offline and without `.env` files. Throws with the CLI's
 * output when it fails.
 */
export function runExpo(projectDirectory: string, args: string[], apiUrl: string): void {
  execFileSync(process.execPath, [EXPO_CLI_PATH, ...args], {
    cwd: projectDirectory,
    encoding: "utf8",
    stdio: "pipe",
    env: {
      ...process.env,
      CI: "1",
      EXPO_NO_DOTENV: "1",
      EXPO_NO_TELEMETRY: "1",
      EXPO_OFFLINE: "1",
      EXPO_PUBLIC_API_URL: apiUrl
    }
  });
}
