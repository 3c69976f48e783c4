import { mapValues } from "es-toolkit";

import type { LinearModel } from "./linearModel";

/** Lists are joined into strings, which a bundler and the type checker handle far faster than large objects. */
interface SerializedModel {
  indicators: string;
  weights: string;
  vectorWeights: Record<string, string>;
}

function parseNumbers(text: string): number[] {
  return text.split(" ").map(Number);
}

export function serializeModel({ indicatorWeights, vectorWeights }: LinearModel): SerializedModel {
  return {
    indicators: [...indicatorWeights.keys()].join(";"),
    weights: [...indicatorWeights.values()].join(" "),
    vectorWeights: mapValues(vectorWeights, (vector) => vector.join(" ")),
  };
}

export function deserializeModel(model: SerializedModel): LinearModel {
  const weights = parseNumbers(model.weights);
  return {
    indicatorWeights: new Map(
      model.indicators.split(";").map((indicator, index) => [indicator, weights[index] ?? 0]),
    ),
    vectorWeights: mapValues(model.vectorWeights, parseNumbers),
  };
}
