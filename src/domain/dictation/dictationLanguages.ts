import { sortBy, uniq } from "es-toolkit";

import { chooseLocale, parseLocale } from "./chooseLocale";
import localeNames from "./localeNames.json";

export interface DictationLanguages {
  /** Sorted by name, as is `downloadableLocales`. */
  installedLocales: string[];
  downloadableLocales: string[];
  /** The model to offer when the device's language has none installed. */
  suggestedDownload: string | null;
}

const LANGUAGE_NAMES: Record<string, string> = localeNames.languages;
const REGION_NAMES: Record<string, string> = localeNames.regions;

/** Returns "English (United Kingdom)" for `en-GB`, and `locale` itself for an unknown language. */
export function formatLocaleName(locale: string): string {
  const { language, region } = parseLocale(locale);
  const languageName = LANGUAGE_NAMES[language];
  const regionName = region && REGION_NAMES[region];
  if (!languageName) return locale;
  return regionName ? `${languageName} (${regionName})` : languageName;
}

export function sortLocalesByName(locales: readonly string[]): string[] {
  const namedLocales = uniq(locales).map((locale) => ({ locale, name: formatLocaleName(locale) }));
  return sortBy(namedLocales, ["name"]).map(({ locale }) => locale);
}

/** Names the model that transcribes `requestedLocale`, or says that there is none. */
export function describeDictationLocale(
  requestedLocale: string,
  installedLocales: readonly string[],
): string {
  const locale = chooseLocale(requestedLocale, installedLocales);
  return locale ? formatLocaleName(locale) : `${formatLocaleName(requestedLocale)} isn’t on this phone`;
}
