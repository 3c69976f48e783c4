import { z } from "zod";

const ID_LENGTH = 36;
const APP_FILE_PATTERN = /^[0-9a-f]{8}-[0-9a-f-]{27}( [^.]+)?\.(json|m4a|jpg)$/i;

export interface CloudFile {
  name: string;
  sizeBytes: number;
  /** Whole milliseconds since the Unix epoch, or 0 when the drive reports none. */
  modifiedAt: number;
  /** Only iCloud reports uploads. Elsewhere a written file counts as `uploaded`. */
  uploadState: "uploaded" | "uploading" | "quotaExceeded";
}

export const cloudLocationSchema = z.object({
  /** Changes when the iCloud account or the directory changes. */
  id: z.string(),
  /** A `localDirectory` is in the phone's own storage. */
  kind: z.enum(["iCloud", "cloudDirectory", "localDirectory"]),
  name: z.string(),
});

export type CloudLocation = z.infer<typeof cloudLocationSchema>;

export interface CloudListing {
  recordFilesById: Map<string, CloudFile>;
  mediaFilesById: Map<string, CloudFile>;
  /** Copies such as `<id> (1).json`, which a drive makes when two devices create one name. */
  conflictCopies: CloudFile[];
}

/** False for a foreign file, which the app never reads, writes or removes. */
export function isAppFileName(name: string): boolean {
  return APP_FILE_PATTERN.test(name);
}

export function getCloudFileId({ name }: CloudFile): string {
  return name.slice(0, ID_LENGTH);
}

export function createCloudListing(files: readonly CloudFile[]): CloudListing {
  const listing: CloudListing = { recordFilesById: new Map(), mediaFilesById: new Map(), conflictCopies: [] };
  for (const file of files) {
    const suffix = file.name.slice(ID_LENGTH);
    if (suffix === ".json") listing.recordFilesById.set(getCloudFileId(file), file);
    else if (suffix === ".m4a" || suffix === ".jpg") listing.mediaFilesById.set(getCloudFileId(file), file);
    else listing.conflictCopies.push(file);
  }
  return listing;
}
