import type { AuthenticationMethod, Authenticator } from "@/services/interfaces/authenticator";

export interface FakeAuthenticator extends Authenticator {
  method: AuthenticationMethod;
  /** The result of each prompt. */
  isAuthenticationSuccessful: boolean;
  promptMessages: string[];
  isContentProtected: boolean;
}

export function createFakeAuthenticator(): FakeAuthenticator {
  const authenticator: FakeAuthenticator = {
    method: "faceId",
    isAuthenticationSuccessful: true,
    promptMessages: [],
    isContentProtected: false,
    getMethod: async () => authenticator.method,
    async authenticate(promptMessage) {
      authenticator.promptMessages.push(promptMessage);
      return authenticator.method !== "none" && authenticator.isAuthenticationSuccessful;
    },
    async setContentProtected(isProtected) {
      authenticator.isContentProtected = isProtected;
    },
  };
  return authenticator;
}
