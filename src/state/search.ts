import { keepPreviousData, useQuery } from "@tanstack/react-query";

import { searchPeople, type SearchRequest, type SearchResponse } from "@/services/search/searchPeople";

import { useServices } from "./services";

/** Keeps the previous response on screen until the next one arrives. */
export function useSearchResponse(request: SearchRequest): SearchResponse | undefined {
  const services = useServices();
  return useQuery({
    queryKey: ["search", request],
    queryFn: () => searchPeople(services, request),
    placeholderData: keepPreviousData,
  }).data;
}
