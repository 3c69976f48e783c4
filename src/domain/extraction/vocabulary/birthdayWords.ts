import { createWordSet } from "./wordSet";

export const AGE_VERBS = createWordSet(`
  turn turns turning turned be hits hitting make makes become becomes complete completes have big
`);
export const CELEBRATION_NOUNS = createWordSet(
  `party drinks dinner bash present presents gift card cake trip`,
);
export const NEWBORN_WORDS = createWordSet(`
  baby grandbaby newborn pregnant expected expecting boy girl son daughter twins gave give gives giving
`);
export const PAST_TENSE_WORDS = createWordSet(`was turned had missed celebrated passed`);
export const DOUBT_WORDS = createWordSet(`either around sometime somewhere`);
/** These mark the right date when a note gives several: "her real birthday", "hers is". */
export const CONTRAST_WORDS = createWordSet(`real actual hers own`);
