import { primaryKey, sqliteTable, text } from "drizzle-orm/sqlite-core";

import type { SearchField } from "@/domain/search/searchableTexts";

/** Derived from the records by `updateSearchIndex`. */
export const searchEntries = sqliteTable(
  "search_entries",
  {
    recordId: text().notNull(),
    field: text().$type<SearchField>().notNull(),
    personId: text().notNull(),
    normalizedText: text().notNull(),
  },
  (table) => [primaryKey({ columns: [table.recordId, table.field] })],
);
