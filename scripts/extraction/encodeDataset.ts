import type { Features } from "@/domain/extraction/model/linearModel";
import { VECTOR_LENGTH } from "@/domain/extraction/model/vectors";

/**
 * Candidates that compete with each other and with choosing none, which scores 0.
 * With a single candidate this is a yes-or-no example. With several correct ones, any of them will do.
 */
export type Example = readonly { features: Features; isCorrect: boolean }[];

export interface EncodedCandidate {
  /** Indexes in `Dataset.indicators`. */
  indicatorIds: number[];
  /** The candidate's vectors end to end, in the order of `Dataset.vectorNames`. */
  components: Float32Array;
  isCorrect: boolean;
}

export interface Dataset {
  indicators: string[];
  vectorNames: string[];
  examples: EncodedCandidate[][];
}

/** Most notes are a source twice, once in each text form, so this asks for two notes. */
const MIN_SOURCE_COUNT = 3;

/** Encodes one source at a time, because the indicator strings of a whole corpus would take gigabytes. */
export function encodeDataset<Source>(
  sources: readonly Source[],
  createExamples: (source: Source) => Example[],
): Dataset {
  const idsByIndicator = new Map<string, number>();
  const sourceCounts: number[] = [];
  let vectorNames: string[] = [];

  function getIndicatorId(indicator: string): number {
    const id = idsByIndicator.get(indicator);
    if (id !== undefined) return id;
    idsByIndicator.set(indicator, sourceCounts.length);
    return sourceCounts.push(0) - 1;
  }

  function encodeCandidate({
    features: { indicators, vectors = {} },
    isCorrect,
  }: Example[number]): EncodedCandidate {
    vectorNames = Object.keys(vectors);
    const components = new Float32Array(vectorNames.length * VECTOR_LENGTH);
    Object.values(vectors).forEach((vector, index) => components.set(vector, index * VECTOR_LENGTH));
    return { indicatorIds: indicators.map(getIndicatorId), components, isCorrect };
  }

  const examples = sources.flatMap((source) => {
    const sourceExamples = createExamples(source).map((example) => example.map(encodeCandidate));
    const ids = new Set<number>();
    for (const { indicatorIds } of sourceExamples.flat()) indicatorIds.forEach((id) => ids.add(id));
    for (const id of ids) sourceCounts[id] = (sourceCounts[id] ?? 0) + 1;
    return sourceExamples;
  });
  for (const candidate of examples.flat()) {
    candidate.indicatorIds = candidate.indicatorIds.filter(
      (id) => (sourceCounts[id] ?? 0) >= MIN_SOURCE_COUNT,
    );
  }
  return { indicators: [...idsByIndicator.keys()], vectorNames, examples };
}
