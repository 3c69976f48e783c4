import { createHash } from "node:crypto";

const MODULUS = 2 ** 31 - 1;
const MULTIPLIER = 48_271;

export type Random = ReturnType<typeof createRandom>;

/** A Lehmer generator. The seed is hashed, because consecutive seeds would give correlated sequences. */
export function createRandom(seed: number) {
  let state = (createHash("sha256").update(String(seed)).digest().readUInt32BE() % (MODULUS - 1)) + 1;

  function drawFraction() {
    state = (state * MULTIPLIER) % MODULUS;
    return state / MODULUS;
  }

  /** Both bounds are inclusive. */
  function drawInteger(min: number, max: number) {
    return min + Math.floor(drawFraction() * (max - min + 1));
  }

  return {
    drawInteger,
    drawBoolean: (probability: number) => drawFraction() < probability,
    drawItem: <Item>(items: readonly Item[]) => items[drawInteger(0, items.length - 1)] as Item,
    /** Yields for a random number of microtasks, so that concurrent work interleaves differently each time. */
    async yieldMicrotasks(maxCount: number) {
      for (let count = drawInteger(0, maxCount); count > 0; count--) await Promise.resolve();
    },
  };
}
