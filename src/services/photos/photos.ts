import { eq } from "drizzle-orm";

import { getPhotoFileName } from "@/domain/records/mediaFiles";

import { photos } from "../database/schema/recordTables";
import type { PhotoSource } from "../interfaces/photoPicker";
import { requestPermission } from "../permissions/permissions";
import { getRecord } from "../records/readRecords";
import type { RecordTransaction } from "../records/recordTransaction";
import { writeRecords } from "../records/writeRecords";
import { logFailure, type ServiceContext } from "../serviceContext";

export interface ChoosePhotoInput {
  personId: string;
  source: PhotoSource;
}

export type ChoosePhotoResult = "saved" | "cancelled" | "cameraDenied";

async function removePhotoRecords(transaction: RecordTransaction, personId: string): Promise<void> {
  const rows = await transaction.db.select().from(photos).where(eq(photos.personId, personId));
  await transaction.remove(rows.map(({ id }) => id));
}

/** Writes the file first, so that no record ever refers to a missing file. */
async function replacePhoto(context: ServiceContext, personId: string, bytes: Uint8Array): Promise<void> {
  const photoId = context.idGenerator.generateId();
  const fileName = getPhotoFileName(photoId);
  try {
    await context.fileStore.writeBytes(fileName, bytes);
    await writeRecords(context, async (transaction) => {
      const person = await getRecord(transaction.db, "person", personId);
      await removePhotoRecords(transaction, person.id);
      await transaction.insert("photo", { personId: person.id, sizeBytes: bytes.byteLength }, photoId);
    });
  } catch (error) {
    await logFailure(context, "removeUnsavedPhoto", context.fileStore.remove(fileName));
    throw error;
  }
}

export async function choosePhoto(
  context: ServiceContext,
  { personId, source }: ChoosePhotoInput,
): Promise<ChoosePhotoResult> {
  if (source === "camera" && (await requestPermission(context, "camera")) !== "granted")
    return "cameraDenied";
  const bytes = await context.photoPicker.pickPhoto(source);
  if (!bytes) return "cancelled";
  await replacePhoto(context, personId, bytes);
  return "saved";
}

export function removePhoto(context: ServiceContext, personId: string): Promise<void> {
  return writeRecords(context, (transaction) => removePhotoRecords(transaction, personId));
}
