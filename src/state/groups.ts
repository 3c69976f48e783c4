import { useQuery } from "@tanstack/react-query";

import type { VisibleGroup } from "@/domain/groups/mergeSameNamedGroups";
import { listGroups } from "@/services/groups/groupReads";
import { type GroupSummary, listGroupSummaries } from "@/services/groups/listGroupSummaries";
import {
  createGroup,
  deleteGroup,
  type GroupRename,
  type MembershipUpdate,
  renameGroup,
  updateMemberships,
} from "@/services/groups/manageGroups";

import { useServices } from "./services";
import { type ServiceMutation, type ServiceMutationOptions, useServiceMutation } from "./useServiceMutation";

export function useGroups(): VisibleGroup[] | undefined {
  const services = useServices();
  return useQuery({ queryKey: ["groups"], queryFn: () => listGroups(services) }).data;
}

export function useGroupSummaries(): GroupSummary[] | undefined {
  const services = useServices();
  return useQuery({ queryKey: ["groupSummaries"], queryFn: () => listGroupSummaries(services) }).data;
}

/** Returns null when the group does not exist. */
export function useGroupSummary(groupId: string): GroupSummary | null | undefined {
  const groups = useGroupSummaries();
  return groups && (groups.find(({ recordIds }) => recordIds.includes(groupId)) ?? null);
}

export function useCreateGroup(options?: ServiceMutationOptions): ServiceMutation<string, VisibleGroup> {
  return useServiceMutation(createGroup, options);
}

export function useRenameGroup(): ServiceMutation<GroupRename> {
  return useServiceMutation(renameGroup, { errorDisplay: "inline" });
}

export function useDeleteGroup(): ServiceMutation<VisibleGroup> {
  return useServiceMutation(deleteGroup);
}

export function useUpdateMemberships(): ServiceMutation<MembershipUpdate> {
  return useServiceMutation(updateMemberships);
}
