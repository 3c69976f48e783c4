import { useQuery } from "@tanstack/react-query";

import type { VisibleGroup } from "@/domain/groups/mergeSameNamedGroups";
import { listGroups } from "@/services/groups/groupReads";

import { useServices } from "./services";

export function useGroups(): VisibleGroup[] | undefined {
  const services = useServices();
  return useQuery({ queryKey: ["groups"], queryFn: () => listGroups(services) }).data;
}
