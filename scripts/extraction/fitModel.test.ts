import { computeScore } from "@/domain/extraction/model/linearModel";

import { fitModel } from "./fitModel";

const words = ["loves", "hates", "loves", "hates", "loves", "hates"];
const createExamples = (word: string) => [
  [{ features: { indicators: [word] }, isCorrect: word === "loves" }],
];

test("scores a correct candidate above zero and a wrong one below", () => {
  const model = fitModel(words, createExamples);

  expect(computeScore(model, { indicators: ["loves"] })).toBeGreaterThan(0);
  expect(computeScore(model, { indicators: ["hates"] })).toBeLessThan(0);
});

test("gives the same weights for the same examples", () => {
  expect(fitModel(words, createExamples)).toEqual(fitModel(words, createExamples));
});
