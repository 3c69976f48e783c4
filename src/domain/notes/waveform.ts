import { mean, range, round } from "es-toolkit";

/** Returns `count` levels, each the mean of its share of `levels`. Without `levels` they are all 0. */
export function resampleLevels(levels: readonly number[], count: number): number[] {
  const windowLength = levels.length / count;
  return range(count).map((index) => {
    const start = Math.floor(index * windowLength);
    const end = Math.max(start + 1, Math.floor((index + 1) * windowLength));
    return levels.length === 0 ? 0 : round(mean(levels.slice(start, end)), 2);
  });
}
