import { createPhraseList, createWordSet } from "./wordSet";

export const CLITIC_EXPANSIONS = new Map(
  Object.entries({ "n't": "not", "'ll": "will", "'m": "am", "'re": "are", "'ve": "have", "'d": "would" }),
);
/** What remains of "can't", "won't", "shan't" and "ain't" before the clitic. */
export const NEGATED_STEM_EXPANSIONS = new Map(
  Object.entries({ ca: "can", wo: "will", sha: "shall", ai: "is" }),
);

export const ABBREVIATIONS = createWordSet(`
  dr mr mrs ms mx prof st rev fr sgt capt lt col mt vs approx jan feb apr aug sep sept oct nov dec
`);
export const HESITATIONS = createWordSet(`
  um umm uh uhh uhm er erm ehm eh hmm hm mm mmm ah ahh euh ugh
`);

/** Fillers only when they stand between commas. */
export const PARENTHETICAL_FILLERS = createPhraseList(`
  like, you know, kind of, sort of, what do you call it, how do you say
`);

export const SUBJECT_PRONOUNS = createWordSet(`i we she he they`);
export const FEMININE_PRONOUNS = createWordSet(`she her hers herself`);
export const MASCULINE_PRONOUNS = createWordSet(`he him his himself`);
export const OBJECT_PRONOUNS = createWordSet(`me us her him them you it`);
export const POSSESSIVES = createWordSet(`my our her his their your its`);
export const ARTICLES = createWordSet(`a an the`);
export const DETERMINERS = createWordSet(`a an the this that these those some any another every each`);
export const COPULAS = createWordSet(`'s is are am was were be been being`);
export const AUXILIARIES = createWordSet(`
  's is are am was were be been being has have had having do does did will would shall should must can could
  might gonna gotta wanna ought
`);
export const NEGATIONS = createWordSet(`
  not no never nor neither cannot dont doesnt didnt isnt cant wont
`);
export const PREPOSITIONS = createWordSet(`
  about above across after against along among around as at before behind below beside between by despite
  during except for from in inside into near of off on onto out outside over per round since than through
  thru till til to toward towards under until up upon via with within without down back away
`);
export const COORDINATORS = createWordSet(`and or plus`);
/** These start a new clause wherever they appear. */
export const CLAUSE_CONNECTIVES = createWordSet(`
  but because cause cos coz cuz although whereas which otherwise unless anyway anyways
`);
/** These start a new clause only before a subject or a verb. */
export const AMBIGUOUS_CONNECTIVES = createWordSet(`
  and so then plus who though while since or also oh
`);
export const ADVERBS = createWordSet(`
  really very super totally completely absolutely quite pretty just still also now actually basically
  literally finally already always usually mostly mainly only even too again apparently currently recently
  lately nowadays honestly definitely probably maybe perhaps seriously properly terribly fully officially
  obviously rather much anymore yet ever here there well instead soon sometime sometimes eventually
  especially genuinely
`);
const OTHER_FUNCTION_WORDS = createWordSet(`
  if when where what why how whether whom whose all both more most such own other something anything
  everything nothing someone everyone herself himself myself themselves itself mine hers like okay ok yeah
  yes yep right please lot lots bit loads
`);

export const FUNCTION_WORDS: ReadonlySet<string> = new Set(
  [
    SUBJECT_PRONOUNS,
    OBJECT_PRONOUNS,
    POSSESSIVES,
    DETERMINERS,
    AUXILIARIES,
    NEGATIONS,
    PREPOSITIONS,
    CLAUSE_CONNECTIVES,
    AMBIGUOUS_CONNECTIVES,
    ADVERBS,
    OTHER_FUNCTION_WORDS,
  ].flatMap((words) => [...words]),
);

/** Words that open a clause without being part of what it states. */
export const DISCOURSE_OPENERS = createPhraseList(`
  and, but, so, or, then, plus, also, because, cause, cos, coz, cuz, although, though, whereas, while,
  anyway, anyways, oh, okay, ok, right, all right, alright, well, yeah, yes, now, like, actually, basically,
  honestly, apparently, obviously, otherwise, turns out, it turns out, turned out, it turned out, i think,
  i guess, i mean, you know, by the way, funny enough, funnily enough, of course, what else, note to self,
  quick one, quick note, for the record, before i forget, mind you, found out, i found out, i learned,
  remember that, note that, btw, fyi
`);

/** Words that close a clause without being part of what it states. */
export const DISCOURSE_CLOSERS = createPhraseList(`
  apparently, though, as well, too, also, actually, honestly, anyway, basically, i think, i guess,
  i believe, i suppose, i reckon, you know, it seems, or something, or whatever, and stuff, and everything,
  and all, and that, to be honest, by the way, of all things, if you can believe it, believe it or not,
  she said, he said, she says, he says, before i forget, for sure, itself, please, lol, haha, innit, like,
  yeah, okay, ok, so, and, but, or, oh, then
`);

export const CORRECTION_MARKERS = createWordSet(`
  no sorry wait actually mean meant rather scratch correction hang hold make lie nope nah oops moved pushed
  changed wrong pardon
`);
/** Words that may accompany a correction marker between the mistake and its replacement. */
export const CORRECTION_FILLERS = createWordSet(`
  , . i or on that it 's is was not well oh tell a they to yes yeah the me excuse am her his name
`);

/** These open a statement of a plan whose subject is left out. */
export const PLAN_OPENERS = createPhraseList(`
  getting married, going to, flying to, moving to, moving house, heading to, travelling to, traveling to,
  off to, having surgery, having a baby, starting a, starting at, graduating, retiring
`);
