import { createPhraseList, createWordSet } from "./wordSet";

export const AGE_VERBS = createWordSet(`
  turn turns turning turned be hits hitting make makes become becomes complete completes have big
  becoming completing hit
`);
export const CELEBRATION_NOUNS = createWordSet(`
  party drinks dinner lunch brunch meal barbecue bbq bash do thing weekend celebration fundraiser present
  presents gift card cake trip
`);
export const NEWBORN_WORDS = createWordSet(`
  baby grandbaby newborn pregnant expected expecting boy girl son daughter twins gave give gives giving
`);
export const PAST_TENSE_WORDS = createWordSet(`was turned had missed celebrated passed`);
export const DOUBT_WORDS = createWordSet(`either around sometime somewhere thought whether`);
/** These mark the right date when a note gives several: "her real birthday", "hers is". */
export const CONTRAST_WORDS = createWordSet(`real actual hers own`);
/** These correct the date of the clause before: "although it's really on the 13th". */
export const CORRECTIVE_ADVERBS = createWordSet(`really actually technically`);
/** Before "birthday", these make it another occasion or another owner's. */
export const FOREIGN_BIRTHDAY_MODIFIERS = createWordSet(`my its half sobriety sober fake`);
/** Leo and Cancer are left out, because they usually mean something else. */
export const ZODIAC_SIGNS = createWordSet(`
  aries taurus gemini virgo libra scorpio sagittarius capricorn aquarius pisces
`);
export const RETRACTIONS = createPhraseList(`no sorry, no wait, no wrong, sorry no, wait no, scratch that`);
