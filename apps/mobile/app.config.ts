import type { ExpoConfig } from "expo/config";

const BACKGROUND_COLOR = "#0f172a";
const ACCENT_COLOR = "#adff2f";

const BLOCKED_PERMISSIONS = [
  "android.permission.READ_EXTERNAL_STORAGE",
  "android.permission.RECORD_AUDIO",
  "android.permission.SYSTEM_ALERT_WINDOW",
  "android.permission.WRITE_EXTERNAL_STORAGE",
  "android.permission.WRITE_SETTINGS"
];

/** Returns the card page's URL, or null without an HTTPS server, since only HTTPS links can open an app. */
function getCardUrl(apiUrl: string): URL | null {
  return apiUrl.startsWith("https://") ? new URL(`${apiUrl.replace(/\/+$/, "")}/card`) : null;
}

export default function createConfig(): ExpoConfig {
  const identifier = process.env.APP_IDENTIFIER ?? "app.queueside";
  const apiUrl = process.env.EXPO_PUBLIC_API_URL ?? "";
  const cardUrl = getCardUrl(apiUrl);

  if (process.env.NODE_ENV === "production" && !cardUrl) {
    throw new Error(`EXPO_PUBLIC_API_URL must be an https:// URL in a production build; got "${apiUrl}".`);
  }

  return {
    name: "Queueside",
    slug: "queueside",
    scheme: "queueside",
    version: "0.1.0",
    platforms: ["ios", "android"],
    orientation: "default",
    userInterfaceStyle: "automatic",
    backgroundColor: BACKGROUND_COLOR,
    icon: "./assets/images/icon.png",
    experiments: { reactCompiler: true },
    ios: {
      bundleIdentifier: identifier,
      appleTeamId: process.env.APPLE_TEAM_ID,
      supportsTablet: true,
      config: { usesNonExemptEncryption: false },
      associatedDomains: cardUrl ? [`applinks:${cardUrl.host}`] : undefined,
      entitlements: { "com.apple.developer.usernotifications.time-sensitive": true }
    },
    android: {
      package: identifier,
      googleServicesFile: process.env.GOOGLE_SERVICES_FILE,
      // A cloud backup would upload the deviceId and restore it on a second phone.
      allowBackup: false,
      // Without an exact alarm, Android may deliver a queue reminder minutes late.
      permissions: ["android.permission.SCHEDULE_EXACT_ALARM", "android.permission.VIBRATE"],
      blockedPermissions: BLOCKED_PERMISSIONS,
      adaptiveIcon: {
        backgroundColor: BACKGROUND_COLOR,
        foregroundImage: "./assets/images/adaptive-icon.png",
        monochromeImage: "./assets/images/adaptive-icon.png"
      },
      intentFilters: cardUrl
        ? [
            {
              action: "VIEW",
              autoVerify: true,
              category: ["BROWSABLE", "DEFAULT"],
              data: { scheme: "https", host: cardUrl.hostname, path: cardUrl.pathname }
            }
          ]
        : undefined
    },
    plugins: [
      "expo-router",
      [
        "expo-splash-screen",
        { image: "./assets/images/splash-icon.png", imageWidth: 160, backgroundColor: BACKGROUND_COLOR }
      ],
      ["expo-notifications", { icon: "./assets/images/notification-icon.png", color: ACCENT_COLOR }],
      [
        "expo-widgets",
        {
          bundleIdentifier: `${identifier}.widgets`,
          groupIdentifier: `group.${identifier}`,
          enablePushNotifications: true,
          frequentUpdates: true
        }
      ],
      [
        "expo-camera",
        {
          cameraPermission: "Queueside uses the camera to scan the QR code on another team's robot card.",
          microphonePermission: false,
          recordAudioAndroid: false
        }
      ],
      "./plugins/withoutBackgroundFetch.ts",
      "./plugins/withoutGoogleTelemetry.ts",
      [
        "./plugins/withGradleValues.ts",
        {
          // The default of 6 MB does not hold a season's strategy boards.
          AsyncStorage_db_size_in_MB: "100",
          "expo.camera.document-scanner-enabled": "false"
        }
      ]
    ]
  };
}
