/** An expected failure. Unlike other errors, its `message` is written for the user and shown unchanged. */
export class UserFacingError extends Error {
  override name = "UserFacingError";
}

export const STORAGE_FULL_MESSAGE =
  "Your phone’s storage is full. Nothing was lost. Free up some space, then try again.";
const UNEXPECTED_ERROR_MESSAGE = "That didn’t work. Nothing was lost, so please try again.";

// SQLITE_FULL, POSIX ENOSPC and Cocoa's NSFileWriteOutOfSpaceError reach JavaScript only as text.
const STORAGE_FULL_PATTERN = /disk is full|ENOSPC|no space left|n.t enough space|out of space/i;

export function isStorageFullError(error: unknown): boolean {
  if (typeof error !== "object" || error === null) return false;
  const { message, cause } = error as Partial<Error>;
  return STORAGE_FULL_PATTERN.test(message ?? "") || isStorageFullError(cause);
}

/** Returns the text that the user sees for `error`. */
export function getErrorMessage(error: unknown, fallbackMessage = UNEXPECTED_ERROR_MESSAGE): string {
  if (error instanceof UserFacingError) return error.message;
  return isStorageFullError(error) ? STORAGE_FULL_MESSAGE : fallbackMessage;
}
