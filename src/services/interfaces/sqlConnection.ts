export type SqlValue = string | number | null;

/** One SQLite connection. Callers serialize access; `openDatabase` does so with a mutex. */
export interface SqlConnection {
  /** Runs one or more statements that take no parameters. */
  executeScript(sql: string): Promise<void>;
  /** Runs one statement, and returns each result row as an array of column values. */
  executeStatement(sql: string, parameters: SqlValue[]): Promise<SqlValue[][]>;
  close(): Promise<void>;
}
