import { difference } from "es-toolkit";
import { z } from "zod";

import type { CopiedPhoto } from "@/domain/contacts/createContactRecords";
import { type ContactMatch, getMissingDetails } from "@/domain/contacts/matchContacts";
import { getPhotoFileName } from "@/domain/records/mediaFiles";

import { readDeviceState, writeDeviceState } from "../database/deviceState";
import { findRecords } from "../records/readRecords";
import type { ServiceContext } from "../serviceContext";

/** The ids of the photo files that an import writes before it commits their records. */
const PENDING_PHOTO_IDS_KEY = "pendingContactPhotoIds";
const photoIdsSchema = z.array(z.string()).default([]);

export interface CopiedPhotos {
  photosByContactId: Map<string, CopiedPhoto>;
  failedPhotoCount: number;
}

function writePendingPhotoIds({ database }: ServiceContext, photoIds: string[]): Promise<void> {
  return database.transaction((db) => writeDeviceState(db, PENDING_PHOTO_IDS_KEY, photoIds));
}

async function copyPhoto(
  { contactSource, fileStore }: ServiceContext,
  photoUri: string,
  photoId: string,
): Promise<CopiedPhoto> {
  const bytes = await contactSource.readPhoto(photoUri);
  if (bytes.byteLength === 0) throw new Error(`Empty contact photo: photoId=${photoId}`);
  await fileStore.writeBytes(getPhotoFileName(photoId), bytes);
  return { id: photoId, sizeBytes: bytes.byteLength };
}

/** Copies, one at a time, each photo that the contact's person lacks. A photo that fails is skipped. */
export async function copyContactPhotos(
  context: ServiceContext,
  matches: readonly ContactMatch[],
  onProgress?: (fraction: number) => void,
): Promise<CopiedPhotos> {
  const tasks = matches.flatMap((match) => {
    const { photoUri } = getMissingDetails(match);
    return photoUri
      ? [{ contactId: match.contact.id, photoUri, photoId: context.idGenerator.generateId() }]
      : [];
  });
  const photoIds = tasks.map(({ photoId }) => photoId);
  await writePendingPhotoIds(context, photoIds);

  const photosByContactId = new Map<string, CopiedPhoto>();
  for (const [index, { contactId, photoUri, photoId }] of tasks.entries()) {
    try {
      photosByContactId.set(contactId, await copyPhoto(context, photoUri, photoId));
    } catch (error) {
      context.logger.logError("copyContactPhoto", error);
    }
    onProgress?.((index + 1) / tasks.length);
  }
  return { photosByContactId, failedPhotoCount: tasks.length - photosByContactId.size };
}

/** Removes the copied files that have no photo record, because the import failed or the app was killed. */
export async function removeUncommittedContactPhotos(context: ServiceContext): Promise<void> {
  const { database, fileStore } = context;
  const pendingIds = await database.read((db) => readDeviceState(db, PENDING_PHOTO_IDS_KEY, photoIdsSchema));
  if (pendingIds.length === 0) return;

  const photos = await database.read((db) => findRecords(db, "photo", pendingIds));
  const committedIds = photos.map(({ id }) => id);
  for (const id of difference(pendingIds, committedIds)) await fileStore.remove(getPhotoFileName(id));
  await writePendingPhotoIds(context, []);
}
