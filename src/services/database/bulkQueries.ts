import { getTableColumns, type SQL, sql } from "drizzle-orm";
import { toSnakeCase } from "drizzle-orm/casing";
import type { SQLiteColumn, SQLiteTable } from "drizzle-orm/sqlite-core";

import type { QueryRunner } from "./database";

// Both functions bind their list as one JSON parameter. That avoids SQLite's limit on the parameter count,
// and drizzle's cost per parameter, which dominates bulk writes on an engine without a JIT.

/** The condition `column IN (values)`, for any number of values. */
export function isOneOf(column: SQLiteColumn, values: readonly string[]): SQL {
  return sql`${column} IN (SELECT value FROM json_each(${JSON.stringify(values)}))`;
}

/** Inserts `rows`, and replaces those whose primary key exists. */
export async function upsertRows<Table extends SQLiteTable>(
  db: QueryRunner,
  table: Table,
  rows: readonly Table["$inferSelect"][],
): Promise<void> {
  if (rows.length === 0) return;
  const columns: [string, SQLiteColumn][] = Object.entries(getTableColumns(table));
  const tuples = rows.map((row: Record<string, unknown>) =>
    columns.map(([key, column]) => (row[key] === null ? null : column.mapToDriverValue(row[key]))),
  );
  const columnNames = columns.map(([key]) => `"${toSnakeCase(key)}"`).join(", ");
  const tupleElements = columns.map((_column, index) => `value ->> ${index}`).join(", ");
  await db.run(
    sql`INSERT OR REPLACE INTO ${table} (${sql.raw(columnNames)})
        SELECT ${sql.raw(tupleElements)} FROM json_each(${JSON.stringify(tuples)})`,
  );
}
