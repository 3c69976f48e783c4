import type { FileStore } from "@/services/interfaces/fileStore";
import type { Recorder } from "@/services/interfaces/recorder";

import type { FakePermission } from "./fakePermission";

/** The fake "audio" file is `spokenText` as UTF-8 after this header, and the fake transcriber reads it back. */
export const FAKE_AUDIO_HEADER = "FAKE-AUDIO:";

export interface FakeRecorder extends Recorder {
  permission: FakePermission;
  /** What the next recording says. Empty text is silence. */
  spokenText: string;
  /** Pauses the recording without an event, as a phone call does. */
  interruptRecording(): void;
}

export function encodeFakeAudio(spokenText: string): Uint8Array {
  return new TextEncoder().encode(FAKE_AUDIO_HEADER + spokenText);
}

export function simulateSpeechLevel(durationMs: number): number {
  return 0.12 + 0.88 * Math.abs(Math.sin(durationMs / 130) * Math.sin(durationMs / 370));
}

export function createFakeRecorder(fileStore: FileStore, permission: FakePermission): FakeRecorder {
  let session: { fileName: string; startedAt: number; interruptedAt: number | null } | null = null;

  const recorder: FakeRecorder = {
    permission,
    spokenText: "Met Lena at the climbing gym, her birthday is March 4th, she loves ceramics",
    async startRecording(fileName) {
      if (permission.getCurrentStatus() !== "granted")
        throw new Error("Microphone permission is not granted");
      if (session) throw new Error(`A recording is in progress: fileName=${session.fileName}`);
      session = { fileName, startedAt: Date.now(), interruptedAt: null };
    },
    getStatus() {
      if (!session) return { isRecording: false, durationMs: 0, level: 0 };
      const durationMs = (session.interruptedAt ?? Date.now()) - session.startedAt;
      const level = recorder.spokenText === "" ? 0 : simulateSpeechLevel(durationMs);
      return { isRecording: session.interruptedAt === null, durationMs, level };
    },
    async stopRecording() {
      if (!session) throw new Error("No recording is in progress");
      const { fileName } = session;
      session = null;
      await fileStore.writeBytes(fileName, encodeFakeAudio(recorder.spokenText));
    },
    interruptRecording() {
      if (session) session.interruptedAt = Date.now();
    },
  };
  return recorder;
}
