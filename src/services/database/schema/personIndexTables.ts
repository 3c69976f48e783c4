import { desc } from "drizzle-orm";
import { index, integer, primaryKey, sqliteTable, text } from "drizzle-orm/sqlite-core";

// Derived from the records by `updatePersonIndex`.

export const personIndex = sqliteTable(
  "person_index",
  {
    personId: text().primaryKey(),
    normalizedName: text().notNull(),
    normalizedGivenName: text().notNull(),
    normalizedNickname: text(),
    /** The two phonetic codes of the given name. */
    primaryPhoneticCode: text(),
    alternatePhoneticCode: text(),
    sortName: text().notNull(),
    /** The time of the newest note, or 0 without notes. */
    lastInteractionAt: integer().notNull(),
    lastNoteDate: text(),
    /** The newest photo. */
    photoId: text(),
  },
  (table) => [
    index("person_index_by_recency").on(desc(table.lastInteractionAt), table.sortName, table.personId),
    index("person_index_by_name").on(table.normalizedName),
    index("person_index_by_given_name").on(table.normalizedGivenName),
    index("person_index_by_nickname").on(table.normalizedNickname),
    index("person_index_by_primary_phonetic_code").on(table.primaryPhoneticCode),
    index("person_index_by_alternate_phonetic_code").on(table.alternatePhoneticCode),
  ],
);

/** `Person.groupIds` as rows. `groupId` can name a deleted group, so readers join `groups`. */
export const groupMembers = sqliteTable(
  "group_members",
  {
    groupId: text().notNull(),
    personId: text().notNull(),
  },
  (table) => [
    primaryKey({ columns: [table.groupId, table.personId] }),
    index("group_members_by_person").on(table.personId),
  ],
);
