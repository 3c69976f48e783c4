import { UserFacingError } from "@/domain/errors";

import { authenticateOwner } from "./authenticateOwner";
import { logFailure, type ServiceContext } from "../serviceContext";
import { updateSettings } from "../settings/settings";

/** Changes nothing when authentication fails or is cancelled. */
export async function setAppLockEnabled(context: ServiceContext, isEnabled: boolean): Promise<void> {
  if (isEnabled && (await context.authenticator.getMethod()) === "none") {
    throw new UserFacingError("Set a passcode in your phone’s settings first, then turn on the lock.");
  }
  if (!(await authenticateOwner(context, isEnabled ? "Turn on the lock" : "Turn off the lock"))) return;

  await updateSettings(context, { appLockEnabled: isEnabled });
  // Notifications delivered earlier still show names.
  if (isEnabled) await logFailure(context, "dismissDelivered", context.scheduler.dismissDelivered());
}
