import { createPhraseList, createWordSet } from "./wordSet";

/** Words that belong to the date after them: "on", "scheduled for", "first thing". */
export const DATE_PREPOSITIONS = createWordSet(`
  on by in for at from until till before around during of to within
`);
export const DATE_LEADS = createWordSet(`
  sometime like maybe probably latest starting scheduled booked fixed set planned say now is 's are be will
`);
export const DATE_LEAD_PHRASES = createPhraseList(`
  first thing, coming up, no later than, some time, takes place, is happening, in the day, on the day,
  got moved, been moved, was moved, got pushed, been pushed, was pushed, pushed back, been postponed,
  was postponed
`);
/** Words that belong to the date before them. */
export const DATE_TAILS = createPhraseList(`
  morning, afternoon, evening, night, lunchtime, arvo, itself, only, at the latest, latest, first thing,
  in the morning, in the afternoon, in the evening, or so
`);

export const EMPHASIS_ADVERBS = createWordSet(`
  actually basically literally finally officially apparently honestly also obviously totally definitely
`);

/** Verbs that introduce the speaker's intention before the verb that states it. */
export const INTENTION_VERBS = createWordSet(`
  need needs said told promised promise offered agreed volunteered want wanted going got remember forget try
  plan planning supposed meant let better like hope signed thinking think
`);
export const COMMITMENT_PHRASES = createPhraseList(`
  will, shall, should, must, gonna, gotta, wanna, need, need to, have to, got to, ought to, going to,
  want to, plan to, am to, promised to, promise to, offered to, agreed to, volunteered to, remember to,
  remind me to, let me, said i would, promised i would, her i would, him i would, better, make sure to, go and, try and
`);
/** These restate an earlier follow-up, usually to give its date. */
export const BACK_REFERENCE_PHRASES = createPhraseList(`
  do it, do that, do this, do so, do both, do <date>, doing it, doing that, sort it, sort that, get on that,
  get to it, get it done, get that done
`);

/** Verbs that say nothing about an interest beyond what their object says. */
export const LIGHT_VERBS = createWordSet(`go get take start try spend join pick begin talk`);

export const ACQUAINTANCE_LEMMAS = createWordSet(`meet introduce know through via together refer match`);
export const REFERRAL_VERBS = createWordSet(`introduced referred recommended connected`);
export const FIRST_MEETING_WORDS = createWordSet(`met meet introduced new name named paired`);
export const SETTING_PREPOSITIONS = createWordSet(`
  at in on through thru via during after before from outside while when by
`);

/** These end the place of a meeting: "on the train about tomatoes". */
export const SETTING_TERMINATORS = createWordSet(`is was who about regarding discussing`);

/** Nouns that name a meeting, not the person met. */
export const ENCOUNTER_NOUNS = createWordSet(`
  coffee tea lunch dinner breakfast brunch drink drinks pint beer beers chat call talk conversation meeting
  catch catchup walk day night morning afternoon evening time note update visit session shift
`);

/** Words between a role and a name: "a plumber by the name of Gus", "our sitter is Maddie". */
export const NAMING_LINKS = createWordSet(`called named name is was 's by the of one her his whose`);

/** Descriptions before a name that are no fact about the person. */
export const VAGUE_DESCRIPTIONS = createWordSet(`
  new old nice lovely great cool sweet young little poor dear good famous interesting mr mrs ms mx miss dr
  sir madam one fine mister madame monsieur herr frau senor senora senorita senhor senhora signor signora
  signore dona doctora tannie tanty oom kyrios kyria abang encik puan khun pak ibu pani shri smt oga kuya
`);

/** A clause that opens with one of these comments on the clause before it. */
export const DEPENDENT_OPENERS = createWordSet(`it that who where both not in at on from whose`);

/** A clause that opens with one of these means nothing without the clause before it. */
export const FRAGMENT_OPENERS = createWordSet(`which with without since for like if when`);

/** Single interests that read like a list of two. */
export const COMPOUND_INTERESTS = createPhraseList(`
  dungeons and dragons, d and d, rock and roll, drum and bass, r and b, rhythm and blues, track and field,
  arts and crafts, country and western, gilbert and sullivan
`);

/** Chips for an event that was spoken as one word. */
export const EVENT_TITLES = new Map(
  Object.entries({ Due: "Baby due", Starts: "First day", Leaves: "Trip", Flies: "Flight" }),
);
