import { createEmitter } from "@/services/emitter";
import type { AudioPlayer, PlaybackStatus } from "@/services/interfaces/audioPlayer";

const STOPPED_STATUS: PlaybackStatus = { fileName: null, isPlaying: false, positionSec: 0 };
const UPDATE_INTERVAL_SEC = 0.25;
const PLAYBACK_DURATION_SEC = 20;

/** Advances the position without making a sound. */
export function createFakeAudioPlayer(): AudioPlayer {
  const emitter = createEmitter();
  let status = STOPPED_STATUS;
  let timeout: ReturnType<typeof setTimeout> | undefined;

  function setStatus(nextStatus: PlaybackStatus): void {
    status = nextStatus.positionSec < PLAYBACK_DURATION_SEC ? nextStatus : STOPPED_STATUS;
    clearTimeout(timeout);
    if (status.isPlaying) {
      const advancedStatus = { ...status, positionSec: status.positionSec + UPDATE_INTERVAL_SEC };
      timeout = setTimeout(() => setStatus(advancedStatus), UPDATE_INTERVAL_SEC * 1000);
    }
    emitter.emit();
  }

  return {
    play: async (fileName) =>
      setStatus({
        fileName,
        isPlaying: true,
        positionSec: fileName === status.fileName ? status.positionSec : 0,
      }),
    pause: () => setStatus({ ...status, isPlaying: false }),
    stop: () => setStatus(STOPPED_STATUS),
    getStatus: () => status,
    subscribe: emitter.subscribe,
  };
}
