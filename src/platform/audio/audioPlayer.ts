import {
  type AudioStatus,
  createAudioPlayer as createNativePlayer,
  type AudioPlayer as NativePlayer,
} from "expo-audio";
import { Platform } from "react-native";

import type { AudioPlayer, PlaybackStatus } from "@/services/interfaces/audioPlayer";
import type { FileStore } from "@/services/interfaces/fileStore";
import type { AppLifecycle } from "@/services/interfaces/system";

import { logger } from "../logger";
import { enterPlaybackMode } from "./audioSession";

const STOPPED_STATUS: PlaybackStatus = { fileName: null, isPlaying: false, positionSec: 0 };
const UPDATE_INTERVAL_MS = 100;

function releasePlayer(nativePlayer: NativePlayer): void {
  nativePlayer.removeAllListeners("playbackStatusUpdate");
  // Android returns the audio focus only on `pause`. On iOS, `pause` deactivates the audio session 100 ms later,
  // which would end a recording that has started meanwhile.
  if (Platform.OS === "android") nativePlayer.pause();
  nativePlayer.remove();
  nativePlayer.release();
}

export function createAudioPlayer(fileStore: FileStore, appLifecycle: AppLifecycle): AudioPlayer {
  const listeners = new Set<() => void>();
  let nativePlayer: NativePlayer | null = null;
  let status = STOPPED_STATUS;

  function setStatus(nextStatus: PlaybackStatus): void {
    status = nextStatus;
    listeners.forEach((listener) => listener());
  }

  function stop(): void {
    if (!nativePlayer) return;
    releasePlayer(nativePlayer);
    nativePlayer = null;
    setStatus(STOPPED_STATUS);
  }

  function handleNativeStatus(nativeStatus: AudioStatus): void {
    const { error, didJustFinish, isLoaded, isBuffering, playing, currentTime } = nativeStatus;
    if (error) logger.logError("playAudio", new Error(error));
    if (error || didJustFinish) stop();
    else if (isLoaded && !isBuffering) setStatus({ ...status, isPlaying: playing, positionSec: currentTime });
  }

  function loadFile(fileName: string): NativePlayer {
    if (nativePlayer && status.fileName === fileName) return nativePlayer;
    stop();
    nativePlayer = createNativePlayer(
      { uri: fileStore.getUri(fileName) },
      { updateInterval: UPDATE_INTERVAL_MS },
    );
    nativePlayer.addListener("playbackStatusUpdate", handleNativeStatus);
    return nativePlayer;
  }

  async function play(fileName: string): Promise<void> {
    const loadedPlayer = loadFile(fileName);
    setStatus({ ...status, fileName, isPlaying: true });
    try {
      await enterPlaybackMode();
      // `stop`, or another `play`, can have released the player during the await.
      if (loadedPlayer === nativePlayer) loadedPlayer.play();
    } catch (error) {
      stop();
      throw error;
    }
  }

  // expo-audio would resume by itself in the foreground, and play a note aloud behind the app lock.
  appLifecycle.subscribe((state) => {
    if (state === "background") stop();
  });

  return {
    play,
    pause() {
      if (!nativePlayer) return;
      nativePlayer.pause();
      setStatus({ ...status, isPlaying: false });
    },
    stop,
    getStatus: () => status,
    subscribe(listener) {
      listeners.add(listener);
      return () => void listeners.delete(listener);
    },
  };
}
