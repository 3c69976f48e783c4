import { type AudioMode, setAudioModeAsync, setIsAudioActiveAsync } from "expo-audio";
import { activateKeepAwakeAsync, deactivateKeepAwake } from "expo-keep-awake";
import { Platform } from "react-native";

const KEEP_AWAKE_TAG = "recording";
const PLAYBACK_MODE: Partial<AudioMode> = { playsInSilentMode: true, interruptionMode: "doNotMix" };

export function enterPlaybackMode(): Promise<void> {
  return setAudioModeAsync(PLAYBACK_MODE);
}

export async function enterRecordingMode(): Promise<void> {
  await setAudioModeAsync({ ...PLAYBACK_MODE, allowsRecording: true });
  await activateKeepAwakeAsync(KEEP_AWAKE_TAG);
}

export async function exitRecordingMode(): Promise<void> {
  await Promise.all([deactivateKeepAwake(KEEP_AWAKE_TAG), enterPlaybackMode()]);
  // Lets another app's interrupted audio resume. On Android, the same call would disable our own playback.
  if (Platform.OS === "ios") await setIsAudioActiveAsync(false);
}
