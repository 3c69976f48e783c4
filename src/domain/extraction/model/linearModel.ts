import { computeDotProduct, type Vector } from "./vectors";

/** What a model sees of one candidate: the indicator features that hold, and named word vectors. */
export interface Features {
  indicators: string[];
  vectors?: Record<string, Vector>;
}

export interface Candidate {
  features: Features;
}

export interface LinearModel {
  indicatorWeights: ReadonlyMap<string, number>;
  vectorWeights: Record<string, Vector>;
}

type ModelName =
  | "name"
  | "clauseBreak"
  | "sentenceBreak"
  | "birthday"
  | "followUpPrefilter"
  | "followUp"
  | "dueDate"
  | "event"
  | "eventClause"
  | "trip"
  | "interestPrefilter"
  | "interest"
  | "howWeMet"
  | "fact";

export type Models = Record<ModelName, LinearModel>;

/** Returns the log odds that the candidate is correct. */
export function computeScore(model: LinearModel, { indicators, vectors }: Features): number {
  let score = 0;
  for (let index = 0; index < indicators.length; index++) {
    score += model.indicatorWeights.get(indicators[index] ?? "") ?? 0;
  }
  for (const name in vectors)
    score += computeDotProduct(vectors[name] ?? [], model.vectorWeights[name] ?? []);
  return score;
}

/** Returns the candidate with the highest score, or null when none exceeds `minScore`. */
export function selectBestCandidate<Item extends Candidate>(
  model: LinearModel,
  candidates: readonly Item[],
  minScore = 0,
): Item | null {
  let bestCandidate: Item | null = null;
  let bestScore = minScore;
  for (const candidate of candidates) {
    const score = computeScore(model, candidate.features);
    if (score > bestScore) {
      bestCandidate = candidate;
      bestScore = score;
    }
  }
  return bestCandidate;
}
