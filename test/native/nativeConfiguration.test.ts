import plist from "@expo/plist";
import { AndroidConfig } from "expo/config-plugins";
import fs from "node:fs";
import path from "node:path";

import { prebuildProject, PROJECT_ROOT } from "./prebuildProject";
import { packages } from "../../package-lock.json";

const ICLOUD_CONTAINER = "iCloud.app.afterword.mobile";

let projectDirectory: string;

function readGeneratedFile(relativePath: string) {
  return fs.readFileSync(path.join(projectDirectory, relativePath), "utf8");
}

/** Applies the manifests in Gradle's order of priority. Manifests inside Maven dependencies are not covered. */
async function listMergedPermissions(buildType: "debug" | "release") {
  const libraryDirectories = Object.keys(packages).map((name) => path.join(PROJECT_ROOT, name, "android"));
  const manifestPaths = [...libraryDirectories, path.join(projectDirectory, "android/app")]
    .flatMap((directory) => ["main", buildType].map((name) => `${directory}/src/${name}/AndroidManifest.xml`))
    .filter((manifestPath) => fs.existsSync(manifestPath));

  const permissions = new Set<string>();
  for (const manifestPath of manifestPaths) {
    const { manifest } = await AndroidConfig.Manifest.readAndroidManifestAsync(manifestPath);
    for (const { $: attributes } of manifest["uses-permission"] ?? []) {
      const name = attributes["android:name"].replace("android.permission.", "");
      if (attributes["tools:node"] === "remove") permissions.delete(name);
      else permissions.add(name);
    }
  }
  return [...permissions].sort();
}

beforeAll(() => {
  projectDirectory = prebuildProject();
});

afterAll(() => fs.rmSync(projectDirectory, { recursive: true }));

describe("iOS", () => {
  const readInfoPlist = () => plist.parse(readGeneratedFile("ios/Afterword/Info.plist"));

  test("the app has its own name, identifier and URL scheme", () => {
    expect(readInfoPlist().CFBundleDisplayName).toBe("Afterword");
    expect(readInfoPlist().CFBundleURLTypes[0].CFBundleURLSchemes).toEqual([
      "afterword",
      "app.afterword.mobile",
    ]);
  });

  test("the app follows the system's light or dark appearance", () => {
    expect(readInfoPlist().UIUserInterfaceStyle).toBe("Automatic");
  });

  test("each permission has Afterword's own explanation", () => {
    const explanation = expect.stringMatching(/^Afterword .+\.$/);
    const entries = Object.entries(readInfoPlist()).filter(([key]) => key.endsWith("UsageDescription"));

    expect(Object.fromEntries(entries)).toEqual({
      NSCameraUsageDescription: explanation,
      NSContactsUsageDescription: explanation,
      NSFaceIDUsageDescription: explanation,
      NSMicrophoneUsageDescription: explanation,
      NSPhotoLibraryUsageDescription: explanation,
      NSSpeechRecognitionUsageDescription: explanation,
      NSLocalNetworkUsageDescription: expect.stringMatching(/^Expo Dev Launcher/),
    });
  });

  test("a build phase removes the development launcher's local network permission from releases", () => {
    const xcodeProject = readGeneratedFile("ios/Afterword.xcodeproj/project.pbxproj");

    expect(xcodeProject).toContain("Delete :NSLocalNetworkUsageDescription");
  });

  test("there is no background mode", () => {
    expect(readInfoPlist().UIBackgroundModes).toBeUndefined();
  });

  test("the Files app cannot see the database and recordings", () => {
    expect(readInfoPlist().UIFileSharingEnabled).toBeUndefined();
  });

  test("the entitlements are iCloud Drive's, without push", () => {
    expect(plist.parse(readGeneratedFile("ios/Afterword/Afterword.entitlements"))).toEqual({
      "com.apple.developer.icloud-container-environment": "Production",
      "com.apple.developer.icloud-container-identifiers": [ICLOUD_CONTAINER],
      "com.apple.developer.icloud-services": ["CloudDocuments"],
      "com.apple.developer.ubiquity-container-identifiers": [ICLOUD_CONTAINER],
    });
  });
});

describe("Android", () => {
  test("a release has no INTERNET, overlay, contact writing or foreground service permission", async () => {
    expect(await listMergedPermissions("release")).toEqual([
      "ACCESS_NETWORK_STATE",
      "CAMERA",
      "DETECT_SCREEN_CAPTURE", // expo-screen-capture needs it at launch on Android 14 and later.
      "MODIFY_AUDIO_SETTINGS",
      "POST_NOTIFICATIONS",
      "READ_CONTACTS",
      "RECEIVE_BOOT_COMPLETED",
      "RECORD_AUDIO",
      "USE_BIOMETRIC",
      "USE_FINGERPRINT",
      "VIBRATE",
      "WRITE_EXTERNAL_STORAGE", // Android 9 and earlier only, for the camera.
    ]);
  });

  test("a debug build keeps INTERNET, to reach Metro", async () => {
    expect(await listMergedPermissions("debug")).toContain("INTERNET");
  });

  test("the app's data is excluded from Google's backup", () => {
    expect(readGeneratedFile("android/app/src/main/AndroidManifest.xml")).toContain(
      'android:allowBackup="false"',
    );
  });

  test("the app declares no background audio service", () => {
    expect(readGeneratedFile("android/app/src/main/AndroidManifest.xml")).not.toContain("<service");
  });

  test("the app has its own identifier", () => {
    expect(readGeneratedFile("android/app/build.gradle")).toContain("applicationId 'app.afterword.mobile'");
  });

  test("system dialogs use the app's accent colour", () => {
    expect(readGeneratedFile("android/app/src/main/res/values/styles.xml")).toContain(
      '"colorAccent">@color/accent',
    );
    expect(readGeneratedFile("android/app/src/main/res/values/colors.xml")).toContain('name="accent"');
  });

  test.each([
    "mipmap-xxxhdpi/ic_launcher_foreground.webp",
    "mipmap-xxxhdpi/ic_launcher_monochrome.webp",
    "drawable-xxxhdpi/notification_icon.png",
    "drawable-xxxhdpi/splashscreen_logo.png",
    "drawable-night-xxxhdpi/splashscreen_logo.png",
  ])("the resource %s is generated", (resourcePath) => {
    expect(fs.existsSync(path.join(projectDirectory, "android/app/src/main/res", resourcePath))).toBe(true);
  });
});
