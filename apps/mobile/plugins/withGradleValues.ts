import { AndroidConfig, type ConfigPlugin, withGradleProperties } from "expo/config-plugins";

/** Sets each entry of `values` in the Android project's gradle.properties. */
const withGradleValues: ConfigPlugin<Record<string, string>> = (config, values) =>
  withGradleProperties(config, (modConfig) => {
    for (const [name, value] of Object.entries(values)) {
      AndroidConfig.BuildProperties.updateAndroidBuildProperty(modConfig.modResults, name, value);
    }
    return modConfig;
  });

export default withGradleValues;
