import { describeContext, describeTagPairs, describeWords, joinTags } from "../model/contextFeatures";
import { getWordVector } from "../model/lexicon";
import type { Features } from "../model/linearModel";
import type { Clause, Note } from "../text/splitClauses";
import { getToken, isVerb, matchPhraseBefore, NAME_WORD, type Token } from "../text/token";
import { COMMITMENT_PHRASES, INTENTION_VERBS } from "../vocabulary/chipWords";
import { ADVERBS, AUXILIARIES, COPULAS, NEGATIONS } from "../vocabulary/grammarWords";

/** A verb and the rest of its clause. */
export interface Action {
  clause: Clause;
  /** The verb's index in `Note.tokens`. */
  start: number;
  tokens: readonly Token[];
}

const NON_VERB_TAGS = ["ADJ", "ADV", "NUM", "AVID", "JOB", "HUMAN", "NATIONALITY", "RELATIVE", "BIRTHDAY"];
const SPEAKER_CUES = ["i", "me", "we", "must", "should", "gotta", "get"];

/** "Need to", "said I'd", "remind me" and "make sure" lead up to the action. */
function isLeadIn(token: Token, next: Token): boolean {
  if (next.word === "me" || next.word === "sure") return true;
  return (
    INTENTION_VERBS.has(token.word) && (next.word === "to" || next.word === "i" || token.wordClass === "SAY")
  );
}

function canStartAction({ tokens }: Clause, offset: number): boolean {
  const token = getToken(tokens, offset);
  const previous = getToken(tokens, offset - 1);
  const next = getToken(tokens, offset + 1);
  if (!token.isContent)
    return (token.word === "do" || token.word === "have") && next.word !== "to" && next.word !== "not";
  if (token.separator === "-" || COPULAS.has(next.word) || isLeadIn(token, next)) return false;
  if (token.word !== token.lemma)
    return (
      (token.word === "promised" && next.term !== "she") ||
      (token.word.endsWith("ing") && tokens.some(({ word }) => word === "i"))
    );
  if (offset === 0) return !NON_VERB_TAGS.includes(token.tag) || (!next.isContent && next.word !== ".");
  return (
    isVerb(token) ||
    token.wordClass === "CONTACT" ||
    previous.word === "to" ||
    (AUXILIARIES.has(previous.word) && !COPULAS.has(previous.word))
  );
}

/** A clause about "she" can still hold a task: "she asked me to call". */
function canHoldAction({ tokens }: Clause): boolean {
  if (!["she", "they"].includes(getToken(tokens, 0).term)) return true;
  return tokens.some(
    ({ word, wordClass }) => SPEAKER_CUES.includes(word) || wordClass === "CONTACT" || wordClass === "INTEND",
  );
}

/** True for the person's own promise, and for a meeting told in the present tense: "today I meet Ana". */
function isRuledOut(note: Note, clause: Clause, offset: number): boolean {
  const lead = clause.tokens.slice(0, offset).filter(({ word }) => !ADVERBS.has(word));
  if (lead.at(-2)?.word === NAME_WORD && lead.at(-1)?.word === "will" && lead.length === 2) return true;
  const followsCommitment = matchPhraseBefore(lead, lead.length, COMMITMENT_PHRASES) > 0;
  if (followsCommitment)
    return (
      lead.slice(-3).some(({ term }) => term === "she") &&
      !lead.slice(-3).some(({ word }) => word === "me" || word === "i")
    );
  const hasLaterDate = clause.tokens.some(({ date }) => date && date.form !== "today");
  return (
    getToken(clause.tokens, offset).word === "meet" &&
    clause.sentenceIndex === 0 &&
    getToken(lead, offset - 1).word !== "to" &&
    !hasLaterDate
  );
}

/** A few cheap features that rule out most actions before `describeAction` runs. */
export function describeActionBriefly({ tokens, subjects }: Note, { start }: Action): Features {
  const verb = getToken(tokens, start);
  const previous = getToken(tokens, start - 1);
  return {
    indicators: [
      verb.term,
      `cluster=${verb.cluster}`,
      `subject=${subjects[start]} ${previous.tag}`,
      `left=${getToken(tokens, start - 2).term} ${previous.tag}`,
      `right=${verb.tag} ${getToken(tokens, start + 1).tag}`,
    ],
  };
}

export function describeAction(note: Note, { clause, start }: Action): Features {
  const offset = start - clause.start;
  const verb = getToken(clause.tokens, offset);
  const lead = clause.tokens.slice(0, offset).filter(({ word, date }) => !ADVERBS.has(word) && !date);
  const rest = clause.tokens.slice(offset + 1);
  const subject = note.subjects[start];
  const form = verb.word === verb.lemma ? "base" : verb.word.slice(-1);
  const previous = note.clauses[clause.index - 1];
  const link = getToken(note.tokens, clause.start - 1).word;
  const mentionsPerson = rest.some(({ term }) => term === "her" || term === NAME_WORD || term === "she");
  const leadTerms = lead.slice(-3).map(({ term }) => term);
  const isCommitment =
    form === "base" &&
    matchPhraseBefore(lead, lead.length, COMMITMENT_PHRASES) > 0 &&
    !lead.some(({ word }) => NEGATIONS.has(word));
  const isImperative = form === "base" && lead.length === 0 && (isVerb(verb) || verb.wordClass === "CONTACT");
  const dateForm = clause.tokens.find(({ date }) => date)?.date?.form;
  const conjunct = form === "base" && link !== "." ? (previous?.tokens.slice(0, 5) ?? []) : [];
  const bareIndicators =
    lead.length > 0
      ? []
      : [
          `bare=${verb.term}`,
          `bareIsLast=${clause.index === note.clauses.length - 1}`,
          `bare=${form} ${verb.tag}`,
          `bare=${form} ${link} ${subject}`,
          `bareRight=${form} ${getToken(rest, 0).tag}`,
          ...describeTagPairs(`${link}Previous`, conjunct),
        ];
  return {
    indicators: [
      "bias",
      `verb=${verb.term}`,
      `verbTag=${form} ${verb.tag}`,
      `subject=${subject}`,
      `subject=${subject} ${form}`,
      `subject=${subject} ${form} ${verb.tag}`,
      `lead=${leadTerms.join(" ")} ${form}`,
      `lastLead=${subject} ${leadTerms.at(-1)} ${form}`,
      `isCommitment=${subject} ${isCommitment}`,
      `isImperative=${isImperative} ${link}`,
      `leadTags=${subject} ${joinTags(lead.slice(-2))}`,
      `mentionsPerson=${mentionsPerson} ${subject} ${form}`,
      `mentionsSpeaker=${rest.some(({ word }) => word === "me" || word === "us")}`,
      `date=${dateForm} ${form}`,
      `verbPhrase=${verb.term} ${getToken(rest, 0).tag}`,
      `restContent=${Math.min(rest.filter(({ isContent }) => isContent).length, 2)} ${mentionsPerson}`,
      `isDatedPlan=${(isCommitment || isImperative) && dateForm !== undefined} ${subject}`,
      ...bareIndicators,
      ...new Set(lead.map(({ tag }) => `inLead=${tag}`)),
      ...describeWords("rest", rest.slice(0, 3)),
      ...describeContext(note.tokens, { start, end: start + 1 }),
    ],
    vectors: { verb: getWordVector(verb.word) },
  };
}

export function listActions(note: Note, clause: Clause): Action[] {
  if (!canHoldAction(clause)) return [];
  return [...clause.tokens.keys()]
    .filter((offset) => canStartAction(clause, offset) && !isRuledOut(note, clause, offset))
    .map((offset) => ({
      clause,
      start: clause.start + offset,
      tokens: clause.tokens.slice(offset),
    }));
}
