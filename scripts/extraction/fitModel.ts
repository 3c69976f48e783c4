import { round } from "es-toolkit";

import type { LinearModel } from "@/domain/extraction/model/linearModel";
import { VECTOR_LENGTH } from "@/domain/extraction/model/vectors";

import { createRandom } from "./createRandom";
import { type Dataset, type EncodedCandidate, encodeDataset, type Example } from "./encodeDataset";

const LEARNING_RATE = 0.15;
const VECTOR_LEARNING_RATE = 0.3;
/** The share of indicators hidden at each step, so that no decision relies on one word. */
const DROPOUT_RATE = 0.25;
const MIN_GRADIENT = 0.002;
/** Smaller weights are left out of the model. */
const MIN_WEIGHT = 0.07;

/** `weights` holds the vector weights first, then one weight for each indicator. */
function scoreCandidate({ indicatorIds, components }: EncodedCandidate, weights: Float64Array): number {
  let score = 0;
  for (const id of indicatorIds) score += (weights[components.length + id] ?? 0) / (1 - DROPOUT_RATE);
  for (let index = 0; index < components.length; index++)
    score += (components[index] ?? 0) * (weights[index] ?? 0);
  return score;
}

/** Returns the derivative of the negative log likelihood with respect to each candidate's score. */
function computeGradients(candidates: readonly EncodedCandidate[], weights: Float64Array): number[] {
  const odds = candidates.map((candidate) => Math.exp(scoreCandidate(candidate, weights)));
  const totalOdds = odds.reduce((sum, value) => sum + value, 1);
  const correctOdds = odds.reduce((sum, value, index) => sum + (candidates[index]?.isCorrect ? value : 0), 0);
  return odds.map(
    (value, index) => value / totalOdds - (candidates[index]?.isCorrect ? value / correctOdds : 0),
  );
}

function createModel(weights: Float64Array, { indicators, vectorNames }: Dataset): LinearModel {
  const roundedWeights = Array.from(weights, (weight) => round(weight, 2));
  const indicatorWeights = indicators
    .map((indicator, id): [string, number] => [
      indicator,
      roundedWeights[vectorNames.length * VECTOR_LENGTH + id] ?? 0,
    ])
    .filter(([, weight]) => Math.abs(weight) >= MIN_WEIGHT)
    .sort(([left], [right]) => (left < right ? -1 : 1));
  return {
    indicatorWeights: new Map(indicatorWeights),
    vectorWeights: Object.fromEntries(
      vectorNames.map((name, index) => [
        name,
        roundedWeights.slice(index * VECTOR_LENGTH, (index + 1) * VECTOR_LENGTH),
      ]),
    ),
  };
}

/** Fits a log-linear model with AdaGrad. The same sources always give the same weights. */
export function fitModel<Source>(
  sources: readonly Source[],
  createExamples: (source: Source) => Example[],
  epochCount = 8,
): LinearModel {
  const dataset = encodeDataset(sources, createExamples);
  const weights = new Float64Array(dataset.vectorNames.length * VECTOR_LENGTH + dataset.indicators.length);
  const squaredGradients = new Float64Array(weights.length).fill(1);
  const getRandom = createRandom(1);

  function updateWeight(index: number, gradient: number, rate: number): void {
    const squaredGradient = (squaredGradients[index] ?? 0) + gradient * gradient;
    squaredGradients[index] = squaredGradient;
    weights[index] = (weights[index] ?? 0) - (rate * gradient) / Math.sqrt(squaredGradient);
  }

  function updateWeights({ indicatorIds, components }: EncodedCandidate, gradient: number): void {
    if (Math.abs(gradient) < MIN_GRADIENT) return;
    for (const id of indicatorIds) updateWeight(components.length + id, gradient, LEARNING_RATE);
    components.forEach((value, index) => updateWeight(index, gradient * value, VECTOR_LEARNING_RATE));
  }

  for (let epoch = 0; epoch < epochCount; epoch++) {
    const shuffled = dataset.examples
      .map((example) => ({ example, key: getRandom() }))
      .sort((left, right) => left.key - right.key);
    for (const { example } of shuffled) {
      const candidates = example.map(({ indicatorIds, components, isCorrect }) => ({
        indicatorIds: indicatorIds.filter(() => getRandom() >= DROPOUT_RATE),
        components,
        isCorrect,
      }));
      const gradients = computeGradients(candidates, weights);
      candidates.forEach((candidate, index) => updateWeights(candidate, gradients[index] ?? 0));
    }
  }
  return createModel(weights, dataset);
}
