import { AndroidConfig, type ConfigPlugin, withAndroidManifest } from "expo/config-plugins";

const { addMetaDataItemToMainApplication, ensureToolsAvailable, getMainApplicationOrThrow } =
  AndroidConfig.Manifest;

// ML Kit, expo-camera's QR decoder on Android, finds its upload backend through this service's
// metadata. Without the service, the transport library discards every usage event.
const BACKEND_SERVICE_NAME = "com.google.android.datatransport.runtime.backends.TransportBackendDiscovery";

/** Removes ML Kit's usage uploads, and keeps Firebase idle until the app requests a push token. */
const withoutGoogleTelemetry: ConfigPlugin = (config) =>
  withAndroidManifest(config, (modConfig) => {
    const application = getMainApplicationOrThrow(ensureToolsAvailable(modConfig.modResults));
    const removalAttributes = { "android:name": BACKEND_SERVICE_NAME, "tools:node": "remove" };
    const otherServices = (application.service ?? []).filter(
      (service) => service.$["android:name"] !== BACKEND_SERVICE_NAME
    );
    application.service = [...otherServices, { $: removalAttributes }];

    addMetaDataItemToMainApplication(application, "firebase_messaging_auto_init_enabled", "false");
    addMetaDataItemToMainApplication(application, "firebase_analytics_collection_enabled", "false");
    return modConfig;
  });

export default withoutGoogleTelemetry;
