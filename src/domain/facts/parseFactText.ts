import { factTextSchema, interestSchema } from "../inputSchemas";
import type { Fact } from "../records/records";
import { parseInput } from "../validation";

export function parseFactText({ kind, text }: Pick<Fact, "kind" | "text">): string {
  return parseInput(kind === "interest" ? interestSchema : factTextSchema, text);
}
