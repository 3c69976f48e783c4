import { getSearchableTexts } from "@/domain/search/searchableTexts";
import { toSearchText } from "@/domain/search/searchText";

import { isOneOf, upsertRows } from "../database/bulkQueries";
import type { QueryRunner } from "../database/database";
import { searchEntries } from "../database/schema/searchTables";
import type { ChangeSet } from "../records/changeSet";

export async function updateSearchIndex(
  db: QueryRunner,
  { storedRecords, deletedIds }: ChangeSet,
): Promise<void> {
  const rows = [...storedRecords].flatMap(([recordId, typedRecord]) =>
    getSearchableTexts(typedRecord).map(({ personId, field, text }) => ({
      recordId,
      field,
      personId,
      normalizedText: toSearchText(text),
    })),
  );
  await db
    .delete(searchEntries)
    .where(isOneOf(searchEntries.recordId, [...storedRecords.keys(), ...deletedIds]));
  await upsertRows(db, searchEntries, rows);
}
