import { chooseLocale } from "@/domain/dictation/chooseLocale";

import type { ServiceContext } from "../serviceContext";
import { getSettings } from "../settings/settings";

export async function getDictationLocale(context: ServiceContext): Promise<string> {
  return (await getSettings(context)).dictationLocale ?? context.localization.getLocaleInfo().locale;
}

/** Returns the variant of the dictation language whose model the system can download, or null. */
export async function findDownloadableDictationLocale(context: ServiceContext): Promise<string | null> {
  return chooseLocale(await getDictationLocale(context), await context.transcriber.listDownloadableLocales());
}
