import fs from "node:fs";
import path from "node:path";

import { PROJECT_ROOT } from "./prebuildProject";

const KOTLIN_ROOT = "android/src/main/java/expo/modules";

function readLibraryFile(relativePath: string) {
  return fs.readFileSync(path.join(PROJECT_ROOT, "node_modules", relativePath), "utf8");
}

describe("the patched expo-speech-recognition", () => {
  const readSource = (relativePath: string) => readLibraryFile(`expo-speech-recognition/${relativePath}`);

  test("fails on iOS instead of using Apple's servers", () => {
    const source = readSource("ios/ExpoSpeechRecognizer.swift");

    expect(source).toContain(
      "if options.requiresOnDeviceRecognition && !recognizer.supportsOnDeviceRecognition {",
    );
    expect(source).not.toContain("if recognizer.supportsOnDeviceRecognition {");
  });

  test("lists only on-device locales as installed on iOS", () => {
    expect(readSource("ios/ExpoSpeechRecognitionModule.swift")).toMatch(
      /installedLocales = supportedLocales\.filter \{[^}]*supportsOnDeviceRecognition/,
    );
  });

  test("writes no transcript to logcat", () => {
    const source = readSource(`${KOTLIN_ROOT}/speechrecognition/ExpoSpeechService.kt`);

    expect(source.match(/\bLog\.\w\(.*/g)).toEqual([expect.stringContaining("Found service for package")]);
  });

  test("is compiled from source on Android, because it publishes no prebuilt artifact", () => {
    expect(JSON.parse(readSource("expo-module.config.json")).android).not.toHaveProperty("publication");
  });

  test("is compiled from source on iOS", () => {
    const podspec = readSource("ios/ExpoSpeechRecognition.podspec");

    expect(podspec).toContain("source_files");
    expect(podspec).not.toContain("vendored_frameworks");
  });
});

test.each([
  ["ExpoAudio", "expo-audio/ios/AudioUtils.swift"],
  ["Audio", `expo-audio/${KOTLIN_ROOT}/audio/AudioRecorder.kt`],
  ["Contacts", "expo-contacts/ios/next/objects/contact/services/ImageService.swift"],
  ["ImageManipulator", "expo-image-manipulator/ios/ImageManipulatorUtils.swift"],
  ["ImageManipulator", `expo-image-manipulator/${KOTLIN_ROOT}/imagemanipulator/FileUtils.kt`],
  ["ImagePicker", "expo-image-picker/ios/MediaHandler.swift"],
  ["ImagePicker", `expo-image-picker/${KOTLIN_ROOT}/imagepicker/ImagePickerConstants.kt`],
])("the directory %s, which removeTemporaryFiles deletes, is named in %s", (directoryName, sourcePath) => {
  expect(readLibraryFile(sourcePath)).toContain(`"${directoryName}"`);
});

test("expo-sqlite includes the JSON functions and the ->> operator of SQLite 3.38", () => {
  const header = readLibraryFile("expo-sqlite/vendor/sqlite3/sqlite3.h");

  expect(Number(header.match(/#define SQLITE_VERSION_NUMBER (\d+)/)?.[1])).toBeGreaterThanOrEqual(3_038_000);
  expect(readLibraryFile("expo-sqlite/ios/ExpoSQLite.podspec")).not.toContain("SQLITE_OMIT_JSON");
  expect(readLibraryFile("expo-sqlite/android/build.gradle")).not.toContain("SQLITE_OMIT_JSON");
});
