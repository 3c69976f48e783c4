import { assembleExtraction, type Details } from "./assembleExtraction";
import { markDateReferences } from "./dates/markDateReferences";
import { markDates } from "./dates/markDates";
import { mergeRestatedDates } from "./dates/mergeRestatedDates";
import { createEmptyExtraction, type Extraction, type ExtractionInput } from "./extraction";
import { extractBirthday } from "./fields/birthday";
import { extractEvents } from "./fields/events";
import { extractFacts } from "./fields/facts";
import { extractFollowUps } from "./fields/followUps";
import { suggestGroup } from "./fields/groupHint";
import { extractHowWeMet } from "./fields/howWeMet";
import { extractInterests } from "./fields/interests";
import { findIntroduction } from "./fields/introduction";
import { findKnownName } from "./fields/knownName";
import { findName } from "./fields/name";
import { extractNickname } from "./fields/nickname";
import type { Models } from "./model/linearModel";
import { applyNameCorrections } from "./text/applyNameCorrections";
import { isEnglish } from "./text/isEnglish";
import { markName } from "./text/markName";
import { removeFillers } from "./text/removeFillers";
import { restorePunctuation } from "./text/restorePunctuation";
import { type Note, splitClauses } from "./text/splitClauses";
import type { Token } from "./text/token";
import { tokenize } from "./text/tokenize";
import { formatName } from "./wording/formatName";

/** The steps that need no trained weights. */
export function prepareTokens(input: ExtractionInput, tokens = tokenize(input.transcript)): Token[] {
  const datedTokens = mergeRestatedDates(markDates(removeFillers(tokens), input));
  return applyNameCorrections(markDateReferences(datedTokens));
}

function extractKnownName(
  { transcript, knownNames = [] }: ExtractionInput,
  tokens: readonly Token[],
): Extraction {
  const match = findKnownName(transcript, tokens, knownNames);
  if (!match) return createEmptyExtraction();
  return {
    ...createEmptyExtraction(),
    candidateName: match.name,
    sourceRanges: [{ kind: "name", start: match.start, end: match.end }],
  };
}

function extractFields(
  note: Note,
  { recordedOn, groupNames = [] }: ExtractionInput,
  models: Models,
): Omit<Details, "name"> {
  const introduction = findIntroduction(note);
  const birthday = extractBirthday(note, models.birthday, recordedOn);
  const followUps = extractFollowUps(note, models, recordedOn);
  const usedDates = new Set([birthday, ...followUps].flatMap((detail) => detail?.dateToken ?? []));
  const fields = {
    nickname: extractNickname(note),
    birthday,
    howWeMet: extractHowWeMet(note, models.howWeMet),
    interests: extractInterests(note, models),
    followUps,
    events: extractEvents(note, models, recordedOn, usedDates),
  };
  const details = Object.values(fields)
    .flat()
    .filter((detail) => detail !== null);
  return {
    ...fields,
    facts: extractFacts({ note, introduction, details }, models.fact),
    groupHint: suggestGroup({ note, introduction, setting: fields.howWeMet?.source ?? [] }, groupNames),
  };
}

export function runPipeline(input: ExtractionInput, models: Models): Extraction {
  const words = tokenize(input.transcript);
  if (!isEnglish(words, input.locale)) return extractKnownName(input, words);

  const tokens = prepareTokens(input, words);
  const nameSpan = findName(tokens, models.name, input.knownNames ?? []);
  const nameTokens = nameSpan && tokens.slice(nameSpan.start, nameSpan.end);
  const name = nameTokens && { value: formatName(nameTokens), source: nameTokens, clauses: [] };
  const note = splitClauses(restorePunctuation(markName(tokens, nameSpan), models));
  return assembleExtraction({ name, ...extractFields(note, input, models) }, input.transcript);
}
