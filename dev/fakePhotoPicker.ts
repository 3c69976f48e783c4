import type { PhotoPicker } from "@/services/interfaces/photoPicker";

import type { FakePermission } from "./fakePermission";

export interface FakePhotoPicker extends PhotoPicker {
  cameraPermission: FakePermission;
  /** What the simulated user picks. Null cancels the picker. */
  nextPhoto: Uint8Array | null;
}

export function createFakePhotoPicker(cameraPermission: FakePermission): FakePhotoPicker {
  const photoPicker: FakePhotoPicker = {
    cameraPermission,
    nextPhoto: null,
    pickPhoto: async () => photoPicker.nextPhoto,
  };
  return photoPicker;
}
