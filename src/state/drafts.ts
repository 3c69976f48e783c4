import { useQuery } from "@tanstack/react-query";

import type { NoteDraft } from "@/domain/notes/noteDraft";
import { findDownloadableDictationLocale } from "@/services/notes/dictationLocale";
import { discardDraft, listDrafts } from "@/services/notes/drafts";
import { resetTranscription } from "@/services/notes/processDraft";
import { createTypedDraft, startTyping } from "@/services/notes/typedDrafts";

import { useServices } from "./services";
import { type ServiceMutation, useServiceMutation } from "./useServiceMutation";

export function useDrafts(): NoteDraft[] | undefined {
  const services = useServices();
  return useQuery({ queryKey: ["drafts"], queryFn: () => listDrafts(services) }).data;
}

export function useCreateTypedDraft(): ServiceMutation<string | null, string> {
  return useServiceMutation(createTypedDraft);
}

export function useStartTyping(): ServiceMutation<string> {
  return useServiceMutation(startTyping);
}

export function useResetTranscription(): ServiceMutation<string> {
  return useServiceMutation(resetTranscription);
}

export function useDiscardDraft(): ServiceMutation<string> {
  return useServiceMutation(discardDraft);
}

export function useDownloadableDictationLocale(): string | null | undefined {
  const services = useServices();
  return useQuery({
    queryKey: ["downloadableDictationLocale"],
    queryFn: () => findDownloadableDictationLocale(services),
    // A phone without a recognizer rejects the call, and the user must still be able to type.
    throwOnError: false,
  }).data;
}

export function useDownloadSpeechModel(): ServiceMutation<string> {
  return useServiceMutation(({ transcriber }, locale) => transcriber.downloadModel(locale));
}
