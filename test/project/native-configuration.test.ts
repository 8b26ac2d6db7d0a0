import { execFileSync } from "node:child_process";
import {
  cpSync,
  mkdtempSync,
  readFileSync,
  rmSync,
  symlinkSync,
} from "node:fs";
import { tmpdir } from "node:os";
import path from "node:path";

const PROJECT_DIRECTORY = path.resolve(__dirname, "../..");
let outputDirectory;

const readOutput = (relativePath) =>
  readFileSync(path.join(outputDirectory, relativePath), "utf8");
const readManifest = (variant = "main") =>
  readOutput(`android/app/src/${variant}/AndroidManifest.xml`);

/** Maps each permission's short name to its XML element. */
function parsePermissions(manifest) {
  return new Map(
    [
      ...manifest.matchAll(
        /<uses-permission[^>]*android\.permission\.(\w+)[^>]*>/g
      ),
    ].map(([element, name]) => [name, element])
  );
}

// Prebuild only writes text. It runs on a copy, so that no native project appears in the repository.
beforeAll(() => {
  outputDirectory = mkdtempSync(path.join(tmpdir(), "bruma-prebuild-"));
  for (const entry of [
    "app.json",
    "package.json",
    "plugins",
    "src/assets",
    "src/locales/native",
  ]) {
    cpSync(
      path.join(PROJECT_DIRECTORY, entry),
      path.join(outputDirectory, entry),
      { recursive: true }
    );
  }
  symlinkSync(
    path.join(PROJECT_DIRECTORY, "node_modules"),
    path.join(outputDirectory, "node_modules"),
    "junction"
  );
  execFileSync(
    process.execPath,
    [require.resolve("expo/bin/cli"), "prebuild", "--no-install"],
    {
      cwd: outputDirectory,
      env: {
        ...process.env,
        CI: "1",
        EXPO_OFFLINE: "1",
        EXPO_NO_TELEMETRY: "1",
      },
      stdio: "pipe",
    }
  );
});

afterAll(() => rmSync(outputDirectory, { recursive: true }));

describe("Android", () => {
  test("the release declares only the permissions that the app uses", () => {
    const permissions = new Map([
      ...parsePermissions(readManifest()),
      ...parsePermissions(readManifest("release")),
    ]);

    const declaredNames = [...permissions].flatMap(([name, element]) =>
      element.includes('tools:node="remove"') ? [] : [name]
    );
    expect(declaredNames.sort()).toEqual([
      "ACCESS_COARSE_LOCATION",
      "ACCESS_FINE_LOCATION",
      "BLUETOOTH",
      "BLUETOOTH_ADMIN",
      "BLUETOOTH_CONNECT",
      "BLUETOOTH_SCAN",
      "VIBRATE",
    ]);
  });

  test("a debug build keeps INTERNET for Metro", () => {
    expect(parsePermissions(readManifest()).get("INTERNET")).not.toContain(
      "remove"
    );
  });

  test("the scan permission is never for location", () => {
    expect(parsePermissions(readManifest()).get("BLUETOOTH_SCAN")).toContain(
      'android:usesPermissionFlags="neverForLocation"'
    );
  });

  test.each([
    "ACCESS_COARSE_LOCATION",
    "ACCESS_FINE_LOCATION",
    "BLUETOOTH",
    "BLUETOOTH_ADMIN",
  ])("%s is capped at API 30", (name) => {
    expect(parsePermissions(readManifest()).get(name)).toContain(
      'android:maxSdkVersion="30"'
    );
  });

  test("backup is off", () => {
    expect(readManifest()).toContain('android:allowBackup="false"');
  });

  test("the dark splash screen has the dark background", () => {
    expect(
      readOutput("android/app/src/main/res/values-night/colors.xml")
    ).toMatch(/splashscreen_background">#0C0B0A/i);
  });
});

describe("iOS", () => {
  const readInfoPlist = () => readOutput("ios/Bruma/Info.plist");

  test("no background mode is declared", () => {
    expect(readInfoPlist()).not.toContain("UIBackgroundModes");
  });

  test("Bluetooth is the only usage text besides the development launcher's", () => {
    expect(
      readInfoPlist()
        .match(/NS\w+UsageDescription/g)
        .filter((key) => key !== "NSLocalNetworkUsageDescription")
    ).toEqual(["NSBluetoothAlwaysUsageDescription"]);
  });

  test.each([
    ["en", "Bruma uses Bluetooth"],
    ["es", "Bruma usa el Bluetooth"],
  ])("the usage text is localized for %s", (language, text) => {
    expect(
      readOutput(`ios/Bruma/Supporting/${language}.lproj/InfoPlist.strings`)
    ).toContain(text);
  });
});
