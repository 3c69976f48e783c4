import { toCalendarDate } from "./calendarDate";
import { createDateFormatter } from "./dateFormatter";

const TODAY = toCalendarDate(new Date(2027, 0, 9));

test.each(["th-TH", "en-GB-u-fw-mon-mu-celsius", "en-GB-u-ca-buddhist"])(
  "a birthday has its Gregorian year in the locale %s",
  (locale) => {
    const { formatBirthday } = createDateFormatter(locale, true, TODAY);

    expect(formatBirthday({ year: 1991, month: 3, day: 4 })).toContain("1991");
  },
);
