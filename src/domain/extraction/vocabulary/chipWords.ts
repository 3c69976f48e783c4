import { createPhraseList, createWordSet } from "./wordSet";

/** Words that belong to the date after them: "on", "scheduled for", "first thing". */
export const DATE_LEADS = createWordSet(
  `on by in for at from until till before around about during sometime like maybe probably latest starting scheduled booked fixed set planned coming over say is 's are be will of`,
);
export const DATE_LEAD_PHRASES = createPhraseList(
  `first thing, coming up, no later than, some time, takes place, is happening`,
);
/** Words that belong to the date before them. */
export const DATE_TAILS = createPhraseList(
  `morning, afternoon, evening, night, lunchtime, arvo, itself, only, at the latest, latest, first thing, in the morning, in the afternoon, in the evening, or so`,
);

export const EMPHASIS_ADVERBS = createWordSet(
  `actually basically literally finally officially apparently honestly also obviously totally definitely`,
);

/** Verbs that introduce the speaker's intention before the verb that states it. */
export const INTENTION_VERBS = createWordSet(
  `need needs said told promised promise offered agreed volunteered want wanted going got remember forget try plan planning supposed meant let better like hope signed thinking think`,
);
/** These restate an earlier follow-up, usually to give its date. */
export const BACK_REFERENCE_PHRASES = createPhraseList(
  `do it, do that, do this, do so, do both, do <date>, doing it, doing that, sort it, sort that, get on that, get to it, get it done, get that done`,
);

/** Verbs that say nothing about an interest beyond what their object says. */
export const LIGHT_VERBS = createWordSet(`go get take start try spend join pick begin talk`);

export const SETTING_PREPOSITIONS = createWordSet(
  `at in on through thru via during after before from outside while when by`,
);

/** Words between a role and a name: "a plumber by the name of Gus", "our sitter is Maddie". */
export const NAMING_LINKS = createWordSet(`called named name is was 's by the of one her his whose`);

/** Descriptions before a name that are no fact about the person. */
export const VAGUE_DESCRIPTIONS = createWordSet(
  `new old nice lovely great cool sweet young little poor dear good famous interesting mr mrs ms mx miss dr sir madam one`,
);

/** A clause that opens with one of these comments on the clause before it. */
export const DEPENDENT_OPENERS = createWordSet(
  `it that which who where both not with since for in at on from like`,
);
