// Fails when apps/server/openapi.json differs from the document that the server's routes produce.
import { execFileSync } from "node:child_process";
import { mkdtempSync, readFileSync, rmSync } from "node:fs";
import os from "node:os";
import path from "node:path";

import { SERVER_DIRECTORY } from "./paths";

function generateDocument(): string {
  const outputDirectory = mkdtempSync(path.join(os.tmpdir(), "queueside-openapi-"));
  const outputPath = path.join(outputDirectory, "openapi.json");
  try {
    execFileSync("poetry", ["run", "python", "-m", "dev.write_openapi", outputPath], {
      cwd: SERVER_DIRECTORY,
      stdio: "inherit"
    });
    return readFileSync(outputPath, "utf8");
  } finally {
    rmSync(outputDirectory, { recursive: true });
  }
}

if (generateDocument() !== readFileSync(path.join(SERVER_DIRECTORY, "openapi.json"), "utf8")) {
  console.error("apps/server/openapi.json is out of date. Run `npm run generate:api`.");
  process.exitCode = 1;
}
