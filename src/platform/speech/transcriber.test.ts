import { ExpoSpeechRecognitionModule } from "expo-speech-recognition";
import { Platform } from "react-native";

import type { TranscriptionRequest } from "@/services/interfaces/transcriber";

import { createTranscriber } from "./transcriber";
import type { NativeEventSource } from "../../../test/support/nativeEventSource";
import { testOnPlatform } from "../../../test/support/platformTests";
import { createFileStore } from "../files/fileStore";

jest.mock("expo-speech-recognition", () => {
  const { NativeEventSource } = jest.requireActual("../../../test/support/nativeEventSource");
  const functions = { start: jest.fn(), abort: jest.fn(), getSupportedLocales: jest.fn() };
  return { ExpoSpeechRecognitionModule: Object.assign(new NativeEventSource(), functions) };
});

type NativeEvent = [name: string, payload?: object];

const nativeModule = jest.mocked(ExpoSpeechRecognitionModule);
const eventSource = ExpoSpeechRecognitionModule as unknown as NativeEventSource;

const AUDIO_START: NativeEvent = ["audiostart", { uri: null }];
const NO_MATCH: NativeEvent = ["nomatch"];
const END: NativeEvent = ["end"];
const REQUEST: TranscriptionRequest = {
  fileName: "note.m4a",
  durationSec: 8,
  locale: "en-GB",
  knownNames: ["Lena"],
  onPartialTranscript: () => {},
};

function createInterimEvent(transcript: string, confidence = 0): NativeEvent {
  return ["result", { isFinal: false, results: [{ transcript, confidence, segments: [] }] }];
}

function createFinalEvent(transcript: string): NativeEvent {
  return ["result", { isFinal: true, results: [{ transcript, confidence: 0.9, segments: [] }] }];
}

function createErrorEvent(error: string): NativeEvent {
  return ["error", { error, message: "Native message" }];
}

function emitOnNextStart(events: NativeEvent[]) {
  nativeModule.start.mockImplementationOnce(() => {
    setImmediate(() => events.forEach((event) => eventSource.emit(...event)));
  });
}

function transcribe(overrides: Partial<TranscriptionRequest> = {}) {
  return createTranscriber(createFileStore()).transcribe({ ...REQUEST, ...overrides });
}

beforeEach(() => {
  jest.useRealTimers();
  nativeModule.start.mockReset();
  nativeModule.getSupportedLocales.mockResolvedValue({
    locales: ["de-DE", "en-US"],
    installedLocales: ["en-US"],
  });
});

describe('"Met Lena", a 4 s pause, "she loves ceramics" gives both parts once', () => {
  const firstPart = [AUDIO_START, createInterimEvent("Met"), createInterimEvent("Met Lena")];
  const sequences: ["ios" | "android", string, NativeEvent[]][] = [
    [
      "ios",
      "iOS 16 and 17 restart the text without a final result",
      [createInterimEvent("she"), createFinalEvent("she loves ceramics")],
    ],
    [
      "ios",
      "iOS 16 and 17 score the first part and restart with a longer text",
      [
        createInterimEvent("Met Lena", 0.9),
        createInterimEvent("she loves"),
        createFinalEvent("she loves ceramics"),
      ],
    ],
    [
      "ios",
      "iOS 16 and 17 score the first part and extend it",
      [
        createInterimEvent("Met Lena.", 0.9),
        createInterimEvent("Met Lena she"),
        createFinalEvent("Met Lena she loves ceramics"),
      ],
    ],
    [
      "ios",
      "iOS 18 sends a final result per utterance and then an empty one",
      [
        createFinalEvent("Met Lena"),
        createInterimEvent(" she"),
        createFinalEvent(" she loves ceramics"),
        ["result", { isFinal: true, results: [] }],
      ],
    ],
    [
      "android",
      "Android sends a final result per segment and nomatch for the pause",
      [
        createFinalEvent("Met Lena"),
        NO_MATCH,
        createInterimEvent(" she"),
        createFinalEvent(" she loves ceramics"),
      ],
    ],
  ];

  for (const [platform, title, events] of sequences) {
    testOnPlatform(platform, `when ${title}`, async () => {
      emitOnNextStart([...firstPart, ...events, END]);

      expect(await transcribe()).toBe("Met Lena she loves ceramics");
    });
  }
});

test("recognition is on-device, in an installed locale, at the recorder's sample rate", async () => {
  emitOnNextStart([AUDIO_START, createFinalEvent("Met Lena"), END]);

  await transcribe();

  expect(nativeModule.start.mock.lastCall?.[0]).toMatchObject({
    requiresOnDeviceRecognition: true,
    lang: "en-US",
    contextualStrings: ["Lena"],
    audioSource: { uri: createFileStore().getUri("note.m4a"), sampleRate: 16_000, audioChannels: 1 },
  });
});

test("recognition never starts for a language without an on-device model", async () => {
  await expect(transcribe({ locale: "de-DE" })).rejects.toMatchObject({ reason: "modelUnavailable" });
  expect(nativeModule.start).not.toHaveBeenCalled();
});

test("recognition never starts when the installed models cannot be listed", async () => {
  nativeModule.getSupportedLocales.mockRejectedValue(new Error("error_14"));

  await expect(transcribe()).rejects.toMatchObject({ reason: "unknown" });
  expect(nativeModule.start).not.toHaveBeenCalled();
});

test("a partial transcript includes the earlier utterances", async () => {
  const onPartialTranscript = jest.fn();
  emitOnNextStart([AUDIO_START, createFinalEvent("Met Lena"), createInterimEvent("she"), END]);

  await transcribe({ onPartialTranscript });

  expect(onPartialTranscript.mock.calls).toEqual([["Met Lena"], ["Met Lena she"]]);
});

test("silence fails with noSpeech", async () => {
  emitOnNextStart([AUDIO_START, NO_MATCH, END]);

  await expect(transcribe()).rejects.toMatchObject({ reason: "noSpeech" });
});

test("silence after the last word keeps the transcript", async () => {
  emitOnNextStart([AUDIO_START, createFinalEvent("Met Lena"), NO_MATCH, createErrorEvent("no-speech"), END]);

  expect(await transcribe()).toBe("Met Lena");
});

test("a lost speech process fails instead of returning part of the note", async () => {
  emitOnNextStart([AUDIO_START, createFinalEvent("Met Lena"), createErrorEvent("network"), END]);

  await expect(transcribe()).rejects.toMatchObject({ reason: "unknown" });
});

test.each([
  ["not-allowed", "permissionDenied"],
  ["language-not-supported", "modelUnavailable"],
  ["service-not-allowed", Platform.OS === "ios" ? "modelUnavailable" : "permissionDenied"],
  ["speech-timeout", "noSpeech"],
  ["busy", "unknown"],
])("the error %s without an end event fails with %s", async (errorCode, expectedReason) => {
  emitOnNextStart([createErrorEvent(errorCode)]);

  await expect(transcribe()).rejects.toMatchObject({ reason: expectedReason });
});

test("late events of an aborted recognition do not end the next one", async () => {
  emitOnNextStart([createErrorEvent("aborted"), END, END, AUDIO_START, createFinalEvent("Met Lena"), END]);

  expect(await transcribe()).toBe("Met Lena");
});

test("concurrent requests each get their own transcript", async () => {
  const transcriber = createTranscriber(createFileStore());
  emitOnNextStart([AUDIO_START, createFinalEvent("Met Lena"), END]);
  emitOnNextStart([AUDIO_START, createFinalEvent("Call Piet"), END]);

  const transcripts = await Promise.all([transcriber.transcribe(REQUEST), transcriber.transcribe(REQUEST)]);

  expect(transcripts).toEqual(["Met Lena", "Call Piet"]);
});

test("a recognition that never ends is aborted", async () => {
  jest.useFakeTimers();
  emitOnNextStart([AUDIO_START]);

  const failure = transcribe().catch((error) => error);
  await jest.runAllTimersAsync();

  expect(await failure).toMatchObject({ reason: "unknown" });
  expect(nativeModule.abort).toHaveBeenCalledTimes(1);
});

test("only Android offers models to download", async () => {
  const locales = await createTranscriber(createFileStore()).listDownloadableLocales();

  expect(locales).toEqual(Platform.OS === "android" ? ["de-DE"] : []);
});
