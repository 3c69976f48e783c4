import {
  type ExpoSpeechRecognitionErrorCode,
  type ExpoSpeechRecognitionErrorEvent,
  ExpoSpeechRecognitionModule,
  type ExpoSpeechRecognitionOptions,
  type ExpoSpeechRecognitionResultEvent,
} from "expo-speech-recognition";
import { Platform } from "react-native";

import type { TranscriptionFailureReason } from "@/domain/notes/noteDraft";
import { TranscriptionError, type TranscriptionRequest } from "@/services/interfaces/transcriber";

import { applyResult, joinUtterances, type Utterance } from "./utterances";
import { CHANNEL_COUNT, SAMPLE_RATE_HZ } from "../audio/audioFormat";

/** Apple's documented limit for `contextualStrings`. */
const MAX_KNOWN_NAME_COUNT = 100;
/** Added to the audio's duration. It covers loading the model. */
const BASE_TIMEOUT_MS = 30_000;

const FAILURE_REASONS: Partial<Record<ExpoSpeechRecognitionErrorCode, TranscriptionFailureReason>> = {
  "language-not-supported": "modelUnavailable",
  "not-allowed": "permissionDenied",
  // iOS: Dictation is off or has no assets. Android: ERROR_INSUFFICIENT_PERMISSIONS.
  "service-not-allowed": Platform.OS === "ios" ? "modelUnavailable" : "permissionDenied",
};

function createOptions(
  uri: string,
  { locale, knownNames }: TranscriptionRequest,
): ExpoSpeechRecognitionOptions {
  return {
    lang: locale,
    requiresOnDeviceRecognition: true,
    audioSource: { uri, sampleRate: SAMPLE_RATE_HZ, audioChannels: CHANNEL_COUNT },
    continuous: true,
    interimResults: true,
    maxAlternatives: 1,
    addsPunctuation: true,
    contextualStrings: knownNames.slice(0, MAX_KNOWN_NAME_COUNT),
    iosTaskHint: "dictation",
  };
}

function toUtterance({ isFinal, results }: ExpoSpeechRecognitionResultEvent): Utterance {
  const { transcript = "", confidence = 0 } = results[0] ?? {};
  // iOS 16 and 17 set `isFinal` only at the end of the file, but score an utterance as soon as it is complete.
  return { text: transcript, isComplete: isFinal || (Platform.OS === "ios" && confidence > 0) };
}

/** The native module has one recognizer, and its events name no request, so calls must not overlap. */
export function recognizeFile(uri: string, request: TranscriptionRequest): Promise<string> {
  let subscriptions: { remove(): void }[] = [];
  let timeout: ReturnType<typeof setTimeout> | undefined;

  const recognition = new Promise<string>((resolve, reject) => {
    let utterances: readonly Utterance[] = [];
    let hasStarted = false;

    function handleResult(event: ExpoSpeechRecognitionResultEvent): void {
      utterances = applyResult(utterances, toUtterance(event));
      request.onPartialTranscript(joinUtterances(utterances));
    }

    function finishRecognition(): void {
      if (utterances.length > 0) resolve(joinUtterances(utterances));
      else reject(new TranscriptionError("noSpeech"));
    }

    function handleError({ error: code, message }: ExpoSpeechRecognitionErrorEvent): void {
      // Only the previous call's timeout aborts.
      if (code === "aborted") return;
      // Silence after the last word is reported as an error too.
      if (code === "no-speech" || code === "speech-timeout") return finishRecognition();
      const cause = Object.assign(new Error(message), { code });
      reject(new TranscriptionError(FAILURE_REASONS[code] ?? "unknown", { cause }));
    }

    subscriptions = [
      ExpoSpeechRecognitionModule.addListener("audiostart", () => {
        hasStarted = true;
      }),
      ExpoSpeechRecognitionModule.addListener("result", handleResult),
      ExpoSpeechRecognitionModule.addListener("nomatch", () => handleResult({ isFinal: true, results: [] })),
      ExpoSpeechRecognitionModule.addListener("error", handleError),
      ExpoSpeechRecognitionModule.addListener("end", () => {
        // An `end` before `audiostart` belongs to the previous call.
        if (hasStarted) finishRecognition();
      }),
    ];
    const timeoutMs = BASE_TIMEOUT_MS + request.durationSec * 1000;
    timeout = setTimeout(() => {
      reject(new TranscriptionError("unknown", { cause: new Error(`No end event: timeoutMs=${timeoutMs}`) }));
      ExpoSpeechRecognitionModule.abort();
    }, timeoutMs);
    ExpoSpeechRecognitionModule.start(createOptions(uri, request));
  });

  return recognition.finally(() => {
    clearTimeout(timeout);
    subscriptions.forEach((subscription) => subscription.remove());
  });
}
