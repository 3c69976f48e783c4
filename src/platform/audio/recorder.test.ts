import { AudioModule, setAudioModeAsync } from "expo-audio";
import { File, Paths } from "expo-file-system";
import { activateKeepAwakeAsync, deactivateKeepAwake } from "expo-keep-awake";
import { Platform } from "react-native";

import { createRecorder } from "./recorder";
import { NativeEventSource } from "../../../test/support/nativeEventSource";
import { testOnPlatform } from "../../../test/support/platformTests";
import { createFileStore } from "../files/fileStore";
import { removeTemporaryFiles } from "../files/temporaryFiles";

jest.mock("expo-audio", () => ({
  ...jest.requireActual("expo-audio/build/RecordingConstants"),
  AudioModule: { AudioRecorder: jest.fn() },
  setAudioModeAsync: jest.fn(),
  setIsAudioActiveAsync: jest.fn(),
}));
jest.mock("expo-keep-awake", () => ({ activateKeepAwakeAsync: jest.fn(), deactivateKeepAwake: jest.fn() }));

const AUDIO_BYTES = Uint8Array.of(1, 2, 3);

/** Follows AudioRecorder.swift and AudioRecorder.kt. */
class FakeNativeRecorder extends NativeEventSource {
  file = new File(Paths.document, Platform.OS === "ios" ? "ExpoAudio" : "Audio", "recording-1.m4a");
  uri = this.file.uri;
  isRecording = false;
  status: { durationMillis: number; metering?: number } = { durationMillis: 0 };
  hasStopError = false;
  release = jest.fn();
  getStatus = () => this.status;
  prepareToRecordAsync = jest.fn(async () => this.file.create({ intermediates: true, overwrite: true }));

  record() {
    this.isRecording = true;
  }

  async stop() {
    this.isRecording = false;
    if (!this.hasStopError) this.file.write(AUDIO_BYTES);
    setImmediate(() => this.emit("recordingStatusUpdate", { isFinished: true, hasError: this.hasStopError }));
  }
}

function createTestRecorder() {
  const nativeRecorder = new FakeNativeRecorder();
  jest.mocked(AudioModule.AudioRecorder).mockImplementation(() => nativeRecorder as never);
  const fileStore = createFileStore();
  return { recorder: createRecorder(fileStore), nativeRecorder, fileStore };
}

async function startTestRecording() {
  const fixture = createTestRecorder();
  await fixture.recorder.startRecording("note.m4a");
  return fixture;
}

afterEach(async () => {
  jest.clearAllMocks();
  await createFileStore().remove("note.m4a");
});

test("the audio is 16 kHz mono AAC, outside the purgeable cache", async () => {
  await startTestRecording();

  expect(jest.mocked(AudioModule.AudioRecorder).mock.lastCall?.[0]).toMatchObject({
    directory: "document",
    sampleRate: 16_000,
    numberOfChannels: 1,
    ...(Platform.OS === "ios" ? { outputFormat: "aac " } : { outputFormat: "mpeg4", audioEncoder: "aac" }),
  });
});

test("stopRecording moves the audio to its FileStore name", async () => {
  const { recorder, nativeRecorder, fileStore } = await startTestRecording();

  await recorder.stopRecording();

  expect(await fileStore.readBytes("note.m4a")).toEqual(AUDIO_BYTES);
  expect(nativeRecorder.file.exists).toBe(false);
});

test("the next launch removes the audio of a recording during which the app was killed", async () => {
  const { nativeRecorder } = await startTestRecording();
  expect(nativeRecorder.file.exists).toBe(true);

  removeTemporaryFiles();

  expect(nativeRecorder.file.exists).toBe(false);
});

test("the screen stays awake only during the recording", async () => {
  const { recorder } = await startTestRecording();
  expect(activateKeepAwakeAsync).toHaveBeenCalledWith("recording");
  expect(deactivateKeepAwake).not.toHaveBeenCalled();

  await recorder.stopRecording();

  expect(deactivateKeepAwake).toHaveBeenCalledWith("recording");
});

test("a recording that starts while the previous one stops stays in recording mode", async () => {
  const { recorder } = await startTestRecording();

  await Promise.all([recorder.stopRecording(), recorder.startRecording("next.m4a")]);

  expect(setAudioModeAsync).toHaveBeenLastCalledWith(expect.objectContaining({ allowsRecording: true }));
});

test("a failed start releases the microphone and restores the playback mode", async () => {
  const { recorder, nativeRecorder } = createTestRecorder();
  nativeRecorder.prepareToRecordAsync.mockRejectedValue(new Error("Failed to configure audio session"));

  await expect(recorder.startRecording("note.m4a")).rejects.toThrow("audio session");

  expect(nativeRecorder.release).toHaveBeenCalled();
  expect(setAudioModeAsync).toHaveBeenLastCalledWith({
    playsInSilentMode: true,
    interruptionMode: "doNotMix",
  });
});

test.each([
  [undefined, 0],
  [-160, 0],
  [-25, 0.5],
  [3, 1],
])("metering of %s dBFS is level %d", async (metering, expectedLevel) => {
  const { recorder, nativeRecorder } = await startTestRecording();

  nativeRecorder.status = { durationMillis: 100, metering };

  expect(recorder.getStatus().level).toBe(expectedLevel);
});

test("an interruption after 40 s keeps the duration that the system resets", async () => {
  const { recorder, nativeRecorder } = await startTestRecording();
  nativeRecorder.status = { durationMillis: 40_000 };
  recorder.getStatus();

  nativeRecorder.isRecording = false;
  nativeRecorder.status = { durationMillis: 0 };

  expect(recorder.getStatus()).toMatchObject({ isRecording: false, durationMs: 40_000 });
});

test("a native error ends the recording", async () => {
  const { recorder, nativeRecorder } = await startTestRecording();

  nativeRecorder.emit("recordingStatusUpdate", { isFinished: true, hasError: true, url: null });

  expect(recorder.getStatus().isRecording).toBe(false);
});

testOnPlatform("android", "a file without an audio track is not stored", async () => {
  const { recorder, nativeRecorder, fileStore } = await startTestRecording();
  nativeRecorder.hasStopError = true;

  await expect(recorder.stopRecording()).rejects.toThrow("no audio track");

  expect(await fileStore.listNames()).toEqual([]);
  expect(nativeRecorder.file.exists).toBe(false);
});
