// Checks what `expo prebuild` generates from app.config.ts. It needs neither Xcode nor the Android SDK.
import { execFileSync } from "node:child_process";
import { cpSync, existsSync, readdirSync, readFileSync, symlinkSync } from "node:fs";
import path from "node:path";

import { createTemporaryDirectory } from "./temporary-directory";

const RINGTONE_NAMES = readdirSync("assets/audio").filter((name) => name.startsWith("ring_"));
const MANIFEST_PATH = "android/app/src/main/AndroidManifest.xml";

const projectDirectory = createTemporaryDirectory();
const readProjectFile = (relativePath) => readFileSync(path.join(projectDirectory, relativePath), "utf8");
const listMatches = (text, pattern) => [...text.matchAll(pattern)].map(([, match]) => match);

beforeAll(() => {
  for (const entry of ["app.config.ts", "package.json", "plugins", "assets"]) {
    cpSync(entry, path.join(projectDirectory, entry), { recursive: true });
  }
  symlinkSync(path.resolve("node_modules"), path.join(projectDirectory, "node_modules"));
  execFileSync("npx", ["expo", "prebuild", "--no-install"], {
    cwd: projectDirectory,
    env: { ...process.env, CI: "1", EXPO_OFFLINE: "1", EXPO_NO_TELEMETRY: "1" },
    stdio: "pipe",
  });
});

describe("iOS", () => {
  it("asks only for the permissions in use, each in the app's own words", () => {
    const usages = readProjectFile("ios/Fondly/Info.plist").matchAll(
      /<key>NS(\w+)UsageDescription<\/key>\s*<string>(.*)</g,
    );
    const ownWording = expect.stringMatching(/^Fondly /);

    expect(Object.fromEntries([...usages].map(([, name, text]) => [name, text]))).toEqual({
      Camera: ownWording,
      FaceID: ownWording,
      LocationWhenInUse: ownWording,
      Microphone: ownWording,
      PhotoLibrary: ownWording,
      // A build phase of expo-dev-launcher removes this one from release builds.
      LocalNetwork: expect.stringMatching(/^Expo Dev Launcher/),
    });
  });

  it("has no background mode", () => {
    expect(readProjectFile("ios/Fondly/Info.plist")).not.toContain("UIBackgroundModes");
  });

  it("is entitled to passkeys and time-sensitive notifications only", () => {
    expect(listMatches(readProjectFile("ios/Fondly/Fondly.entitlements"), /<key>(.*)<\/key>/g)).toEqual([
      "com.apple.developer.associated-domains",
      "com.apple.developer.usernotifications.time-sensitive",
    ]);
  });

  it.each(RINGTONE_NAMES)("bundles %s", (name) => {
    expect(readProjectFile("ios/Fondly.xcodeproj/project.pbxproj")).toContain(`${name} in Resources`);
  });
});

describe("Android", () => {
  /** Gradle merges these into the app's manifest. Manifests inside Maven artifacts are not available here. */
  function readLibraryManifests() {
    return Object.keys(JSON.parse(readProjectFile("package.json")).dependencies)
      .map((name) => `node_modules/${name}/android/src/main/AndroidManifest.xml`)
      .filter((manifestPath) => existsSync(manifestPath))
      .map(readProjectFile);
  }

  it("requests only the permissions in use", () => {
    const manifests = [readProjectFile(MANIFEST_PATH), ...readLibraryManifests()].join("");
    const declared = listMatches(manifests, /<uses-permission\s+android:name="[^"]*\.(\w+)"/g);
    const removed = listMatches(
      manifests,
      /<uses-permission android:name="[^"]*\.(\w+)" tools:node="remove"/g,
    );

    expect([...new Set(declared)].filter((name) => !removed.includes(name)).sort()).toEqual([
      "ACCESS_COARSE_LOCATION",
      "ACCESS_FINE_LOCATION",
      "ACCESS_NETWORK_STATE",
      "ACCESS_WIFI_STATE",
      "CAMERA",
      "DETECT_SCREEN_CAPTURE",
      "INTERNET",
      "MODIFY_AUDIO_SETTINGS",
      "POST_NOTIFICATIONS",
      "RECEIVE_BOOT_COMPLETED",
      "RECORD_AUDIO",
      "SCHEDULE_EXACT_ALARM",
      "USE_BIOMETRIC",
      "USE_FINGERPRINT",
      "VIBRATE",
    ]);
  });

  it("keeps the journal out of cloud backups", () => {
    expect(readProjectFile(MANIFEST_PATH)).toContain('android:allowBackup="false"');
  });

  it("unregisters the backend that uploads ML Kit's metrics", () => {
    expect(readProjectFile(MANIFEST_PATH)).toMatch(/TransportBackendDiscovery" tools:node="remove"/);
  });

  it("bundles the ringtones", () => {
    expect(readdirSync(path.join(projectDirectory, "android/app/src/main/res/raw"))).toEqual(RINGTONE_NAMES);
  });
});
