interface LocaleParts {
  language: string;
  region: string | undefined;
}

/** Android's recognizer calls Mandarin `cmn`, while the phone's locale calls it `zh`. */
const LANGUAGE_ALIASES: Record<string, string> = { cmn: "zh" };

/** Other languages default to the region with the same code, as in `de-DE`. */
const DEFAULT_REGIONS: Record<string, string> = { en: "us", zh: "cn" };

export function parseLocale(locale: string): LocaleParts {
  const [language = "", ...subtags] = locale.toLowerCase().split(/[-_]/);
  return {
    language: LANGUAGE_ALIASES[language] ?? language,
    region: subtags.find((subtag) => /^([a-z]{2}|\d{3})$/.test(subtag)),
  };
}

/** Returns the installed variant that is closest to `requestedLocale`, or null when its language has none. */
export function chooseLocale(requestedLocale: string, installedLocales: readonly string[]): string | null {
  const { language, region } = parseLocale(requestedLocale);
  const defaultRegion = DEFAULT_REGIONS[language] ?? language;
  const variants = installedLocales.filter((locale) => parseLocale(locale).language === language);
  return (
    variants.find((locale) => parseLocale(locale).region === region) ??
    variants.find((locale) => parseLocale(locale).region === defaultRegion) ??
    variants[0] ??
    null
  );
}
