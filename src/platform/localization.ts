import { getCalendars, getLocales } from "expo-localization";

import type { Localization } from "@/services/interfaces/system";

export const localization: Localization = {
  getLocaleInfo() {
    const [{ languageTag }] = getLocales();
    // Both values are nullable only in a browser.
    const [{ timeZone, uses24hourClock }] = getCalendars();
    return { locale: languageTag, timeZone: timeZone ?? "UTC", uses24HourClock: uses24hourClock === true };
  },
};
