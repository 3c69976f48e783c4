import { sumBy } from "es-toolkit";

import type { DateMention } from "./dateMention";
import { addCalendarDays } from "../../dates/calendarDate";
import { DATE_WORD, getToken, matchPhrase, mergeTokens, type Token } from "../text/token";
import { DATE_REFERENCES, REFERENCE_DAY_OFFSETS } from "../vocabulary/dateWords";
import { createWordSet } from "../vocabulary/wordSet";

/** Any other word may continue the phrase: "the day before mine", "the same day as Tom". */
const PHRASE_TERMINATORS = createWordSet(`. , and so but to i`);

function resolveReference(phrase: readonly Token[], antecedent: DateMention): DateMention {
  const dayCount = sumBy(phrase, ({ word }) => REFERENCE_DAY_OFFSETS.get(word) ?? 0);
  return {
    ...antecedent,
    form: "reference",
    futureDate: addCalendarDays(antecedent.futureDate, dayCount),
    pastDate: addCalendarDays(antecedent.pastDate, dayCount),
    hasYear: false,
  };
}

/** Resolves "that day" and "the day before" against the latest date, when that date names one day. */
export function markDateReferences(tokens: readonly Token[]): Token[] {
  const markedTokens = [...tokens];
  let antecedent: DateMention | null = null;
  for (let index = 0; index < markedTokens.length; index++) {
    const { date } = getToken(markedTokens, index);
    if (date) antecedent = date.form === "month" || date.form === "period" ? null : date;
    if (!antecedent) continue;
    const length = matchPhrase(markedTokens, index, DATE_REFERENCES);
    if (length === 0 || !PHRASE_TERMINATORS.has(getToken(markedTokens, index + length).word)) continue;
    const phrase = markedTokens.slice(index, index + length);
    markedTokens.splice(index, length, {
      ...mergeTokens(phrase, DATE_WORD),
      date: resolveReference(phrase, antecedent),
    });
  }
  return markedTokens;
}
