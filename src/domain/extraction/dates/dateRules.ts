import {
  addDuration,
  createValidDate,
  type Direction,
  findAnnualDate,
  findDayOfMonth,
  findMonthStart,
  findWeekday,
  findWeekdayOfMonth,
  setDayOfMonth,
  setWeekday,
} from "./dateArithmetic";
import type { DateForm } from "./dateMention";
import { compileDatePattern, type DateParts, type DatePattern, listOpenings } from "./datePattern";
import {
  addCalendarDays,
  addCalendarMonths,
  type CalendarDate,
  getDateParts,
} from "../../dates/calendarDate";
import { FIXED_HOLIDAYS } from "../vocabulary/dateWords";

interface DateContext extends DateParts {
  today: CalendarDate;
  direction: Direction;
}

type DateResolver = (context: DateContext) => CalendarDate | null;

export interface DateRule {
  form: DateForm;
  pattern: DatePattern;
  openings: string[];
  resolve: DateResolver;
}

const MONDAY = 1;
const WEDNESDAY = 3;
const FRIDAY = 5;
const SATURDAY = 6;

function defineRules(form: DateForm, patterns: string[], resolve: DateResolver): DateRule[] {
  return patterns.map((pattern) => ({
    form,
    pattern: compileDatePattern(pattern),
    openings: listOpenings(pattern),
    resolve,
  }));
}

function resolveCalendarDate({ today, year, month, day, direction }: DateContext): CalendarDate | null {
  return year ? createValidDate(year, month, day) : findAnnualDate(today, month, day, direction);
}

function getNextMonthStart(today: CalendarDate): CalendarDate {
  return addCalendarMonths(setDayOfMonth(today, 1), 1);
}

/** A period that has already begun resolves to `today`. */
function clampToToday(date: CalendarDate, today: CalendarDate): CalendarDate {
  return date < today ? today : date;
}

/** Without a month in `context`, the phrase said "next month". */
function getMonthStart({ today, month, year }: DateContext): CalendarDate {
  return month ? findMonthStart(today, month, year) : getNextMonthStart(today);
}

function resolvePartOfMonth(context: DateContext, day: number): CalendarDate {
  const date = setDayOfMonth(getMonthStart(context), day);
  return context.year ? date : clampToToday(date, context.today);
}

const CALENDAR_RULES = [
  ...defineRules(
    "calendar",
    [
      "the? DAY day? of? MONTH YEAR?",
      "MONTH the? DAY YEAR?",
      "the? ORDINAL_DAY in MONTH",
      "the? ORDINAL_DAY ,|. of MONTH YEAR?",
      "MONTH ,? day DAY",
      "MONTH , ORDINAL_DAY CLAUSE_END",
      "the? DAY to|till|until|through|and the? DAY of? MONTH YEAR?",
      "MONTH the? DAY to|till|until|through the? DAY YEAR?",
      "the? ORDINAL_DAY of the MONTH_NUMBER YEAR?",
      "YEAR MONTH DAY",
      "YEAR MONTH_NUMBER DAY",
    ],
    resolveCalendarDate,
  ),
  ...defineRules("calendar", ["the? DAY of? MONTH next year", "MONTH the? DAY next year"], (context) =>
    resolveCalendarDate({ ...context, year: getDateParts(context.today).year + 1 }),
  ),
  ...defineRules(
    "calendar",
    ["the? DAY of the? next month", "the? ORDINAL_DAY next month", "next month ,? on? the? ORDINAL_DAY"],
    ({ today, day }) => setDayOfMonth(getNextMonthStart(today), day),
  ),
  ...defineRules(
    "calendar",
    ["the? DAY of this month", "the? ORDINAL_DAY this month", "this month ,? on? the? ORDINAL_DAY"],
    ({ today, day }) => setDayOfMonth(today, day),
  ),
  ...defineRules("calendar", ["the? ORDINAL_DAY of? last month"], ({ today, day }) =>
    setDayOfMonth(addCalendarMonths(today, -1), day),
  ),
  ...defineRules(
    "calendar",
    ["the? POSITION WEEKDAY of|in MONTH YEAR?", "the? POSITION WEEKDAY of|in? next month"],
    (context) => findWeekdayOfMonth(getMonthStart(context), context.weekday, context.position),
  ),
  ...defineRules(
    "dayOfMonth",
    [
      "the ORDINAL_DAY PHRASE_END",
      "the ORDINAL_DAY of the month",
      "the DAY CLAUSE_END",
      "<on|by|before|until|till|from ORDINAL_DAY PHRASE_END",
      "WEEKDAY ,? the? ORDINAL_DAY PHRASE_END",
    ],
    ({ today, day, direction }) => findDayOfMonth(today, day, direction),
  ),
  ...defineRules("calendar", ["the? last day of|in MONTH", "the? last day of next month"], (context) =>
    resolvePartOfMonth(context, 31),
  ),
  ...defineRules("calendar", ["the? last day of the|this month"], ({ today }) => setDayOfMonth(today, 31)),
  ...FIXED_HOLIDAYS.flatMap(({ pattern, month, day }) =>
    defineRules("holiday", [`${pattern} YEAR?`], (context) =>
      resolveCalendarDate({ ...context, month, day }),
    ),
  ),
];

const RELATIVE_DAY_RULES = [
  ...defineRules("offset", ["in half a year"], ({ today }) => addCalendarMonths(today, 6)),
  ...defineRules(
    "today",
    [
      "later|earlier? today|tonight|tonite",
      "later|earlier? this morning|afternoon|arvo|evening",
      "the? end of the? day",
      "eod",
    ],
    ({ today }) => today,
  ),
  ...defineRules("nearDay", ["tomorrow|tmrw|tmr"], ({ today }) => addCalendarDays(today, 1)),
  ...defineRules("nearDay", ["the? day? after tomorrow", "overmorrow"], ({ today }) =>
    addCalendarDays(today, 2),
  ),
  ...defineRules("nearDay", ["yesterday", "last night"], ({ today }) => addCalendarDays(today, -1)),
  ...defineRules("nearDay", ["the? day before yesterday"], ({ today }) => addCalendarDays(today, -2)),
  ...defineRules(
    "offset",
    [
      "in|within|after about|around|like|exactly|just|roughly? DURATION 's? time?",
      "in? DURATION from now|today",
      "DURATION later|hence",
      "WEEKS today",
    ],
    (context) => addDuration(context.today, context),
  ),
  ...defineRules("offset", ["WEEKS tomorrow", "DURATION from|after tomorrow"], (context) =>
    addDuration(addCalendarDays(context.today, 1), context),
  ),
  ...defineRules("offset", ["DURATION ago|back"], (context) => addDuration(context.today, context, -1)),
];

const WEEKDAY_RULES = [
  ...defineRules("weekday", ["WEEKDAY in WEEKS"], ({ today, weekday, dayCount }) =>
    setWeekday(today, weekday, dayCount / 7),
  ),
  ...defineRules("calendar", ["the? POSITION WEEKDAY of the|this month"], ({ today, weekday, position }) => {
    const date = findWeekdayOfMonth(setDayOfMonth(today, 1), weekday, position);
    return date >= today ? date : findWeekdayOfMonth(getNextMonthStart(today), weekday, position);
  }),
  ...defineRules(
    "weekday",
    [
      "this? WEEKDAY",
      "this|the coming|upcoming WEEKDAY",
      "<on|by coming WEEKDAY",
      "WEEKDAY of? this week",
      "this week on? WEEKDAY",
    ],
    ({ today, weekday, direction }) => findWeekday(today, weekday, direction),
  ),
  ...defineRules(
    "weekday",
    [
      "the|this? next WEEKDAY",
      "WEEKDAY of|,? next week",
      "the following WEEKDAY",
      "next week 's|,? on? WEEKDAY",
    ],
    ({ today, weekday }) => setWeekday(today, weekday, 1),
  ),
  ...defineRules("weekday", ["the? WEEKDAY after next", "WEEKDAY week"], ({ today, weekday }) =>
    addCalendarDays(findWeekday(today, weekday, 1), 7),
  ),
  ...defineRules("weekday", ["in? WEEKS on|from this? WEEKDAY"], (context) =>
    addDuration(findWeekday(context.today, context.weekday, 1), context),
  ),
  ...defineRules("weekday", ["this? last|past WEEKDAY"], ({ today, weekday }) =>
    findWeekday(today, weekday, -1),
  ),
  ...defineRules("weekday", ["WEEKDAY of? last week", "last week on? WEEKDAY"], ({ today, weekday }) =>
    setWeekday(today, weekday, -1),
  ),
];

const WEEK_RULES = [
  ...defineRules(
    "period",
    ["later? this week", "the? end of the|this? week", "during|within the week", "later in the week"],
    ({ today }) => clampToToday(setWeekday(today, FRIDAY), today),
  ),
  ...defineRules(
    "period",
    ["early|the? next week", "this|the coming week", "the? start|beginning of next week"],
    ({ today }) => setWeekday(today, MONDAY, 1),
  ),
  ...defineRules("period", ["the? mid|middle of? next week"], ({ today }) => setWeekday(today, WEDNESDAY, 1)),
  ...defineRules("period", ["the? end of next week", "late|later next week"], ({ today }) =>
    setWeekday(today, FRIDAY, 1),
  ),
  ...defineRules("period", ["the? week after next"], ({ today }) => setWeekday(today, MONDAY, 2)),
  ...defineRules("period", ["this|the coming? weekend", "<on|by|in|at weekend"], ({ today }) =>
    clampToToday(setWeekday(today, SATURDAY), today),
  ),
  ...defineRules("period", ["the? next weekend"], ({ today }) => setWeekday(today, SATURDAY, 1)),
  ...defineRules("period", ["last week|weekend"], ({ today }) => setWeekday(today, SATURDAY, -1)),
];

const MONTH_RULES = [
  ...defineRules("period", ["the? end of the|this? year"], ({ today }) => findAnnualDate(today, 12, 31, 1)),
  ...defineRules(
    "month",
    [
      "<in|by|until|till|before|around|during|since|due|starting|starts|come MONTH YEAR?",
      "this coming? MONTH",
      "MONTH YEAR",
      "early in? MONTH",
      "the? start|beginning of MONTH",
      "early|the? next month",
      "the? start|beginning of next month",
    ],
    (context) => resolvePartOfMonth(context, 1),
  ),
  ...defineRules("month", ["next MONTH"], ({ today, month }) =>
    findMonthStart(getNextMonthStart(today), month, 0),
  ),
  ...defineRules("month", ["MONTH of? next year", "next year in? MONTH"], ({ today, month }) =>
    findMonthStart(today, month, getDateParts(today).year + 1),
  ),
  ...defineRules("month", ["last MONTH"], ({ today, month }) =>
    addCalendarMonths(findMonthStart(today, month, 0), -12),
  ),
  ...defineRules("month", ["last month"], ({ today }) => addCalendarMonths(today, -1)),
  ...defineRules("period", ["the? mid|middle of? MONTH", "the? mid|middle of? next month"], (context) =>
    resolvePartOfMonth(context, 15),
  ),
  ...defineRules("period", ["the? end of? MONTH", "late in? MONTH", "the? end of next month"], (context) =>
    resolvePartOfMonth(context, 31),
  ),
  ...defineRules(
    "period",
    ["the? end of the|this? month", "the|this? month end", "later? this month"],
    ({ today }) => setDayOfMonth(today, 31),
  ),
  ...defineRules(
    "period",
    ["the? POSITION week of|in MONTH", "the? POSITION week of next month"],
    (context) => resolvePartOfMonth(context, context.position === -1 ? 25 : context.position * 7 - 6),
  ),
  ...defineRules(
    "period",
    ["the? POSITION weekend of|in MONTH", "the? POSITION weekend of next month"],
    (context) => findWeekdayOfMonth(getMonthStart(context), SATURDAY, context.position),
  ),
];

/** The rule with the longest match applies. */
export const DATE_RULES = [
  ...CALENDAR_RULES,
  ...RELATIVE_DAY_RULES,
  ...WEEKDAY_RULES,
  ...WEEK_RULES,
  ...MONTH_RULES,
];

/** A bare number or month is a date only where it corrects one. */
export const CORRECTION_RULES = [
  ...defineRules("dayOfMonth", ["the? DAY PHRASE_END"], ({ today, day, direction }) =>
    findDayOfMonth(today, day, direction),
  ),
  ...defineRules("month", ["of? MONTH"], (context) => resolvePartOfMonth(context, 1)),
];
