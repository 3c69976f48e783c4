import { type ReactElement, useState } from "react";

import type { PhotoSource } from "@/services/interfaces/photoPicker";
import type { ChoosePhotoResult } from "@/services/photos/photos";
import { useChoosePhoto, useRemovePhoto } from "@/state/photos";
import { useOpenSystemSettings } from "@/state/system";
import { useShowToast } from "@/state/toasts";

import { ConfirmSheet } from "../ui/sheets/ConfirmSheet";
import { type MenuItem, MenuSheet } from "../ui/sheets/MenuSheet";

interface PhotoSheetsProps {
  personId: string;
  hasPhoto: boolean;
  isMenuOpen: boolean;
  onCloseMenu(): void;
}

/** Must stay mounted after its menu closes, because the system's picker answers later. */
export function PhotoSheets({ personId, hasPhoto, isMenuOpen, onCloseMenu }: PhotoSheetsProps): ReactElement {
  const choosePhoto = useChoosePhoto();
  const removePhoto = useRemovePhoto();
  const openSystemSettings = useOpenSystemSettings();
  const showToast = useShowToast();
  const [isCameraDenied, setIsCameraDenied] = useState(false);

  function handleResult(result: ChoosePhotoResult): void {
    if (result === "saved") showToast({ message: "Photo saved" });
    if (result === "cameraDenied") setIsCameraDenied(true);
  }

  function openPicker(source: PhotoSource): void {
    choosePhoto.mutate({ personId, source }, { onSuccess: handleResult });
  }

  const sourceItems: MenuItem[] = [
    { icon: "images-outline", title: "Choose from your photos", onPress: () => openPicker("library") },
    { icon: "camera-outline", title: "Take a photo", onPress: () => openPicker("camera") },
  ];
  const removalItem: MenuItem = {
    icon: "trash-outline",
    title: "Remove photo",
    isDestructive: true,
    onPress: () => removePhoto.mutate(personId, { onSuccess: () => showToast({ message: "Photo removed" }) }),
  };

  return (
    <>
      {isMenuOpen && (
        <MenuSheet
          title="Photo"
          items={hasPhoto ? [...sourceItems, removalItem] : sourceItems}
          onClose={onCloseMenu}
        />
      )}
      {isCameraDenied && (
        <ConfirmSheet
          title="Afterword can’t use the camera"
          message="Allow the camera in Settings, or choose one of your photos instead."
          confirmLabel="Open Settings"
          cancelLabel="Not now"
          onConfirm={() => openSystemSettings.mutate()}
          onClose={() => setIsCameraDenied(false)}
        />
      )}
    </>
  );
}
