import type { Unsubscribe } from "./subscription";

export interface Clock {
  now(): Date;
}

export interface IdGenerator {
  /** Returns a random, lowercase UUID. */
  generateId(): string;
}

export interface Logger {
  /** `operation` is a constant. An implementation never logs `error.message`, which can hold user text. */
  logError(operation: string, error: unknown): void;
}

/** Small device-local flags. Records and settings are in the database. */
export interface FlagStore {
  getItem(key: string): Promise<string | null>;
  setItem(key: string, value: string): Promise<void>;
  removeItem(key: string): Promise<void>;
}

export interface LocaleInfo {
  /** A BCP 47 tag, such as `en-GB`. */
  locale: string;
  /** An IANA identifier, such as `Europe/Berlin`. */
  timeZone: string;
  uses24HourClock: boolean;
}

export interface Localization {
  getLocaleInfo(): LocaleInfo;
}

/** `inactive` occurs on iOS only: in the app switcher, and behind system prompts. */
export type AppLifecycleState = "active" | "inactive" | "background";

export interface AppLifecycle {
  getState(): AppLifecycleState;
  subscribe(listener: (state: AppLifecycleState) => void): Unsubscribe;
}

export interface Network {
  isOnline(): Promise<boolean>;
  subscribe(listener: (isOnline: boolean) => void): Unsubscribe;
}

export type HapticFeedback = "selection" | "impact" | "success";

/** One-way requests to the operating system. */
export interface SystemUi {
  hideSplashScreen(): void;
  openSettings(): Promise<void>;
  playHaptic(feedback: HapticFeedback): Promise<void>;
  /** The system reports no outcome, and may show nothing. */
  requestStoreReview(): Promise<void>;
}
