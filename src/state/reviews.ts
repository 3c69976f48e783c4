import { useQuery } from "@tanstack/react-query";
import { useState } from "react";

import type { CalendarDate } from "@/domain/dates/calendarDate";
import type { VisibleGroup } from "@/domain/groups/mergeSameNamedGroups";
import type { Review } from "@/domain/review/review";
import type { ReviewAction } from "@/domain/review/reviewEdits";
import { editReview, getReview, listSameDayGroups } from "@/services/notes/reviews";

import { useServices } from "./services";
import { type ServiceMutation, type ServiceMutationOptions, useServiceMutation } from "./useServiceMutation";

/**
 * Returns null when the draft does not exist. After Save or Discard it keeps returning the last review,
 * which the screen shows during its exit transition.
 */
export function useReview(draftId: string): Review | null | undefined {
  const services = useServices();
  const { data } = useQuery({ queryKey: ["review", draftId], queryFn: () => getReview(services, draftId) });
  const [lastReview, setLastReview] = useState(data);
  if (data && data !== lastReview) setLastReview(data);
  return lastReview?.draft.id === draftId ? lastReview : data;
}

export function useEditReview(
  draftId: string,
  options?: ServiceMutationOptions,
): ServiceMutation<ReviewAction> {
  return useServiceMutation((services, action) => editReview(services, draftId, action), options);
}

export function useSameDayGroups(date: CalendarDate): VisibleGroup[] | undefined {
  const services = useServices();
  return useQuery({ queryKey: ["sameDayGroups", date], queryFn: () => listSameDayGroups(services, date) })
    .data;
}
