import type { ServiceContext } from "../serviceContext";

/**
 * Shows the system's prompt, and reports it to the app lock.
 * Without an enrolled method it resolves true: no prompt could succeed, and removing the passcode required it.
 */
export async function authenticateOwner(
  { authenticator, authenticationEvents }: ServiceContext,
  promptMessage: string,
): Promise<boolean> {
  let isAuthenticated = false;
  authenticationEvents.emit("started");
  try {
    const method = await authenticator.getMethod();
    isAuthenticated = method === "none" || (await authenticator.authenticate(promptMessage));
    return isAuthenticated;
  } finally {
    authenticationEvents.emit(isAuthenticated ? "succeeded" : "failed");
  }
}
