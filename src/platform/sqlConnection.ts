import { openDatabaseAsync } from "expo-sqlite";

import type { SqlConnection, SqlValue } from "@/services/interfaces/sqlConnection";

export async function openSqlConnection(): Promise<SqlConnection> {
  const database = await openDatabaseAsync("afterword.db");
  return {
    executeScript: (sql) => database.execAsync(sql),
    async executeStatement(sql, parameters) {
      const statement = await database.prepareAsync(sql);
      try {
        const result = await statement.executeForRawResultAsync<Record<string, SqlValue>>(parameters);
        return await result.getAllAsync();
      } finally {
        await statement.finalizeAsync();
      }
    },
    close: () => database.closeAsync(),
  };
}
