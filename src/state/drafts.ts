import { useQuery } from "@tanstack/react-query";

import type { NoteDraft } from "@/domain/notes/noteDraft";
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
