import SqliteDatabase from "better-sqlite3";

import type { SqlConnection, SqlValue } from "@/services/interfaces/sqlConnection";

/** Real SQLite for tests and benchmarks. `path` is a file, or ":memory:". */
export function openNodeSqlConnection(path: string): SqlConnection {
  const database = new SqliteDatabase(path);
  return {
    executeScript: async (sql) => void database.exec(sql),
    async executeStatement(sql, parameters) {
      const statement = database.prepare(sql);
      if (statement.reader) return statement.raw().all(parameters) as SqlValue[][];
      statement.run(parameters);
      return [];
    },
    close: async () => void database.close(),
  };
}
