import type { Extractor } from "../interfaces/extractor";

export function createOnDeviceExtractor(): Extractor {
  return {
    loadModel: () => Promise.resolve(),
    extract: () => Promise.reject(new Error("Not implemented: extract")),
  };
}
