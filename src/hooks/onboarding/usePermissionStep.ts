import { formatLocaleName } from "@/domain/dictation/dictationLanguages";
import type { PermissionKind } from "@/services/permissions/permissions";
import { useDownloadDictationLanguage } from "@/state/dictationLanguages";
import { usePermissionStatus, useRequestPermission } from "@/state/permissions";

interface PermissionStepOptions {
  kind: PermissionKind;
  requestLabel: string;
  /** A speech model to offer once the permission is decided. */
  downloadLocale: string | null;
  onNext(): void;
}

interface PermissionStepState {
  /** What the step still asks for. Without it, the user can only continue. */
  action?: { label: string; disabled?: boolean; onPress(): void };
  statusMessage?: string;
}

export function usePermissionStep({
  kind,
  requestLabel,
  downloadLocale,
  onNext,
}: PermissionStepOptions): PermissionStepState {
  const status = usePermissionStatus(kind) ?? "requestable";
  const request = useRequestPermission();
  const download = useDownloadDictationLanguage();

  if (status === "requestable") {
    const onSuccess = downloadLocale ? undefined : onNext;
    return {
      action: {
        label: requestLabel,
        disabled: request.isPending,
        onPress: () => request.mutate(kind, { onSuccess }),
      },
    };
  }
  if (download.isPending || download.isSuccess) {
    return { statusMessage: "Your phone takes care of the download." };
  }
  if (downloadLocale) {
    return {
      action: {
        label: `Download ${formatLocaleName(downloadLocale)}`,
        onPress: () => download.mutate(downloadLocale),
      },
      statusMessage: "Your language needs one download.",
    };
  }
  return {
    statusMessage:
      status === "granted"
        ? "This is already allowed."
        : "This is off. You can allow it in your phone’s settings.",
  };
}
