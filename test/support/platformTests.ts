import { Platform } from "react-native";

/** Defines a test under one platform's preset only, without reporting it as skipped under the other. */
export function testOnPlatform(platform: "ios" | "android", title: string, run: () => Promise<void>) {
  if (Platform.OS === platform) test(title, run);
}
