import { useQuery } from "@tanstack/react-query";

import type { NoteDraft } from "@/domain/notes/noteDraft";
import { listDrafts } from "@/services/notes/drafts";

import { useServices } from "./services";

export function useDrafts(): NoteDraft[] | undefined {
  const services = useServices();
  return useQuery({ queryKey: ["drafts"], queryFn: () => listDrafts(services) }).data;
}
