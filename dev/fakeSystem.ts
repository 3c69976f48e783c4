import { createEmitter } from "@/services/emitter";
import type {
  AppLifecycle,
  AppLifecycleState,
  Clock,
  FlagStore,
  HapticFeedback,
  LocaleInfo,
  Localization,
  Logger,
  Network,
  SystemUi,
} from "@/services/interfaces/system";

export interface FakeClock extends Clock {
  setTime(time: Date): void;
}

/** The clock stands still until `setTime` moves it. */
export function createFakeClock(initialTime: Date): FakeClock {
  let timeMs = initialTime.getTime();
  return {
    now: () => new Date(timeMs),
    setTime(time) {
      timeMs = time.getTime();
    },
  };
}

export interface FakeLogger extends Logger {
  entries: { operation: string; error: unknown }[];
}

export function createFakeLogger(): FakeLogger {
  const entries: FakeLogger["entries"] = [];
  return { entries, logError: (operation, error) => void entries.push({ operation, error }) };
}

export function createFakeFlagStore(flags: Map<string, string>): FlagStore {
  return {
    getItem: async (key) => flags.get(key) ?? null,
    setItem: async (key, value) => void flags.set(key, value),
    removeItem: async (key) => void flags.delete(key),
  };
}

export interface FakeLocalization extends Localization {
  setLocaleInfo(changes: Partial<LocaleInfo>): void;
}

export function createFakeLocalization(): FakeLocalization {
  let overrides: Partial<LocaleInfo> = {};
  const { timeZone } = new Intl.DateTimeFormat().resolvedOptions();
  return {
    getLocaleInfo: () => ({ locale: "en-GB", uses24HourClock: true, timeZone, ...overrides }),
    setLocaleInfo(changes) {
      overrides = { ...overrides, ...changes };
    },
  };
}

export interface FakeAppLifecycle extends AppLifecycle {
  setState(state: AppLifecycleState): void;
}

export function createFakeAppLifecycle(): FakeAppLifecycle {
  const emitter = createEmitter<AppLifecycleState>();
  let currentState: AppLifecycleState = "active";
  return {
    getState: () => currentState,
    subscribe: emitter.subscribe,
    setState(state) {
      currentState = state;
      emitter.emit(state);
    },
  };
}

export interface FakeNetwork extends Network {
  setOnline(isOnline: boolean): void;
}

export function createFakeNetwork(): FakeNetwork {
  const emitter = createEmitter<boolean>();
  let isCurrentlyOnline = true;
  return {
    isOnline: async () => isCurrentlyOnline,
    subscribe: emitter.subscribe,
    setOnline(isOnline) {
      isCurrentlyOnline = isOnline;
      emitter.emit(isOnline);
    },
  };
}

export interface FakeSystemUi extends SystemUi {
  calls: ("hideSplashScreen" | "openSettings" | "requestStoreReview" | `playHaptic:${HapticFeedback}`)[];
}

export function createFakeSystemUi(): FakeSystemUi {
  const calls: FakeSystemUi["calls"] = [];
  return {
    calls,
    hideSplashScreen: () => void calls.push("hideSplashScreen"),
    openSettings: async () => void calls.push("openSettings"),
    playHaptic: async (feedback) => void calls.push(`playHaptic:${feedback}`),
    requestStoreReview: async () => void calls.push("requestStoreReview"),
  };
}
