import { isEqual } from "es-toolkit";

import { type BackupSettings, backupSettingsSchema } from "@/domain/backup/archiveFormat";

import type { ServiceContext } from "../serviceContext";
import { getSettings, updateSettings } from "../settings/settings";

/** `localDefaults`: the settings differ, and the user has changed none on this device. */
export type SettingsComparison = "equal" | "localDefaults" | "localChanges";

/** Keeps the current dictation language when this device has no model for the backup's. */
async function adaptSettings(context: ServiceContext, settings: BackupSettings): Promise<BackupSettings> {
  const { dictationLocale } = settings;
  if (dictationLocale === null) return settings;
  const installedLocales = await context.transcriber.listInstalledLocales().catch((error): string[] => {
    context.logger.logError("listInstalledLocales", error);
    return [];
  });
  if (installedLocales.includes(dictationLocale)) return settings;
  return { ...settings, dictationLocale: (await getSettings(context)).dictationLocale };
}

export async function compareSettings(
  context: ServiceContext,
  settings: BackupSettings,
): Promise<SettingsComparison> {
  const localSettings = backupSettingsSchema.parse(await getSettings(context));
  if (isEqual(localSettings, await adaptSettings(context, settings))) return "equal";
  return isEqual(localSettings, backupSettingsSchema.parse({})) ? "localDefaults" : "localChanges";
}

export async function restoreSettings(context: ServiceContext, settings: BackupSettings): Promise<void> {
  await updateSettings(context, await adaptSettings(context, settings));
}
