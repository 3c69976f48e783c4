import { keepPreviousData, skipToken, useQuery } from "@tanstack/react-query";

import type { PersonSummary } from "@/domain/people/personSummary";
import { getPersonSummary, listPeopleByName } from "@/services/people/personSummaries";

import { useServices } from "./services";

/** Returns null when the person does not exist, and undefined while loading or without `personId`. */
export function usePersonSummary(personId: string | null): PersonSummary | null | undefined {
  const services = useServices();
  return useQuery({
    queryKey: ["personSummary", personId],
    queryFn: personId === null ? skipToken : () => getPersonSummary(services, personId),
  }).data;
}

export function usePeopleByName(nameQuery: string, limit: number): PersonSummary[] | undefined {
  const services = useServices();
  return useQuery({
    queryKey: ["peopleByName", nameQuery, limit],
    queryFn: () => listPeopleByName(services, nameQuery, limit),
    placeholderData: keepPreviousData,
  }).data;
}
