import { openSqlConnection } from "@/platform/sqlConnection";
import type { SqlConnection } from "@/services/interfaces/sqlConnection";

import { PersistentMap } from "./PersistentMap";

const launchFaults = new PersistentMap<true>("databaseFaults");

export const statementFaults = { isFailing: false };

export function restartWithFailingDatabase(): void {
  launchFaults.set("open", true);
  location.reload();
}

/** Opens the real database, with the faults that the control panel has set. */
export async function openPreviewSqlConnection(): Promise<SqlConnection> {
  if (launchFaults.delete("open")) throw new Error("Simulated failure: operation=open");
  const connection = await openSqlConnection();
  return {
    ...connection,
    async executeStatement(sql, parameters) {
      if (statementFaults.isFailing) throw new Error("Simulated failure: operation=executeStatement");
      return connection.executeStatement(sql, parameters);
    },
  };
}
