import type { ReactElement } from "react";

import { DeleteAllForm } from "@/components/sync/DeleteAllForm";
import { DeleteAllResult } from "@/components/sync/DeleteAllResult";
import { Screen } from "@/components/ui/Screen";
import { useDeleteAllData, useSyncStatus } from "@/state/sync";

export default function DeleteDataRoute(): ReactElement {
  const status = useSyncStatus();
  const { mutateAsync: deleteAllData, data: isDeleted } = useDeleteAllData();
  if (!status) return <Screen />;
  return isDeleted ? (
    <DeleteAllResult status={status} />
  ) : (
    <DeleteAllForm status={status} onSubmit={deleteAllData} />
  );
}
