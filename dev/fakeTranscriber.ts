import { delay } from "es-toolkit";

import type { TranscriptionFailureReason } from "@/domain/notes/noteDraft";
import type { FileStore } from "@/services/interfaces/fileStore";
import { type Transcriber, TranscriptionError } from "@/services/interfaces/transcriber";

import type { FakePermission } from "./fakePermission";
import { FAKE_AUDIO_HEADER } from "./fakeRecorder";

export interface FakeTranscriber extends Transcriber {
  permission: FakePermission;
  failureReason: TranscriptionFailureReason | null;
  installedLocales: string[];
  /** Non-empty on Android only. */
  downloadableLocales: string[];
  wordDelayMs: number;
}

export function createFakeTranscriber(fileStore: FileStore, permission: FakePermission): FakeTranscriber {
  const transcriber: FakeTranscriber = {
    permission,
    failureReason: null,
    installedLocales: ["en-GB", "en-US", "de-DE", "es-ES"],
    downloadableLocales: [],
    wordDelayMs: 0,
    listInstalledLocales: async () => transcriber.installedLocales,
    listDownloadableLocales: async () => transcriber.downloadableLocales,
    async downloadModel(locale) {
      transcriber.installedLocales = [...transcriber.installedLocales, locale];
      transcriber.downloadableLocales = transcriber.downloadableLocales.filter((other) => other !== locale);
    },
    async transcribe({ fileName, onPartialTranscript }) {
      if (permission.getCurrentStatus() !== "granted") throw new TranscriptionError("permissionDenied");
      if (transcriber.installedLocales.length === 0) throw new TranscriptionError("modelUnavailable");
      if (transcriber.failureReason) throw new TranscriptionError(transcriber.failureReason);

      const text = new TextDecoder()
        .decode(await fileStore.readBytes(fileName))
        .slice(FAKE_AUDIO_HEADER.length);
      if (text.trim() === "") throw new TranscriptionError("noSpeech");
      const words = text.split(" ");
      for (let wordCount = 1; wordCount <= words.length; wordCount++) {
        onPartialTranscript(words.slice(0, wordCount).join(" "));
        if (transcriber.wordDelayMs > 0) await delay(transcriber.wordDelayMs);
      }
      return text;
    },
  };
  return transcriber;
}
