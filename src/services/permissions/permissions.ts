import type { Permission, PermissionStatus } from "../interfaces/permission";
import type { ServiceContext } from "../serviceContext";

export type PermissionKind = "microphone" | "speech" | "notifications" | "contacts" | "camera";

function getPermission(context: ServiceContext, kind: PermissionKind): Permission {
  const permissions = {
    microphone: context.recorder.permission,
    speech: context.transcriber.permission,
    notifications: context.scheduler.permission,
    contacts: context.contactSource.permission,
    camera: context.photoPicker.cameraPermission,
  };
  return permissions[kind];
}

export function getPermissionStatus(
  context: ServiceContext,
  kind: PermissionKind,
): Promise<PermissionStatus> {
  return getPermission(context, kind).getStatus();
}

/** Shows the system's prompt unless the user has already decided, and returns the resulting status. */
export async function requestPermission(
  context: ServiceContext,
  kind: PermissionKind,
): Promise<PermissionStatus> {
  const currentStatus = await getPermissionStatus(context, kind);
  if (currentStatus !== "requestable") return currentStatus;
  const status = await getPermission(context, kind).request();
  context.changes.emit("settings");
  return status;
}
