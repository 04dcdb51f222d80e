// Generates the native projects in a temporary directory, with and without the
// optional services, and checks what they declare. It needs no platform SDK.
import assert from "node:assert/strict";
import { execFileSync } from "node:child_process";
import fs from "node:fs";
import os from "node:os";
import path from "node:path";

import configPlugins from "expo/config-plugins";

const ROOT_DIRECTORY = path.resolve(import.meta.dirname, "..");
const PROJECT_PATHS = [
  "app.config.js",
  "package.json",
  "plugins",
  "src/assets",
];

const EXPECTED_ANDROID_PERMISSIONS = [
  "ACCESS_COARSE_LOCATION",
  "ACCESS_FINE_LOCATION",
  "ACCESS_NETWORK_STATE",
  "ACCESS_WIFI_STATE",
  "CAMERA",
  "DETECT_SCREEN_CAPTURE",
  "FOREGROUND_SERVICE",
  "FOREGROUND_SERVICE_LOCATION",
  "INTERNET",
  "POST_NOTIFICATIONS",
  "RECEIVE_BOOT_COMPLETED",
  "USE_BIOMETRIC",
  "USE_FINGERPRINT",
  "VIBRATE",
].map((name) => `android.permission.${name}`);

const EXPECTED_IOS_PURPOSE_KEYS = [
  "NSCameraUsageDescription",
  "NSFaceIDUsageDescription",
  "NSLocationWhenInUseUsageDescription",
  "NSPhotoLibraryUsageDescription",
];
// expo-dev-client removes its key from a release build.
const DEVELOPMENT_PURPOSE_KEY = "NSLocalNetworkUsageDescription";

const OPTIONAL_SETTINGS = {
  GOOGLE_MAPS_API_KEY: "example-maps-key",
  GOOGLE_SERVICES_JSON: "./google-services.json",
  GOOGLE_SERVICES_PLIST: "./GoogleService-Info.plist",
};

function copyProject(directory) {
  for (const projectPath of PROJECT_PATHS) {
    fs.cpSync(
      path.join(ROOT_DIRECTORY, projectPath),
      path.join(directory, projectPath),
      { recursive: true }
    );
  }
  fs.symlinkSync(
    path.join(ROOT_DIRECTORY, "node_modules"),
    path.join(directory, "node_modules"),
    "junction"
  );
}

function runPrebuild(settings) {
  const inheritedEntries = Object.entries(process.env).filter(
    ([name]) => !(name in OPTIONAL_SETTINGS)
  );
  execFileSync(
    process.execPath,
    ["node_modules/expo/bin/cli", "prebuild", "--no-install", "--clean"],
    {
      env: {
        ...Object.fromEntries(inheritedEntries),
        ...settings,
        CI: "1",
        EXPO_NO_GIT_STATUS: "1",
      },
      encoding: "utf8",
      stdio: "pipe",
    }
  );
}

/** Merges the app's manifest with those of its npm libraries, as Gradle will. */
async function listAndroidPermissions() {
  const manifestPaths = fs.globSync([
    "android/app/src/main/AndroidManifest.xml",
    "node_modules/{*,@*/*}/android/src/main/AndroidManifest.xml",
  ]);
  const manifests = await Promise.all(
    manifestPaths.map((manifestPath) =>
      configPlugins.AndroidConfig.Manifest.readAndroidManifestAsync(
        manifestPath
      )
    )
  );
  const { kept, removed } = Object.groupBy(
    manifests.flatMap(({ manifest }) => manifest["uses-permission"] ?? []),
    ({ $: attributes }) =>
      attributes["tools:node"] === "remove" ? "removed" : "kept"
  );
  const getNames = (elements) =>
    new Set(elements.map(({ $: attributes }) => attributes["android:name"]));
  return [...getNames(kept).difference(getNames(removed))].sort();
}

async function checkPermissions() {
  assert.deepEqual(
    await listAndroidPermissions(),
    EXPECTED_ANDROID_PERMISSIONS
  );

  const infoPlist = fs.readFileSync("ios/Tercet/Info.plist", "utf8");
  const purposes = [
    ...infoPlist.matchAll(/<key>(\w+UsageDescription\w*)<\/key>\s*(.*)/g),
  ].filter(([, key]) => key !== DEVELOPMENT_PURPOSE_KEY);
  assert.deepEqual(
    purposes.map(([, key]) => key).sort(),
    EXPECTED_IOS_PURPOSE_KEYS
  );
  for (const [, key, value] of purposes) {
    assert.match(
      value,
      /^<string>Tercet /,
      `${key} has a library's default text`
    );
  }
  assert.doesNotMatch(
    fs.readFileSync("ios/Tercet/Tercet.entitlements", "utf8"),
    /aps-environment/
  );
}

function checkOptionalServices() {
  for (const [filePath, pattern] of [
    [
      "ios/Tercet/AppDelegate.swift",
      /import FirebaseCore[^]*FirebaseApp\.configure\(\)/,
    ],
    ["android/app/build.gradle", /com\.google\.firebase\.crashlytics/],
    ["android/app/src/main/AndroidManifest.xml", /example-maps-key/],
  ]) {
    assert.match(fs.readFileSync(filePath, "utf8"), pattern);
  }
}

const projectDirectory = fs.mkdtempSync(
  path.join(os.tmpdir(), "tercet-native-")
);
try {
  copyProject(projectDirectory);
  process.chdir(projectDirectory);
  runPrebuild({});
  await checkPermissions();

  fs.writeFileSync(OPTIONAL_SETTINGS.GOOGLE_SERVICES_JSON, "{}");
  fs.writeFileSync(
    OPTIONAL_SETTINGS.GOOGLE_SERVICES_PLIST,
    '<plist version="1.0"><dict/></plist>'
  );
  runPrebuild(OPTIONAL_SETTINGS);
  await checkPermissions();
  checkOptionalServices();
  console.log(
    "The native projects declare the expected permissions and services."
  );
} finally {
  process.chdir(ROOT_DIRECTORY);
  fs.rmSync(projectDirectory, { recursive: true });
}
