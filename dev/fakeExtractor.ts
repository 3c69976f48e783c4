import type { Extraction } from "@/domain/extraction/extraction";
import type { Extractor } from "@/services/interfaces/extractor";

/** Returns the same extraction for every transcript. Fields missing from `fields` are empty. */
export function createFakeExtractor(fields: Partial<Extraction> = {}): Extractor {
  return {
    loadModel: () => Promise.resolve(),
    extract: async () => ({
      candidateName: null,
      nickname: null,
      birthday: null,
      howWeMet: null,
      interests: [],
      facts: [],
      followUps: [],
      events: [],
      groupHint: null,
      sourceRanges: [],
      ...fields,
    }),
  };
}
