// Expands corpus/templates into labelled notes for training. corpus/README.md describes the syntax.
import { readdirSync, readFileSync } from "node:fs";
import { join } from "node:path";

import { getDateParts } from "@/domain/dates/calendarDate";
import { prepareTokens } from "@/domain/extraction/runPipeline";

import type { LabelledNote, Labels } from "./corpus";
import { createRandom } from "./createRandom";

type Grammar = Map<string, string[]>;

const TEMPLATE_DIRECTORY = "corpus/templates";
const RECORDED_ON = "2027-01-09";
const LABEL_PATTERN = /\[(\w+) ([^\]]*)\]/g;
const INNERMOST_CHOICE_PATTERN = /\(([^()]*)\)/g;

/** Templates are written about a man, because "him" and "his" both map to "her" but not the reverse. */
const FEMININE_FORMS = new Map(
  Object.entries({
    he: "she",
    He: "She",
    him: "her",
    his: "her",
    His: "Her",
    himself: "herself",
    guy: "woman",
    Guy: "Woman",
    man: "lady",
    Man: "Lady",
    chap: "girl",
    gentleman: "lady",
    wife: "husband",
    girlfriend: "boyfriend",
    Mr: "Mrs",
    Mister: "Miss",
    Uncle: "Auntie",
    Brother: "Sister",
    Señor: "Doña",
    Dad: "Mum",
    Daddy: "Mom",
    Papa: "Mama",
    Grandpa: "Grandma",
    Grandad: "Nan",
    Abuelo: "Abuela",
  }),
);

function readGrammar(): Grammar {
  const text = readdirSync(TEMPLATE_DIRECTORY)
    .map((fileName) => readFileSync(join(TEMPLATE_DIRECTORY, fileName), "utf8"))
    .join("\n");
  return new Map(
    text.split(/^# /m).map((section) => {
      const [name = "", ...alternatives] = section.trim().split(/\n| \| /);
      return [name, alternatives];
    }),
  );
}

function expandSection(name: string, grammar: Grammar, getRandom: () => number): string {
  const pickOne = (items: string[]): string => items[Math.floor(getRandom() * items.length)] ?? "";
  const alternatives = grammar.get(name);
  if (!alternatives) throw new Error(`Unknown template section: name=${name}`);
  let text = pickOne(alternatives);
  while (text.search(INNERMOST_CHOICE_PATTERN) !== -1)
    text = text.replace(INNERMOST_CHOICE_PATTERN, (_, choices: string) => pickOne(choices.split("|")));
  return text.replace(/\{(\w+)\}/g, (_, section: string) => expandSection(section, grammar, getRandom));
}

function findLabelledTexts(text: string, label: string): string[] {
  return [...text.matchAll(LABEL_PATTERN)]
    .filter((match) => match[1] === label)
    .map((match) => match[2] ?? "");
}

function resolveDates(phrases: string[]): string[] {
  return phrases.flatMap((transcript) =>
    prepareTokens({ transcript, recordedOn: RECORDED_ON }).flatMap(({ date }) => date?.futureDate ?? []),
  );
}

/** A date belongs to the labelled text before it, or to the statement's first one when it comes first. */
function findDatedLabels(statement: string, label: string): Labels["followUps"] {
  const [lead = "", ...parts] = statement.split(new RegExp(`(?=\\[${label} )`));
  return parts.map((part, index) => ({
    keywords: findLabelledTexts(part, label),
    dates: resolveDates(findLabelledTexts(index === 0 ? lead + part : part, "date")),
  }));
}

function readLabels(text: string): Labels {
  const statements = ` ${text}`.split("//");
  const [birthday] = resolveDates(findLabelledTexts(text, "birthday")).map(getDateParts);
  const settings = findLabelledTexts(text, "met");
  return {
    name: findLabelledTexts(text, "name")[0] ?? null,
    birthday: birthday ? { day: birthday.day, month: birthday.month } : null,
    interests: findLabelledTexts(text, "interest").map((keyword) => [keyword]),
    optionalInterests: [],
    facts: [],
    howWeMet: settings.length > 0 ? settings : null,
    followUps: statements.flatMap((statement) => findDatedLabels(statement, "followUp")),
    events: (["trip", "milestone"] as const).flatMap((kind) =>
      statements
        .flatMap((statement) => findDatedLabels(statement, kind))
        .map((label) => ({ ...label, kind })),
    ),
  };
}

function formatTranscript(text: string): string {
  return text
    .replace(LABEL_PATTERN, "$2")
    .replace(/(?:\s|\/\/)+/g, " ")
    .replace(/ (?=[.,'])/g, "")
    .trim()
    .replace(/(?:^|\. )\p{Ll}/gu, (sentenceStart) => sentenceStart.toUpperCase());
}

/** Facts are not labelled in generated notes. */
export function generateNotes(count: number): LabelledNote[] {
  const getRandom = createRandom(1);
  const grammar = readGrammar();
  return Array.from({ length: count }, (_, index) => {
    let text = expandSection("note", grammar, getRandom);
    if (getRandom() < 0.6) text = text.replace(/\b([Hh]e) is\b/g, "$1's");
    if (getRandom() < 0.5)
      text = text
        .replace(/\bhis is\b/g, "hers is")
        .replace(/\p{L}+/gu, (word) => FEMININE_FORMS.get(word) ?? word);
    return {
      id: `generated-${index}`,
      recordedOn: RECORDED_ON,
      transcript: formatTranscript(text),
      expected: readLabels(text),
    };
  });
}
