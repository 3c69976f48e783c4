import type { SqlConnection } from "../interfaces/sqlConnection";

export async function runTransaction<Result>(
  connection: SqlConnection,
  task: () => Promise<Result>,
): Promise<Result> {
  await connection.executeScript("BEGIN IMMEDIATE");
  try {
    const result = await task();
    await connection.executeScript("COMMIT");
    return result;
  } catch (error) {
    // After a full disk SQLite may have rolled back by itself. ROLLBACK then fails, and must not hide the cause.
    await connection.executeScript("ROLLBACK").catch((rollbackError: unknown) => {
      throw new Error(`ROLLBACK failed: ${String(rollbackError)}`, { cause: error });
    });
    throw error;
  }
}
