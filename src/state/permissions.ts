import { useQuery } from "@tanstack/react-query";

import type { PermissionStatus } from "@/services/interfaces/permission";
import {
  getPermissionStatus,
  type PermissionKind,
  requestPermission,
} from "@/services/permissions/permissions";

import { useServices } from "./services";
import { type ServiceMutation, useServiceMutation } from "./useServiceMutation";

export function usePermissionStatus(kind: PermissionKind): PermissionStatus | undefined {
  const services = useServices();
  return useQuery({ queryKey: ["permission", kind], queryFn: () => getPermissionStatus(services, kind) })
    .data;
}

export function useRequestPermission(): ServiceMutation<PermissionKind, PermissionStatus> {
  return useServiceMutation(requestPermission);
}
