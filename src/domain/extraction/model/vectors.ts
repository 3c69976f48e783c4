/** An empty array stands for the zero vector. */
export type Vector = readonly number[];

export const VECTOR_LENGTH = 48;

// A component is stored as one letter from "a" to "y", where "m" is zero.
const ZERO_CHARACTER_CODE = "m".charCodeAt(0);
const MAX_LEVEL = 12;
const LEVELS_PER_UNIT = 24;

export function computeDotProduct(left: Vector, right: Vector): number {
  let sum = 0;
  const { length } = left;
  for (let index = 0; index < length; index++) sum += (left[index] ?? 0) * (right[index] ?? 0);
  return sum;
}

export function computeMeanVector(vectors: readonly Vector[]): Vector {
  const weight = 1 / vectors.length;
  const mean = new Array<number>(vectors.find(({ length }) => length > 0)?.length ?? 0).fill(0);
  for (const vector of vectors) {
    for (let index = vector.length - 1; index >= 0; index--)
      mean[index] = (mean[index] ?? 0) + (vector[index] ?? 0) * weight;
  }
  return mean;
}

export function encodeVector(vector: Vector): string {
  const levels = vector.map((value) =>
    Math.max(-MAX_LEVEL, Math.min(MAX_LEVEL, Math.round(value * LEVELS_PER_UNIT))),
  );
  return String.fromCharCode(...levels.map((level) => ZERO_CHARACTER_CODE + level));
}

/** `encodedVectors` is a concatenation of `encodeVector` results. */
export function decodeVector(encodedVectors: string, vectorIndex: number): Vector {
  const vector: number[] = [];
  const start = vectorIndex * VECTOR_LENGTH;
  for (let index = start; index < start + VECTOR_LENGTH; index++) {
    vector.push((encodedVectors.charCodeAt(index) - ZERO_CHARACTER_CODE) / LEVELS_PER_UNIT);
  }
  return vector;
}
