import { CloudStorage } from "react-native-cloud-storage";

import { type CloudFile, isAppFileName } from "@/domain/sync/cloudFiles";
import { CloudAccessError, type CloudStore, DownloadPendingError } from "@/services/interfaces/cloudStore";

import { copyFromContainer, copyToContainer } from "./iCloudTransfers";
import type { ICloudItem, ICloudMetadataModule } from "../../../modules/cloud-files";

/** NSUbiquitousFileNotUploadedDueToQuotaError. */
const QUOTA_ERROR_CODE = 4354;

function getPlaceholderName(name: string): string {
  return `.${name}.icloud`;
}

async function removeIfPresent(name: string): Promise<void> {
  if (await CloudStorage.exists(name)) await CloudStorage.unlink(name);
}

/** Stores files in the root of the app's iCloud container, which the Files app does not show. */
export function createICloudStore(metadata: ICloudMetadataModule): CloudStore {
  let listedAccountId: string | null = null;
  let listedItems = new Map<string, ICloudItem>();
  /** The metadata lags behind a write, and meanwhile still reports the replaced version as uploaded. */
  const replacedItems = new Map<string, ICloudItem | undefined>();

  function getUploadState(item: ICloudItem): CloudFile["uploadState"] {
    if (item.uploadErrorCode === QUOTA_ERROR_CODE) return "quotaExceeded";
    const isReplaced = replacedItems.get(item.name)?.modifiedAtSec === item.modifiedAtSec;
    return item.isUploaded && !isReplaced ? "uploaded" : "uploading";
  }

  /** The user can switch accounts while the app is suspended in the middle of a pass. */
  async function assertListedAccount(): Promise<void> {
    if ((await metadata.getAccountId()) !== listedAccountId) {
      throw new CloudAccessError("The iCloud account differs from that of the last listing");
    }
  }

  return {
    directoryChooser: null,
    available: () => CloudStorage.isCloudAvailable(),

    async getLocation() {
      const id = await metadata.getAccountId();
      if (id === null) throw new CloudAccessError("No iCloud account is signed in");
      return { id, kind: "iCloud", name: "iCloud Drive" };
    },

    subscribe(listener) {
      const subscription = metadata.addListener("onChange", listener);
      return () => subscription.remove();
    },

    async list() {
      if (!(await metadata.openContainer()))
        throw new CloudAccessError("The iCloud container is inaccessible");
      const { files, isLoading } = await metadata.listFiles();
      if (isLoading) throw new DownloadPendingError("The iCloud metadata query is still gathering");

      const items = files.filter(({ name }) => isAppFileName(name));
      listedAccountId = await metadata.getAccountId();
      listedItems = new Map(items.map((item) => [item.name, item]));
      return items.map((item) => ({
        name: item.name,
        sizeBytes: item.sizeBytes,
        modifiedAt: Math.round(item.modifiedAtSec * 1000),
        uploadState: getUploadState(item),
      }));
    },

    async read(name) {
      if (listedItems.get(name)?.isDownloaded === false) {
        await CloudStorage.triggerSync(name);
        throw new DownloadPendingError(`Download started: name=${name}`);
      }
      return copyFromContainer(name);
    },

    async write(name, bytes) {
      await assertListedAccount();
      await removeIfPresent(getPlaceholderName(name));
      await copyToContainer(name, bytes);
      replacedItems.set(name, listedItems.get(name));
    },

    async remove(name) {
      await assertListedAccount();
      await removeIfPresent(getPlaceholderName(name));
      await removeIfPresent(name);
    },
  };
}
