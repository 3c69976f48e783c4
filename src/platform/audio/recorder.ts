import { Mutex } from "async-mutex";
import { clamp } from "es-toolkit";
import {
  AudioModule,
  AudioQuality,
  type AudioRecorder,
  getRecordingPermissionsAsync,
  IOSOutputFormat,
  type RecordingOptions,
  type RecordingStatus,
  requestRecordingPermissionsAsync,
} from "expo-audio";
import { File } from "expo-file-system";
import { Platform } from "react-native";

import type { FileStore } from "@/services/interfaces/fileStore";
import type { Recorder, RecorderStatus } from "@/services/interfaces/recorder";

import { logger } from "../logger";
import { createPermission } from "../permission";
import { CHANNEL_COUNT, SAMPLE_RATE_HZ } from "./audioFormat";
import { enterRecordingMode, exitRecordingMode } from "./audioSession";

/** The level of a quiet room, in decibels below full scale. */
const SILENCE_DBFS = -50;

/** Unlike `useAudioRecorder`, the constructor reads a platform's options from the top level. */
const RECORDING_OPTIONS: Partial<RecordingOptions> = {
  directory: "document",
  extension: ".m4a",
  sampleRate: SAMPLE_RATE_HZ,
  numberOfChannels: CHANNEL_COUNT,
  bitRate: 32_000,
  isMeteringEnabled: true,
  ...(Platform.OS === "ios"
    ? { outputFormat: IOSOutputFormat.MPEG4AAC, audioQuality: AudioQuality.HIGH }
    : { outputFormat: "mpeg4", audioEncoder: "aac" }),
};

interface Recording {
  nativeRecorder: AudioRecorder;
  /** expo-audio chooses this path. `removeTemporaryFiles` deletes the file if the app is killed meanwhile. */
  temporaryFile: File;
  fileName: string;
  durationMs: number;
  hasError: boolean;
}

/** Returns false when Android stopped before its first sample, which leaves a file without an audio track. */
async function finalizeFile(nativeRecorder: AudioRecorder): Promise<boolean> {
  const stopEvent = new Promise<RecordingStatus>((resolve) => {
    nativeRecorder.addListener("recordingStatusUpdate", resolve);
  });
  await nativeRecorder.stop();
  // iOS does not always emit the event, and never reports a failed stop in it.
  return Platform.OS === "ios" || !(await stopEvent).hasError;
}

async function releaseRecorder(nativeRecorder: AudioRecorder): Promise<void> {
  nativeRecorder.release();
  await exitRecordingMode().catch((error) => logger.logError("exitRecordingMode", error));
}

export function createRecorder(fileStore: FileStore): Recorder {
  // The audio mode is global, so the cleanup of one recording would end the next one if they overlapped.
  const mutex = new Mutex();
  let recording: Recording | null = null;

  async function startRecording(fileName: string): Promise<void> {
    if (recording) throw new Error(`A recording is in progress: fileName=${recording.fileName}`);
    const nativeRecorder = new AudioModule.AudioRecorder(RECORDING_OPTIONS);
    try {
      await enterRecordingMode();
      await nativeRecorder.prepareToRecordAsync();
      nativeRecorder.record();
    } catch (error) {
      await releaseRecorder(nativeRecorder);
      throw error;
    }
    const temporaryFile = new File(nativeRecorder.uri ?? "");
    recording = { nativeRecorder, temporaryFile, fileName, durationMs: 0, hasError: false };
    // After a MediaRecorder error, Android's status still says `isRecording`.
    nativeRecorder.addListener("recordingStatusUpdate", ({ hasError }) => {
      if (recording && hasError) recording.hasError = true;
    });
  }

  function getStatus(): RecorderStatus {
    if (!recording) return { isRecording: false, durationMs: 0, level: 0 };
    const { nativeRecorder, hasError } = recording;
    const { durationMillis, metering = SILENCE_DBFS } = nativeRecorder.getStatus();
    // iOS resets `durationMillis` to 0 when the system ends the recording.
    recording.durationMs = Math.max(recording.durationMs, durationMillis);
    return {
      // On iOS this property asks AVAudioRecorder, whereas the status field can miss an interruption.
      isRecording: nativeRecorder.isRecording && !hasError,
      durationMs: recording.durationMs,
      level: clamp(1 - metering / SILENCE_DBFS, 0, 1),
    };
  }

  async function stopRecording(): Promise<void> {
    if (!recording) throw new Error("No recording is in progress");
    const { nativeRecorder, temporaryFile, fileName } = recording;
    recording = null;
    try {
      const hasAudio = await finalizeFile(nativeRecorder);
      if (!hasAudio) {
        temporaryFile.delete();
        throw new Error(`The recording has no audio track: fileName=${fileName}`);
      }
      const destination = new File(fileStore.getUri(fileName));
      destination.parentDirectory.create({ idempotent: true });
      temporaryFile.moveSync(destination, { overwrite: true });
    } finally {
      await releaseRecorder(nativeRecorder);
    }
  }

  return {
    permission: createPermission(getRecordingPermissionsAsync, requestRecordingPermissionsAsync),
    startRecording: (fileName) => mutex.runExclusive(() => startRecording(fileName)),
    getStatus,
    stopRecording: () => mutex.runExclusive(stopRecording),
  };
}
