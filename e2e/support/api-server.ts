import { execFileSync, spawn } from "node:child_process";
import { randomBytes } from "node:crypto";
import { once } from "node:events";
import { mkdirSync, openSync, readFileSync } from "node:fs";
import path from "node:path";
import { setTimeout as sleep } from "node:timers/promises";

import { ROOT_DIRECTORY, SERVER_DIRECTORY } from "../../scripts/paths";
import { NEXUS_API_KEY, NEXUS_WEBHOOK_TOKEN } from "./nexus/stand-in";

const LOG_PATH = path.join(ROOT_DIRECTORY, "test-results/server.log");
const START_TIMEOUT_MS = 120_000;

export interface ApiServer {
  waitUntilReady: () => Promise<void>;
  /** Ends the process and drops its database. */
  stop: () => Promise<void>;
}

function createDatabaseUrl(): string {
  const url = new URL(process.env.DATABASE_URL ?? "postgresql://localhost");
  url.pathname = `/queueside_e2e_${randomBytes(6).toString("hex")}`;
  return url.href;
}

async function isReady(apiUrl: string): Promise<boolean> {
  const response = await fetch(`${apiUrl}/health/ready`).catch(() => null);
  return response?.ok ?? false;
}

/** Starts the server's dev entry at `apiUrl`, on a new database, with the stand-in as its source. */
export function startApiServer(apiUrl: string, nexusUrl: string): ApiServer {
  const { hostname, port } = new URL(apiUrl);
  const env = {
    ...process.env,
    HOST: hostname,
    PORT: port,
    DATABASE_URL: createDatabaseUrl(),
    NEXUS_BASE_URL: nexusUrl,
    NEXUS_API_KEY,
    NEXUS_WEBHOOK_TOKEN
  };
  mkdirSync(path.dirname(LOG_PATH), { recursive: true });
  const logFile = openSync(LOG_PATH, "w");
  const serverProcess = spawn("poetry", ["run", "python", "-m", "dev"], {
    cwd: SERVER_DIRECTORY,
    env,
    stdio: ["ignore", logFile, logFile]
  });
  const exited = once(serverProcess, "exit");

  return {
    async waitUntilReady() {
      const deadline = Date.now() + START_TIMEOUT_MS;
      while (!(await isReady(apiUrl))) {
        if (serverProcess.exitCode !== null || Date.now() > deadline) {
          throw new Error(`The server did not start at ${apiUrl}:\n${readFileSync(LOG_PATH, "utf8")}`);
        }
        await sleep(200);
      }
    },
    async stop() {
      serverProcess.kill();
      await exited;
      execFileSync("poetry", ["run", "python", "-m", "dev.drop_database"], { cwd: SERVER_DIRECTORY, env });
    }
  };
}
