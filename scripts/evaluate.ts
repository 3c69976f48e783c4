// Scores the extractor on the corpus, and fails when a figure is below corpus/baseline.json.
// --errors lists each mistake on the training notes. --update rewrites the baseline.
import { mapValues } from "es-toolkit";
import { readFileSync, writeFileSync } from "node:fs";
import { parseArgs } from "node:util";

import { extractDetails } from "@/domain/extraction/extractDetails";

import { type LabelledNote, readCorpus, toUnpunctuatedNote } from "./extraction/corpus";
import { findRegressions, type Report } from "./extraction/findRegressions";
import { computeMeasures, scoreNote } from "./extraction/scoring";

const BASELINE_PATH = "corpus/baseline.json";

function measureNotes(notes: readonly LabelledNote[]): Report[string] {
  const [dictated = {}, unpunctuated = {}] = [notes, notes.map(toUnpunctuatedNote)].map((form) =>
    computeMeasures(form.map((note) => scoreNote(note.expected, extractDetails(note)))),
  );
  return mapValues(dictated, (value, measure) => ({
    "As dictated": value,
    "Lowercase, no punctuation": unpunctuated[measure] ?? 0,
  }));
}

function printErrors(note: LabelledNote): void {
  for (const [field, { missing, unexpected }] of Object.entries(
    scoreNote(note.expected, extractDetails(note)),
  )) {
    if (missing.length + unexpected.length > 0)
      console.log(note.id, field, JSON.stringify({ missing, unexpected }));
  }
}

const { values: options } = parseArgs({
  options: { errors: { type: "boolean" }, update: { type: "boolean" } },
});
const unseenNotes = readCorpus("unseen");
const trainingNotes = readCorpus("training");
const report = { unseen: measureNotes(unseenNotes), training: measureNotes(trainingNotes) };

if (options.errors) trainingNotes.forEach(printErrors);
console.log(`UNSEEN: ${unseenNotes.length} notes that the extractor was neither trained nor tuned on`);
console.table(report.unseen);
console.log(
  `TRAINING: ${trainingNotes.length} notes that it was trained on. These figures overstate its accuracy.`,
);
console.table(report.training);

if (options.update) writeFileSync(BASELINE_PATH, `${JSON.stringify(report, null, 2)}\n`);
const regressions = findRegressions(report, JSON.parse(readFileSync(BASELINE_PATH, "utf8")));
for (const regression of regressions) console.error(`Regression: ${regression}`);
process.exitCode = regressions.length > 0 ? 1 : 0;
