import { UserFacingError } from "../errors";

/** Applies to both the packed and the unpacked size of an archive. */
export const MAX_ARCHIVE_BYTES = 500_000_000;

const MESSAGES = {
  foreign: "It isn’t an Afterword backup. Choose the zip file that Afterword saved.",
  corrupt: "It is damaged or incomplete. Copy it to this phone again, or choose another backup.",
  newerVersion: "It was saved by a newer Afterword. Update the app, then try again.",
  unsafePath: "It holds a file that Afterword never saves. Choose the original backup.",
  tooLarge: "It holds more than 500 MB, which no Afterword backup file does. Choose the original files.",
};

export type ArchiveErrorReason = keyof typeof MESSAGES;

/** The refusal of an archive. */
export class ArchiveError extends UserFacingError {
  readonly reason: ArchiveErrorReason;

  constructor(reason: ArchiveErrorReason, options?: ErrorOptions) {
    super(MESSAGES[reason], options);
    this.reason = reason;
  }
}
