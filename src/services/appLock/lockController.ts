import type { LockStatus } from "@/domain/appLock/lockStatus";

import { authenticateOwner } from "./authenticateOwner";
import { createEmitter } from "../emitter";
import type { Unsubscribe } from "../interfaces/subscription";
import type { AppLifecycleState } from "../interfaces/system";
import { type AuthenticationEvent, logFailure, type ServiceContext } from "../serviceContext";
import { getSettings } from "../settings/settings";

export interface LockController {
  getStatus(): LockStatus;
  subscribe(listener: () => void): Unsubscribe;
  /** Shows the system's prompt, unless one is open already. */
  requestUnlock(): void;
  /** Reads the preference and follows the app's lifecycle, until the result is called. */
  start(): Unsubscribe;
}

/** An unreadable preference counts as enabled. */
async function readLockPreference(context: ServiceContext): Promise<boolean> {
  try {
    return (await getSettings(context)).appLockEnabled;
  } catch (error) {
    context.logger.logError("readLockPreference", error);
    return true;
  }
}

export function createLockController(context: ServiceContext): LockController {
  const { appLifecycle, audioPlayer, authenticationEvents, authenticator, changes } = context;
  const statusChanges = createEmitter();
  let isEnabled: boolean | undefined;
  let isAuthenticationRequired = true;
  let isPromptOpen = false;
  /** The prompt opens by itself once per launch, and once per return from the background. */
  let isAutomaticPromptDue = true;

  function getStatus(): LockStatus {
    if (isEnabled === undefined) return "checking";
    if (!isEnabled) return "unlocked";
    if (isAuthenticationRequired) return "locked";
    return appLifecycle.getState() === "active" ? "unlocked" : "covered";
  }

  function requestUnlock(): void {
    isAutomaticPromptDue = false;
    if (!isPromptOpen) void logFailure(context, "unlock", authenticateOwner(context, "Unlock Afterword"));
  }

  function publishStatus(): void {
    statusChanges.emit();
    const isLockScreenVisible = getStatus() === "locked" && appLifecycle.getState() === "active";
    if (isLockScreenVisible && isAutomaticPromptDue) requestUnlock();
  }

  async function refreshPreference(): Promise<void> {
    const preference = await readLockPreference(context);
    if (preference === isEnabled) return;
    isEnabled = preference;
    if (!isEnabled) isAuthenticationRequired = false;
    publishStatus();
    await logFailure(context, "setContentProtected", authenticator.setContentProtected(isEnabled));
  }

  function handleLifecycleState(state: AppLifecycleState): void {
    if (isEnabled && state === "background") {
      isAuthenticationRequired = true;
      // Android's passcode screen sends the app to the background itself. Prompting on return would loop.
      isAutomaticPromptDue = !isPromptOpen;
      audioPlayer.stop();
    }
    publishStatus();
  }

  function handleAuthenticationEvent(event: AuthenticationEvent): void {
    isPromptOpen = event === "started";
    if (event === "succeeded") isAuthenticationRequired = false;
    publishStatus();
  }

  function start(): Unsubscribe {
    const subscriptions = [
      appLifecycle.subscribe(handleLifecycleState),
      authenticationEvents.subscribe(handleAuthenticationEvent),
      changes.subscribe((kind) => {
        if (kind === "settings") void refreshPreference();
      }),
    ];
    void refreshPreference();
    return () => subscriptions.forEach((unsubscribe) => unsubscribe());
  }

  return { getStatus, subscribe: statusChanges.subscribe, requestUnlock, start };
}
