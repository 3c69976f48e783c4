import { Mutex } from "async-mutex";
import { difference } from "es-toolkit";
import { ExpoSpeechRecognitionModule } from "expo-speech-recognition";
import { Platform } from "react-native";

import { chooseLocale } from "@/domain/dictation/chooseLocale";
import type { FileStore } from "@/services/interfaces/fileStore";
import {
  type Transcriber,
  TranscriptionError,
  type TranscriptionRequest,
} from "@/services/interfaces/transcriber";

import { createPermission } from "../permission";
import { recognizeFile } from "./recognizeFile";

/**
 * Empty below Android 13, where on-device recognition is only a preference, and on a phone without an on-device
 * recognizer. On iOS the list is correct only with the patch in patches/.
 */
async function listInstalledLocales(): Promise<string[]> {
  const { installedLocales } = await ExpoSpeechRecognitionModule.getSupportedLocales({});
  return installedLocales;
}

async function listDownloadableLocales(): Promise<string[]> {
  if (Platform.OS === "ios") return [];
  const { locales, installedLocales } = await ExpoSpeechRecognitionModule.getSupportedLocales({});
  return difference(locales, installedLocales);
}

export function createTranscriber(fileStore: FileStore): Transcriber {
  const mutex = new Mutex();

  async function transcribeOnDevice(request: TranscriptionRequest): Promise<string> {
    try {
      const locale = chooseLocale(request.locale, await listInstalledLocales());
      if (locale === null) throw new TranscriptionError("modelUnavailable");
      return await recognizeFile(fileStore.getUri(request.fileName), { ...request, locale });
    } catch (error) {
      throw error instanceof TranscriptionError ? error : new TranscriptionError("unknown", { cause: error });
    }
  }

  return {
    permission: createPermission(
      () => ExpoSpeechRecognitionModule.getSpeechRecognizerPermissionsAsync(),
      () => ExpoSpeechRecognitionModule.requestSpeechRecognizerPermissionsAsync(),
    ),
    listInstalledLocales,
    listDownloadableLocales,
    async downloadModel(locale) {
      await ExpoSpeechRecognitionModule.androidTriggerOfflineModelDownload({ locale });
    },
    transcribe: (request) => mutex.runExclusive(() => transcribeOnDevice(request)),
  };
}
