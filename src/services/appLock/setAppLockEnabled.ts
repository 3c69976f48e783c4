import { UserFacingError } from "@/domain/errors";

import { authenticateOwner } from "./authenticateOwner";
import { removeAllNotifications } from "../reminders/removeAllNotifications";
import { logFailure, type ServiceContext } from "../serviceContext";
import { updateSettings } from "../settings/settings";

/** Reconciliation cannot replace the text of a notification that is delivered or already due. */
async function resetNotifications(context: ServiceContext): Promise<void> {
  await logFailure(context, "removeAllNotifications", removeAllNotifications(context.scheduler));
  // Starts the reconciliation that schedules the future ones again.
  context.changes.emit("settings");
}

/** Changes nothing when authentication fails or is cancelled. */
export async function setAppLockEnabled(context: ServiceContext, isEnabled: boolean): Promise<void> {
  if (isEnabled && (await context.authenticator.getMethod()) === "none") {
    throw new UserFacingError("Set a passcode in your phone’s settings first, then turn on the lock.");
  }
  if (!(await authenticateOwner(context, isEnabled ? "Turn on the lock" : "Turn off the lock"))) return;

  await updateSettings(context, { appLockEnabled: isEnabled });
  if (isEnabled) await resetNotifications(context);
}
