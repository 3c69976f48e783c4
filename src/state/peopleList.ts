import { keepPreviousData, useQuery } from "@tanstack/react-query";

import { findNearestEvent, type NearestEvent } from "@/services/people/findNearestEvent";
import { listPeople, type PeopleRequest, type PersonListItem } from "@/services/people/listPeople";

import { useToday } from "./dates";
import { useServices } from "./services";

export function usePeopleList(request: PeopleRequest): PersonListItem[] | undefined {
  const services = useServices();
  return useQuery({
    queryKey: ["peopleList", request],
    queryFn: () => listPeople(services, request),
    placeholderData: keepPreviousData,
  }).data;
}

export function useHasPeople(): boolean | undefined {
  const items = usePeopleList({ limit: 1 });
  return items && items.length > 0;
}

export function useNearestEvent(): NearestEvent | null | undefined {
  const services = useServices();
  const today = useToday();
  return useQuery({ queryKey: ["nearestEvent", today], queryFn: () => findNearestEvent(services, today) })
    .data;
}
