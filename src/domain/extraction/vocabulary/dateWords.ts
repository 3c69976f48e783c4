import { createPhraseList, createWordSet } from "./wordSet";

/** Numbers the entries of `words` from `firstValue`. Alternative spellings are joined by "/". */
function numberWords(words: string, firstValue: number, step = 1): [string, number][] {
  return [...createWordSet(words)].flatMap((spellings, index) =>
    spellings.split("/").map((word): [string, number] => [word, firstValue + index * step]),
  );
}

export const MONTHS = new Map(
  numberWords(
    `january/jan february/feb march/mar april/apr may june/jun july/jul august/aug september/sep/sept october/oct november/nov december/dec`,
    1,
  ),
);

export const WEEKDAYS = new Map(
  numberWords(
    `monday/mon tuesday/tue/tues wednesday/wed/weds thursday/thu/thur/thurs friday/fri saturday/sat sunday/sun`,
    1,
  ),
);
/** Abbreviations that are also words or names, so they are weekdays only after a preposition. */
export const AMBIGUOUS_WEEKDAYS = createWordSet(`mon wed thu sat sun`);

export const CARDINALS = new Map([
  ...numberWords(
    `one two three four five six seven eight nine ten eleven twelve thirteen fourteen fifteen sixteen seventeen eighteen nineteen`,
    1,
  ),
  ...numberWords(`twenty thirty forty fifty sixty seventy eighty ninety`, 20, 10),
]);

export const ORDINALS = new Map([
  ...numberWords(
    `first second third fourth fifth sixth seventh eighth ninth tenth eleventh twelfth thirteenth fourteenth fifteenth sixteenth seventeenth eighteenth nineteenth`,
    1,
  ),
  ...numberWords(`twentieth thirtieth fortieth fiftieth sixtieth seventieth eightieth ninetieth`, 20, 10),
]);

/** Each `Token.term` that can start a number. */
export const NUMBER_TERMS: ReadonlySet<string> = new Set([
  ...CARDINALS.keys(),
  ...ORDINALS.keys(),
  ...createWordSet(`0 0st 0nd 0rd 0th 0-0 0-0th`),
]);

export const APPROXIMATE_COUNTS = new Map(Object.entries({ couple: 2, few: 3 }));

export interface Duration {
  dayCount: number;
  monthCount: number;
}

export const DURATION_UNITS = new Map<string, Duration>(
  Object.entries({
    hour: { dayCount: 1 / 24, monthCount: 0 },
    day: { dayCount: 1, monthCount: 0 },
    week: { dayCount: 7, monthCount: 0 },
    fortnight: { dayCount: 14, monthCount: 0 },
    month: { dayCount: 0, monthCount: 1 },
    year: { dayCount: 0, monthCount: 12 },
  }).flatMap(([unit, duration]) => [
    [unit, duration],
    [`${unit}s`, duration],
  ]),
);

/** Holidays on the same date in every country that keeps them. `pattern` is in the syntax of datePattern.ts. */
export const FIXED_HOLIDAYS = [
  { pattern: "christmas|xmas eve", month: 12, day: 24 },
  { pattern: "christmas|xmas day", month: 12, day: 25 },
  { pattern: "christmas|xmas PHRASE_END", month: 12, day: 25 },
  { pattern: "the? day after christmas", month: 12, day: 26 },
  { pattern: "boxing day", month: 12, day: 26 },
  { pattern: "new year|years 's? eve", month: 12, day: 31 },
  { pattern: "hogmanay", month: 12, day: 31 },
  { pattern: "new year|years 's? day", month: 1, day: 1 },
  { pattern: "st|saint? valentine|valentines 's? day", month: 2, day: 14 },
  { pattern: "groundhog day", month: 2, day: 2 },
  { pattern: "leap day", month: 2, day: 29 },
  { pattern: "st|saint? patrick|patricks|paddy 's? day", month: 3, day: 17 },
  { pattern: "april fool|fools 's? day?", month: 4, day: 1 },
  { pattern: "may day", month: 5, day: 1 },
  { pattern: "cinco de mayo", month: 5, day: 5 },
  { pattern: "bastille day", month: 7, day: 14 },
  { pattern: "halloween PHRASE_END", month: 10, day: 31 },
  { pattern: "bonfire night", month: 11, day: 5 },
];

/** Besides numbers, months, weekdays and units: every date phrase has one of these among its first four words. */
export const DATE_KEYWORDS = createWordSet(`
  today tonight tonite tomorrow tmrw tmr yesterday morning afternoon arvo evening night weekend christmas
  xmas hogmanay valentine valentines patrick patricks paddy cinco halloween end start beginning middle
  couple few eod
  coming upcoming following
`);

/** Nouns that a date word can modify without naming a date: "the first time", "the Christmas party". */
export const MODIFIED_NOUNS = createWordSet(`
  time times one floor grade year years day days week month night half round place thing things century
  street avenue row date child baby birthday anniversary party dinner lunch card cards present presents gift
  market tree lights do drinks costume concert fair cake edition attempt try person session class shift
  music songs carols films movies jumper decorations shopping pudding
`);

/** Phrases that stand for an earlier date of the note. */
export const DATE_REFERENCES = createPhraseList(`
  that day, that morning, that afternoon, that evening, that night, that same day, the same day, same day,
  the day before, the night before, the evening before, the day after, the morning after, the next day
`);
export const REFERENCE_DAY_OFFSETS = new Map(Object.entries({ before: -1, after: 1, next: 1 }));

export const RANGE_LINKS = createWordSet(`to till til until through thru`);
export const RESCHEDULING_VERBS = createWordSet(`
  moved changed pushed postponed preponed rescheduled delayed switched shifted brought bumped slipped
`);
