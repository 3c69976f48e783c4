import { createPhraseList, createWordSet } from "./wordSet";

/** Written in lowercase inside a name. */
export const NAME_PARTICLES = createWordSet(`
  van von der den de del della di da das dos du la le el al bin binti bint ibn ben ter ten op af av zu y e
  abu ap
`);

/** Function words that are also given names or surnames. */
export const FUNCTION_WORD_NAMES = createWordSet(`
  will an do so oh he per can my in to ok well all back more down
`);

export const NICKNAME_CUES = createPhraseList(`
  goes by, go by, going by, known as, nickname is, nickname 's, nickname, nicknamed, aka, calls her,
  calls him, calls them, calls herself, calls himself, all call her, all call him, we call her, we call him,
  they call her, they call him, friends call her, friends call him, people call her, people call him,
  says to call her, says to call him, says call her, says call him, said to call her, said to call him,
  to be called, gets called, said call her, said call him
`);

/** "Goes by bus" gives no nickname. */
export const MEANS_OF_TRANSPORT = createWordSet(`
  bus train car bike bicycle tram taxi boat ferry plane tube subway metro foot
`);

/** These identify the word clusters that consist of personal names. */
export const TYPICAL_NAMES = createWordSet(`
  sarah jennifer maria kevin steve william jose giovanni hans pierre ivan ahmed wang smith
`);

export const NAMING_PHRASES = createPhraseList(`
  called, named, name, name is, name 's, name was, name of
`);
/** The word before one of these is a role: "the postie's name is Glenys". */
export const ROLE_NAMING_PHRASES = createPhraseList(
  `'s name is, 's name 's, 's name was, 's called, is called`,
);
export const TRAILING_NAMING_PHRASES = createPhraseList(`
  her name is ., his name is ., that 's her name, that 's his name, is her name, is his name, was her name,
  was his name
`);

const CORRECTION_PHRASES = `
  sorry, no, wait, i mean, i meant, or rather, scratch that, make that, hang on, actually no, oh no, oh wait,
  oh sorry, correction, pardon, excuse me, oops
`;
export const NAME_CORRECTION_MARKERS = createPhraseList(CORRECTION_PHRASES);
/** What may stand between a misspoken name and its replacement, besides punctuation. */
export const NAME_CORRECTION_LINKS = createPhraseList(
  `${CORRECTION_PHRASES}, actually, it 's, it is, it was`,
);

/** Places that wink-nlp's dictionary cannot tell from ordinary lowercase words. */
export const COMMON_PLACES = createWordSet(`
  africa america asia europe argentina australia austria bangladesh belgium brazil britain canada chile
  china colombia croatia cuba denmark egypt england finland france germany ghana greece hungary iceland india
  indonesia iran iraq ireland israel italy jamaica japan kenya korea malaysia mexico morocco nepal netherlands
  nigeria norway pakistan peru philippines poland portugal romania russia scotland singapore spain sweden
  switzerland taiwan thailand uganda ukraine vietnam wales alaska arizona california colorado florida hawaii
  michigan ohio oregon texas berlin boston chicago london paris rome sydney tokyo
`);
