import assert from "node:assert/strict";
import { cpSync, mkdtempSync, readFileSync, rmSync, symlinkSync } from "node:fs";
import os from "node:os";
import path from "node:path";
import { after, before, describe, test } from "node:test";

import { MOBILE_DIRECTORY, ROOT_DIRECTORY } from "../paths";
import { runExpo } from "../run-expo";

const INFO_PLIST = "ios/Queueside/Info.plist";
const ENTITLEMENTS = "ios/Queueside/Queueside.entitlements";
const XCODE_PROJECT = "ios/Queueside.xcodeproj/project.pbxproj";
const MANIFEST = "android/app/src/main/AndroidManifest.xml";
const GRADLE_PROPERTIES = "android/gradle.properties";

// Prebuild runs on a copy, which leaves a developer's own ios/ and android/ directories as they are.
const projectDirectory = mkdtempSync(path.join(os.tmpdir(), "queueside-prebuild-"));

function runPrebuild(...flags: string[]): void {
  runExpo(projectDirectory, ["prebuild", "--no-install", ...flags], "https://queueside.example");
}

/** Reads a generated file without the white space between its XML elements. */
function readOutput(filePath: string): string {
  return readFileSync(path.join(projectDirectory, filePath), "utf8").replace(/>\s+</g, "><");
}

function assertContains(filePath: string, expectedText: string): void {
  assert.ok(readOutput(filePath).includes(expectedText), `${filePath} lacks ${expectedText}`);
}

before(() => {
  for (const name of ["app.config.ts", "package.json", "plugins", "assets/images"]) {
    cpSync(path.join(MOBILE_DIRECTORY, name), path.join(projectDirectory, name), { recursive: true });
  }
  symlinkSync(path.join(ROOT_DIRECTORY, "node_modules"), path.join(projectDirectory, "node_modules"));
  runPrebuild();
});

after(() => {
  rmSync(projectDirectory, { recursive: true });
});

describe("the iOS project", () => {
  test("has the app's identifier and URL scheme", () => {
    assert.match(readOutput(XCODE_PROJECT), /PRODUCT_BUNDLE_IDENTIFIER = "?app\.queueside"?;/);
    assertContains(INFO_PLIST, "<key>CFBundleURLSchemes</key><array><string>queueside</string>");
  });

  test("opens the link in Metro's QR code", () => {
    assertContains(INFO_PLIST, "<string>exp+queueside</string>");
  });

  test("supports tablets in any orientation", () => {
    assertContains(XCODE_PROJECT, 'TARGETED_DEVICE_FAMILY = "1,2";');
    assertContains(INFO_PLIST, "<key>UIRequiresFullScreen</key><false/>");
    assertContains(INFO_PLIST, "UIInterfaceOrientationLandscapeLeft");
  });

  test("asks for the camera with a reason, and for the local network in a debug build only", () => {
    assert.deepEqual(readOutput(INFO_PLIST).match(/NS\w+UsageDescription/g), [
      "NSCameraUsageDescription",
      "NSLocalNetworkUsageDescription"
    ]);
    assertContains(INFO_PLIST, "Queueside uses the camera to scan");
    assertContains(XCODE_PROJECT, "Strip Local Network Keys for Release");
  });

  test("declares no background mode", () => {
    assert.doesNotMatch(readOutput(INFO_PLIST), /UIBackgroundModes/);
  });

  test("refuses cleartext HTTP beyond the local network", () => {
    assertContains(INFO_PLIST, "<key>NSAllowsArbitraryLoads</key><false/>");
  });

  test("opens links to the server's host", () => {
    assertContains(ENTITLEMENTS, "<string>applinks:queueside.example</string>");
  });

  test("may receive time-sensitive pushes", () => {
    assertContains(ENTITLEMENTS, "<key>aps-environment</key>");
    assertContains(ENTITLEMENTS, "<key>com.apple.developer.usernotifications.time-sensitive</key><true/>");
  });

  test("has a widget target that shares the app group", () => {
    assert.match(readOutput(XCODE_PROJECT), /PRODUCT_BUNDLE_IDENTIFIER = "?app\.queueside\.widgets"?;/);
    assertContains(ENTITLEMENTS, "<string>group.app.queueside</string>");
    assertContains("ios/ExpoWidgetsTarget/ExpoWidgetsTarget.entitlements", "group.app.queueside");
  });

  test("lets pushes update a Live Activity frequently", () => {
    assertContains(INFO_PLIST, "<key>NSSupportsLiveActivities</key><true/>");
    assertContains(INFO_PLIST, "<key>NSSupportsLiveActivitiesFrequentUpdates</key><true/>");
    assertContains(INFO_PLIST, "<key>ExpoWidgets_EnablePushNotifications</key><true/>");
  });
});

describe("the Android project", () => {
  test("has the app's identifier and URL scheme", () => {
    assertContains("android/app/build.gradle", "applicationId 'app.queueside'");
    assertContains(MANIFEST, '<data android:scheme="queueside"/>');
  });

  for (const permission of [
    "READ_EXTERNAL_STORAGE",
    "RECORD_AUDIO",
    "SYSTEM_ALERT_WINDOW",
    "WRITE_EXTERNAL_STORAGE",
    "WRITE_SETTINGS"
  ]) {
    test(`blocks the ${permission} permission`, () => {
      assert.match(readOutput(MANIFEST), new RegExp(`permission.${permission}"[^>]* tools:node="remove"`));
    });
  }

  test("may schedule exact reminders", () => {
    assertContains(MANIFEST, '<uses-permission android:name="android.permission.SCHEDULE_EXACT_ALARM"/>');
  });

  test("opens verified card links", () => {
    assertContains(MANIFEST, 'android:autoVerify="true"');
    assertContains(MANIFEST, 'android:scheme="https" android:host="queueside.example" android:path="/card"');
  });

  test("allows cleartext HTTP in a debug build only", () => {
    assertContains("android/app/src/debug/AndroidManifest.xml", 'android:usesCleartextTraffic="true"');
    assert.doesNotMatch(readOutput(MANIFEST), /usesCleartextTraffic/);
  });

  test("stays out of cloud backups", () => {
    assertContains(MANIFEST, 'android:allowBackup="false"');
  });

  test("removes ML Kit's upload backend", () => {
    assertContains(MANIFEST, 'datatransport.runtime.backends.TransportBackendDiscovery" tools:node="remove"');
  });

  test("does not contact Firebase at launch", () => {
    assertContains(MANIFEST, '"firebase_messaging_auto_init_enabled" android:value="false"');
  });

  test("leaves out the document scanner", () => {
    assertContains(GRADLE_PROPERTIES, "expo.camera.document-scanner-enabled=false");
  });

  test("gives AsyncStorage 100 MB", () => {
    assertContains(GRADLE_PROPERTIES, "AsyncStorage_db_size_in_MB=100");
  });

  test("gains no duplicate entry from a second prebuild", () => {
    runPrebuild("--no-clean");

    assert.equal(readOutput(MANIFEST).match(/TransportBackendDiscovery/g)?.length, 1);
    assert.equal(readOutput(GRADLE_PROPERTIES).match(/AsyncStorage_db_size_in_MB/g)?.length, 1);
  });
});
