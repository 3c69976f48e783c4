import { extractionSchema } from "@/domain/extraction/extraction";

import type { Extractor } from "../interfaces/extractor";

/**
 * Evaluating this module loads the language models. An inline `require` defers that until first use,
 * and unlike `import()` it never fetches a separate bundle.
 */
function loadPipeline(): typeof import("@/domain/extraction/extractDetails") {
  return require("@/domain/extraction/extractDetails");
}

export function createOnDeviceExtractor(): Extractor {
  return {
    loadModel: async () => {
      loadPipeline();
    },
    extract: async (input) => extractionSchema.parse(loadPipeline().extractDetails(input)),
  };
}
