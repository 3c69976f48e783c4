import { useQuery } from "@tanstack/react-query";

import { useServices } from "./services";

/** Returns null when the file has not been downloaded to this device yet. */
export function useMediaFileUri(fileName: string): string | null | undefined {
  const { fileStore } = useServices();
  return useQuery({
    queryKey: ["mediaFileUri", fileName],
    queryFn: async () =>
      (await fileStore.getSizeBytes(fileName)) === null ? null : fileStore.getUri(fileName),
  }).data;
}
