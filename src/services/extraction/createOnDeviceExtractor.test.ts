import { createOnDeviceExtractor } from "./createOnDeviceExtractor";

const extractor = createOnDeviceExtractor();
const recordedOn = "2027-01-09";
const FIRST_NOTE = "Met Lena at the climbing gym, her birthday is March 4th, she loves ceramics";
const FULL_NOTE = `${FIRST_NOTE}. She's a night nurse and she's flying to Lisbon on the 20th. I said I'd send her that podcast by Friday.`;

test("extracts the name, birthday, interest and meeting of a first note", async () => {
  expect(await extractor.extract({ transcript: FIRST_NOTE, recordedOn })).toMatchObject({
    candidateName: "Lena",
    birthday: { day: 4, month: 3 },
    howWeMet: "Met at the climbing gym",
    interests: ["ceramics"],
    facts: [],
    followUps: [],
    events: [],
  });
});

test("extracts only the name and the trip of a later note", async () => {
  const transcript = "Talked to Lena again, she's flying to Lisbon on the 20th";

  expect(await extractor.extract({ transcript, recordedOn, knownNames: ["Lena"] })).toMatchObject({
    candidateName: "Lena",
    birthday: null,
    howWeMet: null,
    interests: [],
    facts: [],
    followUps: [],
    events: [{ kind: "trip", text: "Flying to Lisbon", date: "2027-01-20" }],
  });
});

test("extracts every kind of detail from one note", async () => {
  const groupNames = ["Family", "Climbing"];

  expect(await extractor.extract({ transcript: FULL_NOTE, recordedOn, groupNames })).toMatchObject({
    candidateName: "Lena",
    birthday: { day: 4, month: 3 },
    howWeMet: "Met at the climbing gym",
    interests: ["ceramics"],
    facts: ["Night nurse"],
    followUps: [{ text: "Send her the podcast", dueDate: "2027-01-15" }],
    events: [{ kind: "trip", text: "Flying to Lisbon", date: "2027-01-20" }],
    groupHint: "Climbing",
  });
});

test("returns the source range of each detail in transcript order", async () => {
  const { sourceRanges } = await extractor.extract({ transcript: FULL_NOTE, recordedOn });

  expect(sourceRanges.map(({ kind, start, end }) => [kind, FULL_NOTE.slice(start, end)])).toEqual([
    ["name", "Lena"],
    ["howWeMet", "at the climbing gym"],
    ["birthday", "March 4th"],
    ["interest", "ceramics"],
    ["fact", "night nurse"],
    ["trip", "flying to Lisbon on the 20th"],
    ["followUp", "send her that podcast by Friday"],
  ]);
});
