/**
 * `checking`: the preference has not been read yet.
 * `covered`: the app is not active, so its content is hidden, but returning needs no authentication.
 */
export type LockStatus = "checking" | "locked" | "covered" | "unlocked";
