import { Platform } from "react-native";

import type { CloudStore } from "@/services/interfaces/cloudStore";

import { createDirectoryStore } from "./directoryStore";
import { createICloudStore } from "./iCloudStore";
import { requireDocumentTreeModule, requireICloudMetadataModule } from "../../../modules/cloud-files";

export function createCloudStore(): CloudStore {
  return Platform.OS === "ios"
    ? createICloudStore(requireICloudMetadataModule())
    : createDirectoryStore(requireDocumentTreeModule());
}
