const fs = require("node:fs/promises");
const path = require("node:path");
const {
  withAndroidManifest,
  withDangerousMod,
} = require("expo/config-plugins");

const LEGACY_BLUETOOTH_PERMISSIONS = [
  "android.permission.BLUETOOTH",
  "android.permission.BLUETOOTH_ADMIN",
];

// `blockedPermissions` would also cut debug builds off from Metro.
const RELEASE_MANIFEST = `<manifest xmlns:android="http://schemas.android.com/apk/res/android" xmlns:tools="http://schemas.android.com/tools">
  <uses-permission android:name="android.permission.INTERNET" tools:node="remove"/>
</manifest>
`;

function withoutReleaseInternet(config) {
  return withDangerousMod(config, [
    "android",
    async (modConfig) => {
      const releaseDirectory = path.join(
        modConfig.modRequest.platformProjectRoot,
        "app/src/release"
      );
      await fs.mkdir(releaseDirectory, { recursive: true });
      await fs.writeFile(
        path.join(releaseDirectory, "AndroidManifest.xml"),
        RELEASE_MANIFEST
      );
      return modConfig;
    },
  ]);
}

/** The ble-plx plugin declares these without a limit, but API 31 replaced them. */
function withCappedLegacyBluetooth(config) {
  return withAndroidManifest(config, (modConfig) => {
    const { manifest } = modConfig.modResults;
    const otherPermissions = manifest["uses-permission"].filter(
      ({ $ }) => !LEGACY_BLUETOOTH_PERMISSIONS.includes($["android:name"])
    );
    const cappedPermissions = LEGACY_BLUETOOTH_PERMISSIONS.map((name) => ({
      $: { "android:name": name, "android:maxSdkVersion": "30" },
    }));
    manifest["uses-permission"] = [...otherPermissions, ...cappedPermissions];
    return modConfig;
  });
}

module.exports = (config) =>
  withCappedLegacyBluetooth(withoutReleaseInternet(config));
