import { millisecondsInHour, millisecondsInMinute } from "date-fns/constants";

import { createRandom, type Random } from "./random";
import type { FakeCloudFile } from "../../../dev/fakeCloudStore";

export const MAX_CLOCK_SKEW_MS = 10 * millisecondsInMinute;

/** What the devices of one run share. */
export interface Environment {
  random: Random;
  /** The true time. Each device's clock is offset from it. */
  timeMs: number;
  serverFiles: Map<string, FakeCloudFile>;
  modificationTimeResolutionMs: number;
  faultProbability: number;
  generateId(): string;
}

export function createEnvironment(seed: number): Environment {
  const random = createRandom(seed);
  let idCount = 0;
  return {
    random,
    timeMs: Date.UTC(2027, 0, 9),
    serverFiles: new Map(),
    modificationTimeResolutionMs: random.drawBoolean(0.15) ? millisecondsInHour : 1,
    faultProbability: random.drawItem([0.02, 0.08, 0.2]),
    generateId: () => `00000000-0000-4000-8000-${String(++idCount).padStart(12, "0")}`,
  };
}
