// Runs the server's dev entry and Metro until either exits. Arguments go to `expo start`.
import { spawn } from "node:child_process";

import { DEV_PROJECT_DIRECTORY, EXPO_CLI_PATH, SERVER_DIRECTORY } from "./paths";

const childProcesses = [
  spawn("poetry", ["run", "python", "-m", "dev"], {
    cwd: SERVER_DIRECTORY,
    stdio: ["ignore", "inherit", "inherit"]
  }),
  // Metro has the terminal's input, for its keyboard commands.
  spawn(process.execPath, [EXPO_CLI_PATH, "start", "--dev-client", ...process.argv.slice(2)], {
    cwd: DEV_PROJECT_DIRECTORY,
    stdio: "inherit"
  })
];

// Ctrl-C has already sent SIGINT to both, and a second SIGINT would abort the server's shutdown.
function terminateChildProcesses(): void {
  for (const childProcess of childProcesses) childProcess.kill("SIGTERM");
}

process.on("SIGINT", terminateChildProcesses);
process.on("SIGTERM", terminateChildProcesses);

for (const childProcess of childProcesses) {
  childProcess.on("error", (error) => {
    console.error(`Could not start ${childProcess.spawnfile}: ${error.message}`);
  });
  childProcess.on("close", (exitCode) => {
    if (exitCode) process.exitCode = 1;
    terminateChildProcesses();
  });
}
