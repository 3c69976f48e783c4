import type { Extraction, ExtractionInput } from "@/domain/extraction/extraction";

export interface Extractor {
  /** Loads the language model ahead of the first `extract` call. Idempotent. */
  loadModel(): Promise<void>;
  extract(input: ExtractionInput): Promise<Extraction>;
}
