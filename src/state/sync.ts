import { useQuery, useQueryClient } from "@tanstack/react-query";
import { useEffect } from "react";

import type { SyncStatus } from "@/domain/sync/syncStatus";
import {
  chooseSyncDirectory,
  confirmSyncLocation,
  disconnectSyncDirectory,
} from "@/services/sync/changeSyncLocation";
import { deleteAllData } from "@/services/sync/deleteAllData";

import { useServices } from "./services";
import { type ServiceMutation, useServiceMutation } from "./useServiceMutation";

const STATUS_QUERY = { queryKey: ["syncStatus"] };
/** Keeps "2 minutes ago" current. */
const STATUS_REFRESH_INTERVAL_MS = 60_000;

export function useSyncStatus(): SyncStatus | undefined {
  const { sync } = useServices();
  const queryClient = useQueryClient();

  useEffect(() => {
    // A running read is awaited and then repeated. Cancelling it could leave a long pass without any status.
    async function refreshStatus(): Promise<void> {
      const wasReading = queryClient.isFetching(STATUS_QUERY) > 0;
      await queryClient.refetchQueries(STATUS_QUERY, { cancelRefetch: false });
      if (wasReading) await queryClient.refetchQueries(STATUS_QUERY, { cancelRefetch: false });
    }
    return sync.subscribe(() => void refreshStatus());
  }, [sync, queryClient]);

  return useQuery({ ...STATUS_QUERY, queryFn: sync.getStatus, refetchInterval: STATUS_REFRESH_INTERVAL_MS })
    .data;
}

export function useSyncNow(): ServiceMutation<void, SyncStatus> {
  return useServiceMutation(async ({ sync }) => {
    await sync.syncNow();
    return sync.getStatus();
  });
}

export function useConfirmSyncLocation(): ServiceMutation {
  return useServiceMutation(confirmSyncLocation);
}

export function useChooseSyncDirectory(): ServiceMutation {
  return useServiceMutation(chooseSyncDirectory);
}

export function useDisconnectSyncDirectory(): ServiceMutation {
  return useServiceMutation(disconnectSyncDirectory);
}

export function useDeleteAllData(): ServiceMutation<string, boolean> {
  return useServiceMutation(deleteAllData, { errorDisplay: "inline" });
}
