import { execSync } from "node:child_process";
import { existsSync, readFileSync } from "node:fs";
import { expect, test } from "vitest";
import { dependencies } from "@/package.json";

const config = JSON.parse(
  execSync("npx expo config --type introspect --json", { encoding: "utf8" }),
);
const { android, ios } = config._internal.modResults;

/** Gradle merges each library's manifest into the app's. */
const askedByLibraries = Object.keys(dependencies)
  .map((name) => `node_modules/${name}/android/src/main/AndroidManifest.xml`)
  .filter((file) => existsSync(file))
  .flatMap((file) => [
    ...readFileSync(file, "utf8").matchAll(
      /<uses-permission\s+android:name="([^"]+)"/g,
    ),
  ])
  .map(([, name]) => name);

test("Android asks only for the network, the position and notifications", () => {
  const asked = new Set(askedByLibraries);
  for (const { $ } of android.manifest.manifest["uses-permission"])
    asked[$["tools:node"] === "remove" ? "delete" : "add"]($["android:name"]);

  expect(
    [...asked].map((name) => name.replace("android.permission.", "")).sort(),
  ).toEqual([
    "ACCESS_COARSE_LOCATION",
    "ACCESS_FINE_LOCATION",
    "ACCESS_NETWORK_STATE",
    "ACCESS_WIFI_STATE",
    "INTERNET",
    "POST_NOTIFICATIONS",
    "VIBRATE",
  ]);
});

test("iOS asks only for the position and photos, and says why in both languages", () => {
  const asked = Object.keys(ios.infoPlist)
    .filter((key) => key.endsWith("UsageDescription"))
    .sort();
  const { fr, en } = config.locales;

  expect(asked).toEqual([
    "NSLocationWhenInUseUsageDescription",
    "NSPhotoLibraryUsageDescription",
  ]);
  for (const key of asked) {
    expect(fr.ios[key]).toBe(ios.infoPlist[key]);
    expect(fr.ios[key]).toMatch(/^Somogo utilise /);
    expect(en.ios[key]).toMatch(/^Somogo uses /);
  }
  expect(ios.infoPlist.UIBackgroundModes).toBeUndefined();
  expect(Object.keys(ios.entitlements)).toEqual(["aps-environment"]);
});
