import { casual as monthFirstParser, GB as dayFirstParser } from "chrono-node/en";

import type { DateMention } from "./dateMention";
import { calendarDateSchema, toCalendarDate, toLocalInstant } from "../../dates/calendarDate";
import type { ExtractionInput } from "../extraction";

const MONTH_FIRST_LOCALE_PATTERN = /^en(?:[-_](?:US|CA|PH).*)?$/i;

/** Parses a date written as one word, such as "4/3/1991" or "2027-03-04". */
export function parseWrittenDate(text: string, { recordedOn, locale }: ExtractionInput): DateMention | null {
  const [monthFirst, dayFirst] = [monthFirstParser, dayFirstParser].map((parser) =>
    parser
      .parse(text, toLocalInstant(recordedOn, "00:00"), { forwardDate: true })
      .find(({ start }) => start.isCertain("day")),
  );
  const prefersMonthFirst = locale === undefined || MONTH_FIRST_LOCALE_PATTERN.test(locale);
  const result = prefersMonthFirst ? (monthFirst ?? dayFirst) : (dayFirst ?? monthFirst);
  if (!result) return null;
  const date = toCalendarDate(result.date());
  if (!calendarDateSchema.safeParse(date).success) return null;
  return {
    form: "calendar",
    futureDate: date,
    pastDate: date,
    hasYear: result.start.isCertain("year"),
    isAmbiguous: locale === undefined && dayFirst !== undefined && toCalendarDate(dayFirst.date()) !== date,
  };
}
