import { eq } from "drizzle-orm";
import type { z } from "zod";

import { upsertRows } from "./bulkQueries";
import type { QueryRunner } from "./database";
import { deviceState } from "./schema/deviceTables";

/** `schema` receives undefined when `key` was never written. */
export async function readDeviceState<Value>(
  db: QueryRunner,
  key: string,
  schema: z.ZodType<Value>,
): Promise<Value> {
  const [row] = await db.select().from(deviceState).where(eq(deviceState.key, key));
  return schema.parse(row?.value);
}

export async function writeDeviceState(db: QueryRunner, key: string, value: unknown): Promise<void> {
  await upsertRows(db, deviceState, [{ key, value }]);
}
