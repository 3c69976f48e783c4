import { useFocusEffect } from "expo-router";
import { useCallback, useSyncExternalStore } from "react";

import { useServices } from "@/state/services";
import { useServiceMutation } from "@/state/useServiceMutation";

interface Playback {
  isPlaying: boolean;
  /** Null unless the file is playing or paused. */
  positionSec: number | null;
  togglePlayback(): void;
}

/** Controls the playback of one file, and stops it when the caller's screen loses focus. */
export function usePlayback(fileName: string): Playback {
  const { audioPlayer } = useServices();
  const play = useServiceMutation(() => audioPlayer.play(fileName));
  // Null for every other file, so only the active player re-renders as the position advances.
  const status = useSyncExternalStore(audioPlayer.subscribe, () =>
    audioPlayer.getStatus().fileName === fileName ? audioPlayer.getStatus() : null,
  );

  useFocusEffect(
    useCallback(
      () => () => {
        if (audioPlayer.getStatus().fileName === fileName) audioPlayer.stop();
      },
      [audioPlayer, fileName],
    ),
  );

  const isPlaying = status?.isPlaying ?? false;
  return {
    isPlaying,
    positionSec: status?.positionSec ?? null,
    togglePlayback: () => (isPlaying ? audioPlayer.pause() : play.mutate()),
  };
}
