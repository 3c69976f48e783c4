import type { PermissionResponse } from "expo";

import type { Permission, PermissionStatus } from "@/services/interfaces/permission";

function toPermissionStatus({ status, granted, canAskAgain }: PermissionResponse): PermissionStatus {
  if (status === "granted") return "granted";
  // Android reports `granted` with `status: "denied"` when notifications are switched off in Settings.
  return canAskAgain && !granted ? "requestable" : "blocked";
}

export function createPermission(
  getResponse: () => Promise<PermissionResponse>,
  requestResponse: () => Promise<PermissionResponse>,
): Permission {
  return {
    getStatus: async () => toPermissionStatus(await getResponse()),
    request: async () => toPermissionStatus(await requestResponse()),
  };
}
