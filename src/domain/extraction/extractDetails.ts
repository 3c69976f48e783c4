import { mapValues } from "es-toolkit";

import type { Extraction, ExtractionInput } from "./extraction";
import { deserializeModel } from "./model/serializeModel";
import weights from "./model/weights.json";
import { runPipeline } from "./runPipeline";

const MODELS = mapValues(weights, deserializeModel);

/** Importing this module loads every language model, so import it only on first use. */
export function extractDetails(input: ExtractionInput): Extraction {
  return runPipeline(input, MODELS);
}
