import path from "node:path";

export const ROOT_DIRECTORY = path.resolve(__dirname, "..");
export const MOBILE_DIRECTORY = path.join(ROOT_DIRECTORY, "apps/mobile");
export const DEV_PROJECT_DIRECTORY = path.join(MOBILE_DIRECTORY, "dev");
export const SERVER_DIRECTORY = path.join(ROOT_DIRECTORY, "apps/server");
export const EXPO_CLI_PATH = require.resolve("expo/bin/cli");
