import { useQuery, type UseQueryResult } from "@tanstack/react-query";

import type { DictationLanguages } from "@/domain/dictation/dictationLanguages";
import { downloadDictationLanguage, listDictationLanguages } from "@/services/dictation/dictationLanguages";

import { useServices } from "./services";
import { type ServiceMutation, useServiceMutation } from "./useServiceMutation";

/** A failure of the system's speech service is returned, so that the rest of the screen keeps working. */
export function useDictationLanguages(): UseQueryResult<DictationLanguages> {
  const services = useServices();
  return useQuery({
    queryKey: ["dictationLanguages"],
    queryFn: () => listDictationLanguages(services),
    throwOnError: false,
  });
}

export function useDownloadDictationLanguage(): ServiceMutation<string> {
  return useServiceMutation(downloadDictationLanguage);
}
