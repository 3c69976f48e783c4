import type { Permission, PermissionStatus } from "@/services/interfaces/permission";
import type { PermissionKind } from "@/services/permissions/permissions";

export interface FakePermission extends Permission {
  getCurrentStatus(): PermissionStatus;
  setStatus(status: PermissionStatus): void;
  /** Makes the simulated user refuse the next prompt. By default they allow it. */
  denyNextRequest(): void;
}

export function createFakePermission(
  kind: PermissionKind,
  statuses: Map<string, PermissionStatus>,
): FakePermission {
  let nextAnswer: PermissionStatus = "granted";
  const getCurrentStatus = (): PermissionStatus => statuses.get(kind) ?? "requestable";

  return {
    getCurrentStatus,
    getStatus: async () => getCurrentStatus(),
    async request() {
      if (getCurrentStatus() === "requestable") statuses.set(kind, nextAnswer);
      nextAnswer = "granted";
      return getCurrentStatus();
    },
    setStatus(status) {
      statuses.set(kind, status);
    },
    denyNextRequest() {
      nextAnswer = "blocked";
    },
  };
}
