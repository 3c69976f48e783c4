import { createEmptyExtraction, type Extraction } from "@/domain/extraction/extraction";
import type { Extractor } from "@/services/interfaces/extractor";

/** Returns the same extraction for every transcript. Fields missing from `fields` are empty. */
export function createFakeExtractor(fields: Partial<Extraction> = {}): Extractor {
  return {
    loadModel: () => Promise.resolve(),
    extract: async () => ({ ...createEmptyExtraction(), ...fields }),
  };
}
