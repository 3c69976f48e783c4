import type { SamplePerson } from "./samplePeople";

const NAME_FILLER = " Wolfeschlegelsteinhausen de la Santísima Trinidad Featherstonehaugh";
const TEXT_FILLER = " and then a great many further details that go on for quite a while";

function padText(text: string, length: number, filler = TEXT_FILLER): string {
  return text.padEnd(length, filler).trim();
}

/** Pads every second person's texts to their input limits. Each text keeps its beginning. */
export function withLongestTexts(person: SamplePerson, index: number): SamplePerson {
  const groupNames = person.groupNames.map((name) => (name === "Climbing" ? padText(name, 40) : name));
  if (index % 2 === 1) return { ...person, groupNames };
  return {
    ...person,
    groupNames,
    name: padText(person.name, 80, NAME_FILLER),
    howWeMet: person.howWeMet && padText(person.howWeMet, 200),
    interests: person.interests?.map((text, textIndex) => (textIndex === 0 ? padText(text, 80) : text)),
    facts: person.facts?.map((text, textIndex) => (textIndex === 0 ? padText(text, 500) : text)),
    notes: person.notes?.map((note) => ({ ...note, transcript: padText(note.transcript, 10_000) })),
    followUps: person.followUps?.map((followUp) => ({ ...followUp, text: padText(followUp.text, 200) })),
    events: person.events?.map((event) => ({ ...event, title: padText(event.title, 200) })),
  };
}
