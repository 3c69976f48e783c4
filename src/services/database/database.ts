import { Mutex } from "async-mutex";
import { DrizzleQueryError } from "drizzle-orm";
import { drizzle, type SqliteRemoteDatabase } from "drizzle-orm/sqlite-proxy";

import { migrateDatabase } from "./migrateDatabase";
import { runTransaction } from "./runTransaction";
import type { SqlConnection } from "../interfaces/sqlConnection";

/** Valid only inside the `read` or `transaction` callback that received it. */
export type QueryRunner = SqliteRemoteDatabase;

/**
 * One mutex serializes all callbacks, so no statement can join another caller's transaction.
 * The mutex is not reentrant: a callback passes its `db` on, and never calls these methods again.
 */
export interface Database {
  read<Result>(task: (db: QueryRunner) => Promise<Result>): Promise<Result>;
  /** For device-local tables. Records are written through `writeRecords`. */
  transaction<Result>(task: (db: QueryRunner) => Promise<Result>): Promise<Result>;
  /** Empties the write-ahead log, which otherwise keeps copies of deleted rows. */
  truncateJournal(): Promise<void>;
  close(): Promise<void>;
}

/** drizzle's message lists the query's parameters, and React logs any error that reaches an error boundary. */
async function runWithoutParametersInErrors<Result>(
  db: QueryRunner,
  task: (db: QueryRunner) => Promise<Result>,
): Promise<Result> {
  try {
    return await task(db);
  } catch (error) {
    throw error instanceof DrizzleQueryError ? error.cause : error;
  }
}

export async function openDatabase(connection: SqlConnection): Promise<Database> {
  try {
    // secure_delete overwrites deleted rows, instead of leaving them in free pages.
    await connection.executeScript("PRAGMA journal_mode = WAL; PRAGMA secure_delete = ON;");
    await migrateDatabase(connection);
  } catch (error) {
    await connection.close();
    throw error;
  }

  const mutex = new Mutex();
  const db = drizzle(
    async (sql, parameters, method) => {
      const rows = await connection.executeStatement(sql, parameters);
      // For "get", the proxy driver expects one row, or undefined, in place of the array of rows.
      return { rows: method === "get" ? (rows[0] as unknown[]) : rows };
    },
    // drizzle 0.45 reads `casing` only from the third parameter. The second is the unused batch callback.
    undefined,
    { casing: "snake_case" },
  );

  return {
    read: (task) => mutex.runExclusive(() => runWithoutParametersInErrors(db, task)),
    transaction: (task) =>
      mutex.runExclusive(() => runTransaction(connection, () => runWithoutParametersInErrors(db, task))),
    truncateJournal: () =>
      mutex.runExclusive(() => connection.executeScript("PRAGMA wal_checkpoint(TRUNCATE)")),
    close: () => mutex.runExclusive(() => connection.close()),
  };
}
