import { authenticateOwner } from "./authenticateOwner";
import type { ServiceContext } from "../serviceContext";
import { getSettings } from "../settings/settings";

/** Guards a sensitive action. With the app lock off, it resolves true without a prompt. */
export async function confirmOwner(context: ServiceContext, promptMessage: string): Promise<boolean> {
  const { appLockEnabled } = await getSettings(context);
  return !appLockEnabled || authenticateOwner(context, promptMessage);
}
