import { applyResult, joinUtterances, type Utterance } from "./utterances";

const createInterim = (text: string): Utterance => ({ text, isComplete: false });
const createFinal = (text: string): Utterance => ({ text, isComplete: true });

test.each([
  [
    "replaces a revised interim result",
    [createInterim("Matt Lee nah"), createInterim("Met Lena")],
    "Met Lena",
  ],
  ["keeps a repeated final result once", [createFinal("Met Lena"), createFinal(" met Lena.")], "met Lena."],
  [
    "keeps the interim text when the final result is empty",
    [createInterim("Met Lena"), createFinal(""), createFinal("she paints")],
    "Met Lena she paints",
  ],
  [
    "keeps utterances that start with the same word",
    [createFinal("She paints"), createFinal("She loves fado")],
    "She paints She loves fado",
  ],
  [
    "does not match a name against the start of a longer word",
    [createFinal("Al"), createFinal("also paints")],
    "Al also paints",
  ],
  [
    "extends text in a script without spaces",
    [createFinal("我见了小明。"), createFinal("我见了小明他喜欢陶艺")],
    "我见了小明他喜欢陶艺",
  ],
])("applyResult %s", (_title, results, expectedText) => {
  expect(joinUtterances(results.reduce(applyResult, []))).toBe(expectedText);
});
