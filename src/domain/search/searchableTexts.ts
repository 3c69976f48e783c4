import type { TypedRecord } from "../records/records";

export type SearchField = "name" | "nickname" | "howWeMet" | "interest" | "fact" | "transcript";

export interface SearchableText {
  personId: string;
  field: SearchField;
  text: string;
}

export function getSearchableTexts({ type, record }: TypedRecord): SearchableText[] {
  switch (type) {
    case "person":
      return (["name", "nickname", "howWeMet"] as const).flatMap((field) =>
        record[field] ? [{ personId: record.id, field, text: record[field] }] : [],
      );
    case "fact":
      return [
        {
          personId: record.personId,
          field: record.kind === "interest" ? "interest" : "fact",
          text: record.text,
        },
      ];
    case "note":
      return [{ personId: record.personId, field: "transcript", text: record.transcript }];
    default:
      return [];
  }
}
