import { uniqBy } from "es-toolkit";

import { type Detail, listDates, type LocatedDate } from "./detail";
import { type CalendarDate, countDaysBetween } from "../../dates/calendarDate";
import type { Extraction } from "../extraction";
import { describeClasses } from "../model/clauseFeatures";
import {
  describeContext,
  describeTagPairs,
  describeWordPairs,
  describeWords,
  getSizeBand,
  joinTags,
} from "../model/contextFeatures";
import { getPhraseVector } from "../model/lexicon";
import {
  type Candidate,
  computeScore,
  type Features,
  type Models,
  selectBestCandidate,
} from "../model/linearModel";
import type { Clause, Note } from "../text/splitClauses";
import { getToken, isVerb, NAME_WORD, skipTokens, type Token } from "../text/token";
import { EVENT_TITLES } from "../vocabulary/chipWords";
import { NEGATIONS } from "../vocabulary/grammarWords";
import { formatChip, removeDate, removeDiscourseWords, removePersonSubject } from "../wording/trimTokens";

type Event = Extraction["events"][number];

const MAX_WORD_COUNT = 14;
const MIN_SCORE = 0;
const TITLE_LOOKBACK_COUNT = 3;

function getContentTokens(tokens: readonly Token[]): Token[] {
  return tokens.filter(({ isContent }) => isContent);
}

function isEventWord({ wordClass }: Token): boolean {
  return wordClass === "TRAVEL" || wordClass === "MILESTONE";
}

function getTense(tokens: readonly Token[]): string {
  const verb = tokens.find((token) => (isVerb(token) || token.word === "'s") && token.wordClass !== "SAY");
  if (!verb) return "none";
  if (!verb.isContent) return ["was", "were", "had", "did"].includes(verb.word) ? "past" : "present";
  return verb.word === verb.lemma || /(?:s|ing)$/.test(verb.word) ? "present" : "past";
}

function describeEventDate(
  note: Note,
  { date, tokenIndex, clause }: LocatedDate,
  recordedOn: CalendarDate,
): Features {
  const previous = note.clauses[clause.index - 1];
  const following = note.clauses.slice(clause.index + 1, clause.index + 3).flatMap(({ tokens }) => tokens);
  const subject = note.subjects[tokenIndex];
  const content = getContentTokens(clause.tokens);
  const tense = getTense(clause.tokens);
  const lead = note.tokens.slice(clause.start, tokenIndex);
  const nearestTense = getTense([...lead].reverse());
  const bareIndicators =
    content.length > 0
      ? []
      : [
          ...describeClasses("antecedent", previous?.tokens),
          `antecedent=${previous?.subject} ${previous?.tokens.some((token) => token.date)}`,
        ];
  return {
    indicators: [
      "bias",
      `form=${date.form}`,
      `dateEnd=${getToken(note.tokens, tokenIndex).text.slice(-4).toLowerCase().replace(/\d/g, "0")}`,
      `subject=${subject}`,
      `tense=${tense}`,
      `tense=${tense} ${subject}`,
      `tense=${tense} ${date.form}`,
      `nearestTense=${nearestTense} ${tense}`,
      `distance=${tense} ${getSizeBand(countDaysBetween(recordedOn, date.futureDate))}`,
      `hasEventWord=${clause.tokens.some(isEventWord)} ${tense} ${subject}`,
      `isNegatedBefore=${lead.some(({ word }) => NEGATIONS.has(word))} ${lead.some(({ word }) => word === "wait" || word === "until" || word === "till")}`,
      `isNegated=${clause.tokens.some(({ word }) => NEGATIONS.has(word))}`,
      `opening=${joinTags(clause.tokens.slice(0, 3))}`,
      `previousSubject=${previous?.subject} ${getToken(clause.tokens, 0).tag}`,
      `link=${getToken(note.tokens, clause.start - 1).tag}`,
      `nextLink=${getToken(note.tokens, clause.end).tag} ${tense}`,
      ...bareIndicators,
      ...describeClasses(`${subject}Class`, clause.tokens),
      ...describeClasses("previous", previous?.tokens),
      ...describeClasses("following", following),
      ...describeWords("word", clause.tokens),
      ...describeTagPairs("word", clause.tokens),
      ...describeContext(note.tokens, { start: tokenIndex, end: tokenIndex + 1 }),
    ],
    vectors: { content: getPhraseVector(content) },
  };
}

export function listEventCandidates(
  note: Note,
  recordedOn: CalendarDate,
  usedTokens: ReadonlySet<Token> = new Set(),
): (Candidate & LocatedDate)[] {
  return listDates(note.clauses)
    .filter(
      ({ date, tokenIndex }) =>
        date.futureDate >= recordedOn && !usedTokens.has(getToken(note.tokens, tokenIndex)),
    )
    .map((locatedDate) => ({ ...locatedDate, features: describeEventDate(note, locatedDate, recordedOn) }));
}

/** Lists the clauses that may say what happens on the date: "She's having surgery, it's on the 9th". */
export function listTitleCandidates(note: Note, dateClause: Clause): (Candidate & { clause: Clause })[] {
  const dateClauseContentCount = Math.min(getContentTokens(dateClause.tokens).length, 3);
  return note.clauses
    .slice(Math.max(dateClause.index - TITLE_LOOKBACK_COUNT, 0), dateClause.index + 2)
    .filter(({ tokens }) => tokens.some(({ isContent }) => isContent))
    .map((clause) => {
      const offset = clause.index - dateClause.index;
      const indicators = [
        `offset=${offset}`,
        `hasNoun=${clause.tokens.some(({ partOfSpeech, isContent }) => isContent && (partOfSpeech === "NOUN" || partOfSpeech === "PROPN"))}`,
        `offset=${offset} ${dateClauseContentCount}`,
        `subject=${clause.subject}`,
        `sameSentence=${clause.sentenceIndex === dateClause.sentenceIndex}`,
        ...new Set(clause.tokens.map(({ tag }) => `tag=${offset === 0} ${tag}`)),
        ...describeWords(offset === 0 ? "own" : "other", getContentTokens(clause.tokens)),
      ];
      return { clause, features: { indicators } };
    });
}

/** Describes an event for the model that tells a trip from a milestone. */
export function describeEventKind(titleClause: Clause, dateClause: Clause): Features {
  const tokens =
    titleClause === dateClause ? dateClause.tokens : [...titleClause.tokens, ...dateClause.tokens];
  const firstEventWord = tokens.find((token) => isEventWord(token) || token.word === "to");
  return {
    indicators: [
      "bias",
      `firstEventWord=${firstEventWord?.tag}`,
      `firstContent=${getContentTokens(tokens)[0]?.lemma}`,
      ...describeWords("word", tokens),
      ...describeTagPairs("word", tokens),
      ...describeWordPairs("word", tokens),
    ],
    vectors: { content: getPhraseVector(getContentTokens(tokens)) },
  };
}

/** Turns "she has her driving test" into "driving test". */
function removeEventLead(clauseTokens: readonly Token[]): readonly Token[] {
  const tokens = removePersonSubject(removeDiscourseWords(clauseTokens));
  const start = skipTokens(tokens, 0, ({ word }) => ["has", "have", "will", "be"].includes(word));
  return tokens.slice(
    skipTokens(
      tokens,
      start,
      ({ term, text }) => ["her", "their", "the", "a"].includes(term) && text !== "A",
    ),
  );
}

function createEvent(note: Note, { date, clause }: LocatedDate, models: Models): Detail<Event> {
  const titleClause =
    selectBestCandidate(models.eventClause, listTitleCandidates(note, clause), -Infinity)?.clause ?? clause;
  const kind = computeScore(models.trip, describeEventKind(titleClause, clause)) > 0 ? "trip" : "milestone";
  const source = removeEventLead(titleClause.tokens);
  const dateTokens = titleClause.tokens.filter((token) => token.date).reverse();
  const title = formatChip(
    removeEventLead(dateTokens.reduce(removeDate, titleClause.tokens)),
    MAX_WORD_COUNT,
  );
  const text = EVENT_TITLES.get(title) ?? title;
  return { value: { kind, text, date: date.futureDate }, source, clauses: [titleClause, clause] };
}

/** True for "her sister flies", "Ana's sister flies" and "Tom flies". A pronoun is too uncertain to rule an event out. */
function belongsToThirdParty({ tokens, subjects }: Note, { tokenIndex, clause }: LocatedDate): boolean {
  if (subjects[tokenIndex] !== "thirdParty" || subjects[clause.start - 1] === "thirdParty") return false;
  const involvesPerson = clause.tokens.some(
    ({ term }, index) =>
      term === "she" || (term === NAME_WORD && getToken(clause.tokens, index + 1).word !== "'s"),
  );
  return !involvesPerson && tokens.some(({ word }) => word === NAME_WORD);
}

/** A date among `usedTokens` already belongs to the birthday or to a follow-up. */
export function extractEvents(
  note: Note,
  models: Models,
  recordedOn: CalendarDate,
  usedTokens: ReadonlySet<Token>,
): Detail<Event>[] {
  const events = listEventCandidates(note, recordedOn, usedTokens)
    .filter((candidate) => !belongsToThirdParty(note, candidate))
    .filter(({ features }) => computeScore(models.event, features) > MIN_SCORE)
    .map((candidate) => createEvent(note, candidate, models));
  return uniqBy(events, ({ value }) => `${value.kind} ${value.date}`);
}
