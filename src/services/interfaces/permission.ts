/** `requestable`: the system will show its prompt. `blocked`: only the system's Settings app can grant it. */
export type PermissionStatus = "granted" | "requestable" | "blocked";

export interface Permission {
  getStatus(): Promise<PermissionStatus>;
  /** Shows the system's prompt if the status is `requestable`, and returns the resulting status. */
  request(): Promise<PermissionStatus>;
}
