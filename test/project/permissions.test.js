// Reads the Info.plist and AndroidManifest.xml that Expo generates from app.json.
import assert from "node:assert/strict";
import { json } from "node:stream/consumers";
import { test } from "node:test";
import { runExpo } from "@twonoons/dev/server/expo.js";

const expo = runExpo(".", ["config", "--type", "introspect", "--json"], {
  stdio: ["ignore", "pipe", "inherit"],
});
const { ios, android } = (await json(expo.stdout))._internal.modResults;

test("iOS declares only the permissions that the app uses", () => {
  const usageKeys = Object.keys(ios.infoPlist).filter((key) => key.endsWith("UsageDescription"));

  assert.deepEqual(usageKeys.sort(), [
    "NSCameraUsageDescription",
    // Added by expo-dev-client, whose build phase removes it from release builds.
    "NSLocalNetworkUsageDescription",
    "NSLocationWhenInUseUsageDescription",
    "NSMicrophoneUsageDescription",
    "NSPhotoLibraryUsageDescription",
  ]);
});

test("iOS keeps call audio running in the background", () => {
  assert.deepEqual(ios.infoPlist.UIBackgroundModes, ["audio"]);
});

test("Android declares only the permissions that the app uses", () => {
  const permissionNames = android.manifest.manifest["uses-permission"]
    .filter(({ $: attributes }) => attributes["tools:node"] !== "remove")
    .map(({ $: attributes }) => attributes["android:name"].replace("android.permission.", ""));

  assert.deepEqual(permissionNames.sort(), [
    "ACCESS_COARSE_LOCATION",
    "ACCESS_NETWORK_STATE",
    "BLUETOOTH",
    "BLUETOOTH_CONNECT",
    "CAMERA",
    "CHANGE_NETWORK_STATE",
    "INTERNET",
    "MODIFY_AUDIO_SETTINGS",
    "RECORD_AUDIO",
    "VIBRATE",
    "WAKE_LOCK",
  ]);
});
