import { type ConfigPlugin, withInfoPlist } from "expo/config-plugins";

/**
 * Removes the iOS background mode that expo-task-manager always declares. The app's only task runs on
 * Android, and App Review rejects an unused background mode.
 */
const withoutBackgroundFetch: ConfigPlugin = (config) =>
  withInfoPlist(config, (modConfig) => {
    delete modConfig.modResults.UIBackgroundModes;
    return modConfig;
  });

export default withoutBackgroundFetch;
