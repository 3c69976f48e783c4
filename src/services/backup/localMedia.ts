import { formatByteCount } from "@/domain/backup/backupContents";
import { UserFacingError } from "@/domain/errors";
import type { MediaFile } from "@/domain/records/mediaFiles";

import type { ServiceContext } from "../serviceContext";

export async function hasMediaFile({ fileStore }: ServiceContext, file: MediaFile): Promise<boolean> {
  return (await fileStore.getSizeBytes(file.name)) === file.sizeBytes;
}

export async function assertFreeSpace({ fileStore }: ServiceContext, requiredBytes: number): Promise<void> {
  const missingBytes = requiredBytes - (await fileStore.getAvailableBytes());
  if (missingBytes <= 0) return;
  throw new UserFacingError(
    `Your phone’s storage is full. Nothing was lost. Free up at least ${formatByteCount(missingBytes)}, then try again.`,
  );
}
