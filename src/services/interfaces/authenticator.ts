/** `none`: the device has neither biometrics nor a passcode. */
export type AuthenticationMethod = "faceId" | "touchId" | "biometrics" | "passcode" | "none";

export interface Authenticator {
  getMethod(): Promise<AuthenticationMethod>;
  /** Shows the system's prompt, with the device passcode as fallback. Resolves false on failure or cancel. */
  authenticate(promptMessage: string): Promise<boolean>;
  /** Hides the app's content from the app switcher. */
  setContentProtected(isProtected: boolean): Promise<void>;
}
