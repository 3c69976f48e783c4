import { chooseLocale } from "@/domain/dictation/chooseLocale";
import { type DictationLanguages, sortLocalesByName } from "@/domain/dictation/dictationLanguages";

import type { ServiceContext } from "../serviceContext";
import { getSettings } from "../settings/settings";

export async function getDictationLocale(context: ServiceContext): Promise<string> {
  return (await getSettings(context)).dictationLocale ?? context.localization.getLocaleInfo().locale;
}

export async function listDictationLanguages({
  transcriber,
  localization,
}: ServiceContext): Promise<DictationLanguages> {
  const { locale } = localization.getLocaleInfo();
  const installedLocales = sortLocalesByName(await transcriber.listInstalledLocales());
  const downloadableLocales = sortLocalesByName(await transcriber.listDownloadableLocales());
  const isInstalled = chooseLocale(locale, installedLocales) !== null;
  return {
    installedLocales,
    downloadableLocales,
    suggestedDownload: isInstalled ? null : chooseLocale(locale, downloadableLocales),
  };
}

export async function downloadDictationLanguage(
  { transcriber, changes }: ServiceContext,
  locale: string,
): Promise<void> {
  await transcriber.downloadModel(locale);
  changes.emit("deviceState");
}
