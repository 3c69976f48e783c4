import { File } from "expo-file-system";
import {
  getCameraPermissionsAsync,
  type ImagePickerOptions,
  launchCameraAsync,
  launchImageLibraryAsync,
  requestCameraPermissionsAsync,
} from "expo-image-picker";

import type { PhotoPicker } from "@/services/interfaces/photoPicker";

import { createPermission } from "../permission";
import { readResizedJpeg } from "./readResizedJpeg";

const PICKER_OPTIONS: ImagePickerOptions = { mediaTypes: ["images"], allowsEditing: true, aspect: [1, 1] };

export const photoPicker: PhotoPicker = {
  cameraPermission: createPermission(getCameraPermissionsAsync, requestCameraPermissionsAsync),
  async pickPhoto(source) {
    const launchPicker = source === "camera" ? launchCameraAsync : launchImageLibraryAsync;
    const asset = (await launchPicker(PICKER_OPTIONS)).assets?.[0];
    if (!asset) return null;
    try {
      return await readResizedJpeg(asset.uri);
    } finally {
      // `asset.uri` is the picker's copy in the cache, which can still hold the location.
      new File(asset.uri).delete();
    }
  },
};
