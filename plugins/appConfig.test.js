import { execFileSync } from "node:child_process";
import { existsSync, readFileSync } from "node:fs";

import { beforeAll, expect, it } from "vitest";

const { dependencies } = JSON.parse(readFileSync("package.json", "utf8"));
let nativeConfig;

beforeAll(() => {
  const output = execFileSync("npx", ["expo", "config", "--type", "introspect", "--json"], {
    env: { ...process.env, EXPO_OFFLINE: "1", EXPO_NO_TELEMETRY: "1" },
  });
  nativeConfig = JSON.parse(output)._internal.modResults;
}, 120_000);

/** The Android build merges each library's manifest into the app's. */
function listLibraryPermissions() {
  return Object.keys(dependencies)
    .map((packageName) => `node_modules/${packageName}/android/src/main/AndroidManifest.xml`)
    .filter(existsSync)
    .flatMap((filePath) => [
      ...readFileSync(filePath, "utf8").matchAll(/<uses-permission[^>]*android:name="([^"]+)"/g),
    ])
    .map((match) => match[1]);
}

it("asks Android only for the permissions that the app uses", () => {
  const permissions = new Set(listLibraryPermissions());
  for (const { $: attributes } of nativeConfig.android.manifest.manifest["uses-permission"]) {
    if (attributes["tools:node"] === "remove") permissions.delete(attributes["android:name"]);
    else permissions.add(attributes["android:name"]);
  }

  expect([...permissions].sort()).toEqual([
    "android.permission.ACCESS_NETWORK_STATE",
    "android.permission.INTERNET",
    "android.permission.POST_NOTIFICATIONS",
    "android.permission.RECEIVE_BOOT_COMPLETED",
    "android.permission.VIBRATE",
    "com.android.vending.BILLING",
  ]);
});

it("turns off Android's cloud backup and device transfer", () => {
  expect(nativeConfig.android.manifest.manifest.application[0].$).toMatchObject({
    "android:allowBackup": "false",
    "android:dataExtractionRules": "@xml/data_extraction_rules",
  });
});

it("declares only the photo library on iOS", () => {
  const keys = Object.keys(nativeConfig.ios.infoPlist);

  expect(keys.filter((key) => key.endsWith("UsageDescription"))).toEqual([
    "NSPhotoLibraryUsageDescription",
  ]);
});

it("has no iOS entitlement", () => {
  expect(nativeConfig.ios.entitlements).toEqual({});
});
