import { UserFacingError } from "@/domain/errors";

import bundledMigrations from "./migrations/migrations";
import { runTransaction } from "./runTransaction";
import type { SqlConnection } from "../interfaces/sqlConnection";

const MIGRATION_SCRIPTS: string[] = Object.values(bundledMigrations.migrations);

/** Applies the pending migrations. `user_version` is the number applied, and changes in the same transaction. */
export async function migrateDatabase(connection: SqlConnection): Promise<void> {
  const rows = await connection.executeStatement("PRAGMA user_version", []);
  const appliedCount = Number(rows[0]?.[0]);
  if (appliedCount === MIGRATION_SCRIPTS.length) return;
  if (appliedCount > MIGRATION_SCRIPTS.length) {
    throw new UserFacingError("Your notes were saved by a newer Afterword. Update the app to open them.");
  }

  await runTransaction(connection, async () => {
    for (const script of MIGRATION_SCRIPTS.slice(appliedCount)) await connection.executeScript(script);
    await connection.executeScript(`PRAGMA user_version = ${MIGRATION_SCRIPTS.length}`);
  });
}
