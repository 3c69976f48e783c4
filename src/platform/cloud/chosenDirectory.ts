import AsyncStorage from "@react-native-async-storage/async-storage";
import { Directory } from "expo-file-system";

import { type CloudLocation, cloudLocationSchema } from "@/domain/sync/cloudFiles";
import type { DirectoryChooser } from "@/services/interfaces/cloudStore";

import { hasErrorCode } from "./hasErrorCode";
import type { DocumentTreeModule } from "../../../modules/cloud-files";

const STORAGE_KEY = "syncDirectory";
const LOCAL_STORAGE_URI_PREFIX = "content://com.android.externalstorage.documents/";

/** The location's `id` is the directory's tree URI. */
export async function readChosenDirectory(): Promise<CloudLocation | null> {
  const json = await AsyncStorage.getItem(STORAGE_KEY);
  return json === null ? null : cloudLocationSchema.parse(JSON.parse(json));
}

async function pickTreeUri(): Promise<string | null> {
  try {
    return (await Directory.pickDirectoryAsync()).uri;
  } catch (error) {
    if (hasErrorCode(error, "ERR_PICKER_CANCELLED")) return null;
    throw error;
  }
}

export function createDirectoryChooser(documentTree: DocumentTreeModule): DirectoryChooser {
  return {
    async chooseDirectory() {
      const treeUri = await pickTreeUri();
      if (treeUri === null) return false;
      const location: CloudLocation = {
        id: treeUri,
        kind: treeUri.startsWith(LOCAL_STORAGE_URI_PREFIX) ? "localDirectory" : "cloudDirectory",
        name: await documentTree.getDirectoryName(treeUri),
      };
      await AsyncStorage.setItem(STORAGE_KEY, JSON.stringify(location));
      return true;
    },
    disconnect: () => AsyncStorage.removeItem(STORAGE_KEY),
  };
}
