import { upperFirst } from "es-toolkit";

import { describeAction, describeActionBriefly } from "@/domain/extraction/fields/followUpActions";
import { describePhrase, describePhraseBriefly } from "@/domain/extraction/fields/interests";
import type { LinearModel, Models } from "@/domain/extraction/model/linearModel";
import { prepareTokens } from "@/domain/extraction/runPipeline";
import { markName } from "@/domain/extraction/text/markName";
import { type PunctuationModels, restorePunctuation } from "@/domain/extraction/text/restorePunctuation";
import { splitClauses } from "@/domain/extraction/text/splitClauses";

import { type LabelledNote, removePunctuation, toUnpunctuatedNote } from "./corpus";
import { fitModel } from "./fitModel";
import { generateNotes } from "./generateNotes";
import {
  createBirthdayExamples,
  createDueDateExamples,
  createEventClauseExamples,
  createEventExamples,
  createFactExamples,
  createFollowUpExamples,
  createHowWeMetExamples,
  createInterestExamples,
  createNameExamples,
  createTripExamples,
  findLabelledName,
  createClauseBreakExamples,
  createSentenceBreakExamples,
  type ParsedNote,
  type TokenizedNote,
} from "./trainingExamples";

const GENERATED_NOTE_COUNT = 2400;
const GENERATED_PUNCTUATION_NOTE_COUNT = 800;

/** Other ways in which recognizers and typists write a note. */
const TEXT_VARIANTS: ((text: string) => string)[] = [
  removePunctuation,
  (text) => text.toLowerCase(),
  (text) => upperFirst(removePunctuation(text).toLowerCase()),
  (text) => upperFirst(text.toLowerCase()),
];

function tokenizeNote(labelledNote: LabelledNote): TokenizedNote {
  const [punctuated = [], unpunctuated = []] = [labelledNote, toUnpunctuatedNote(labelledNote)]
    .map((note) => prepareTokens(note))
    .map((tokens) => markName(tokens, findLabelledName(tokens, labelledNote.expected.name)));
  return { labelledNote, punctuated, unpunctuated };
}

function trainPunctuationModels(notes: readonly TokenizedNote[]): PunctuationModels {
  return {
    clauseBreak: fitModel(notes, createClauseBreakExamples, 5),
    sentenceBreak: fitModel(notes, createSentenceBreakExamples, 3),
  };
}

function parseNotes(notes: readonly TokenizedNote[], models: PunctuationModels): ParsedNote[] {
  return notes.flatMap(({ labelledNote, punctuated, unpunctuated }) =>
    [punctuated, unpunctuated].map((tokens) => ({
      ...labelledNote,
      note: splitClauses(restorePunctuation(tokens, models)),
    })),
  );
}

/** Each half is punctuated by models trained on the other half, so later models learn from realistic mistakes. */
function parseWithHeldOutModels(notes: readonly TokenizedNote[]): ParsedNote[] {
  const evenNotes = notes.filter((_, index) => index % 2 === 0);
  const oddNotes = notes.filter((_, index) => index % 2 === 1);
  return [
    ...parseNotes(evenNotes, trainPunctuationModels(oddNotes)),
    ...parseNotes(oddNotes, trainPunctuationModels(evenNotes)),
  ];
}

export function trainNameModel(corpusNotes: readonly LabelledNote[]): LinearModel {
  const notes = [...corpusNotes, ...generateNotes(GENERATED_NOTE_COUNT)].flatMap((note, index) => {
    const createVariant = TEXT_VARIANTS[index % (2 * TEXT_VARIANTS.length)];
    return [
      note,
      toUnpunctuatedNote(note),
      ...(createVariant ? [{ ...note, transcript: createVariant(note.transcript) }] : []),
    ];
  });
  return fitModel(notes, (note) => createNameExamples(prepareTokens(note), note.expected.name), 6);
}

export function trainClauseModels(corpusNotes: readonly LabelledNote[]): Omit<Models, "name"> {
  const tokenizedCorpus = corpusNotes.map(tokenizeNote);
  const tokenizedGenerated = generateNotes(GENERATED_NOTE_COUNT).map(tokenizeNote);
  const punctuationModels = trainPunctuationModels([
    ...tokenizedCorpus,
    ...tokenizedGenerated.slice(0, GENERATED_PUNCTUATION_NOTE_COUNT),
  ]);
  const parsedCorpus = parseWithHeldOutModels(tokenizedCorpus);
  const notes = [...parsedCorpus, ...parseNotes(tokenizedGenerated, punctuationModels)];
  const taskModels = {
    followUpPrefilter: fitModel(notes, (note) => createFollowUpExamples(note, describeActionBriefly)),
    followUp: fitModel(notes, (note) => createFollowUpExamples(note, describeAction)),
  };
  return {
    ...punctuationModels,
    birthday: fitModel(notes, createBirthdayExamples),
    ...taskModels,
    dueDate: fitModel(notes, (note) => createDueDateExamples(note, taskModels)),
    event: fitModel(notes, createEventExamples),
    eventClause: fitModel(notes, createEventClauseExamples),
    trip: fitModel(notes, createTripExamples),
    interestPrefilter: fitModel(notes, (note) => createInterestExamples(note, describePhraseBriefly)),
    interest: fitModel(notes, (note) => createInterestExamples(note, describePhrase)),
    howWeMet: fitModel(notes, createHowWeMetExamples),
    fact: fitModel(parsedCorpus, createFactExamples, 3),
  };
}
