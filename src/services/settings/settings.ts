import { type Settings, settingsSchema } from "@/domain/settings/settings";

import type { QueryRunner } from "../database/database";
import { readDeviceState, writeDeviceState } from "../database/deviceState";
import type { ServiceContext } from "../serviceContext";

const SETTINGS_KEY = "settings";

export function readSettings(db: QueryRunner): Promise<Settings> {
  return readDeviceState(db, SETTINGS_KEY, settingsSchema.prefault({}));
}

export function getSettings({ database }: ServiceContext): Promise<Settings> {
  return database.read(readSettings);
}

export async function updateSettings(context: ServiceContext, changes: Partial<Settings>): Promise<void> {
  await context.database.transaction(async (db) => {
    const settings = settingsSchema.parse({ ...(await readSettings(db)), ...changes });
    await writeDeviceState(db, SETTINGS_KEY, settings);
  });
  context.changes.emit("settings");
}
