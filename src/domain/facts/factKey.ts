import type { Fact } from "../records/records";
import { normalizeText } from "../text/normalizeText";

/** Two facts with the same key are duplicates. Stories and details look alike, so they share their keys. */
export function getFactKey({ kind, text }: Pick<Fact, "kind" | "text">): string {
  return `${kind === "interest" ? "interest" : "fact"}:${normalizeText(text)}`;
}
