import { searchPeople } from "./searchPeople";
import { createTestServices } from "../../../test/support/createTestServices";
import { createTestNote, createTestPerson } from "../../../test/support/testRecords";
import { listGroups } from "../groups/groupReads";
import { writeRecords } from "../records/writeRecords";

async function createServicesWithPeople(...people) {
  const services = await createTestServices();
  for (const { transcript, ...fields } of people) {
    const person = await createTestPerson(services, fields);
    if (transcript) await createTestNote(services, { personId: person.id, transcript });
  }
  return services;
}

async function findResults(services, query, group?) {
  return (await searchPeople(services, { query, group, limit: 30 })).results;
}

async function findNames(services, query, group?) {
  return (await findResults(services, query, group)).map(({ person }) => person.name);
}

function getHighlightedTexts(text, ranges) {
  return ranges.map(({ start, end }) => text.slice(start, end));
}

test.each([
  ["ines", "Inês"],
  ["lucja", "Łucja"],
  ["bjorn", "Bjørn"],
  ["duc", "Đức"],
  ["ольга", "Ольга"],
  ["小明", "王小明"],
  ["민준", "김민준"],
  ["O'Brien", "Niamh O’Brien"],
  ["obrien", "Niamh O'Brien"],
  ["luc", "Jean-Luc"],
  ["the", "Theo"],
])("%j finds the name %j", async (query, name) => {
  const services = await createServicesWithPeople({ name }, { name: "Sam" });

  expect(await findNames(services, query)).toEqual([name]);
});

test.each([
  ["nickname", { nickname: "Pixel" }],
  ["how we met", { howWeMet: "Met at the Pixel launch" }],
  ["interest", { interests: ["pixel art"] }],
  ["fact", { facts: ["Has a greyhound called Pixel"] }],
  ["group", { groupNames: ["Pixel club"] }],
  ["transcript", { transcript: "She brought Pixel along." }],
])("a person is found by %s", async (_field, fields) => {
  const services = await createServicesWithPeople({ name: "Lena", ...fields }, { name: "Sam" });

  expect(await findNames(services, "pixel")).toEqual(["Lena"]);
});

test.each([
  ["cera", "ceramics"],
  ["bakes", "baking"],
  ["running", "runs"],
  ["puppy", "puppies"],
  ["climbing?", "climbs"],
])("%j matches the word %j", async (query, word) => {
  const services = await createServicesWithPeople({
    name: "Lena",
    transcript: `Something about ${word} again`,
  });

  expect(await findNames(services, query)).toEqual(["Lena"]);
});

test("a word's stem does not match an unrelated word that starts like it", async () => {
  const services = await createServicesWithPeople({ name: "Katrin" });

  expect(await findNames(services, "kate")).toEqual([]);
});

test.each(["100%", "*", "[", "_"])("%j is treated as text", async (query) => {
  const services = await createServicesWithPeople(
    { name: "Lena", transcript: "100% sure about the 5* hotel [sic] lena_f" },
    { name: "Sam", transcript: "Ran 100 miles" },
  );

  expect(await findNames(services, query)).toEqual(["Lena"]);
});

test("the person who matches most words is first, although some words appear nowhere", async () => {
  const services = await createServicesWithPeople(
    { name: "Amara", groupNames: ["Climbing"] },
    { name: "Lena", interests: ["ceramics"], howWeMet: "Met at the climbing gym" },
    { name: "June", transcript: "She signed up for a ceramics class" },
    { name: "Theo", transcript: "He is from the north" },
  );

  expect(await findNames(services, "the ceramics woman from climbing")).toEqual(["Lena", "Amara", "June"]);
});

test("a name ranks above a note that mentions it", async () => {
  const services = await createServicesWithPeople(
    { name: "June", transcript: "Lena told her about ceramics" },
    { name: "Lena" },
  );

  expect(await findNames(services, "lena ceramics")).toEqual(["Lena", "June"]);
});

test("search combines with the group filter", async () => {
  const services = await createServicesWithPeople(
    { name: "Alex Kim", groupNames: ["Work"] },
    { name: "Alex Roy" },
  );
  const [group] = await listGroups(services);

  expect(await findNames(services, "alex", group)).toEqual(["Alex Kim"]);
});

test("the caption highlights each matching word", async () => {
  const services = await createServicesWithPeople({
    name: "Lena",
    interests: ["ceramics"],
    howWeMet: "Met at the climbing gym",
  });

  const [{ caption, captionRanges }] = await findResults(services, "climbs ceram");

  expect(caption).toBe("Loves ceramics · Met at the climbing gym");
  expect(getHighlightedTexts(caption, captionRanges)).toEqual(["ceramics", "climbing"]);
});

test("only the typed characters of a Chinese name are highlighted", async () => {
  const services = await createServicesWithPeople({ name: "王小明" });

  const [{ nameRanges }] = await findResults(services, "小明");

  expect(getHighlightedTexts("王小明", nameRanges)).toEqual(["小明"]);
});

test("a long transcript is quoted around the match", async () => {
  const filler = "and so on ".repeat(30);
  const services = await createServicesWithPeople({
    name: "June",
    transcript: `${filler}a ceramics class ${filler}`,
  });

  const [{ caption }] = await findResults(services, "ceramics");

  expect(caption).toBe("“…and so on and so on a ceramics class and so on and so on and…”");
});

test("a deleted note is no longer found", async () => {
  const services = await createTestServices();
  const person = await createTestPerson(services, { name: "Lena" });
  const note = await createTestNote(services, { personId: person.id, transcript: "ceramics" });

  await writeRecords(services, (transaction) => transaction.remove([note.id]));

  expect(await findNames(services, "ceramics")).toEqual([]);
});

test("a pasted word of 60,000 characters finds no one", async () => {
  const services = await createServicesWithPeople({ name: "Lena" });

  expect(await findNames(services, "7".repeat(60_000))).toEqual([]);
});

test("a query of more than 12 words is refused", async () => {
  const services = await createServicesWithPeople({ name: "Lena" });

  const response = await searchPeople(services, { query: "lena 1 2 3 4 5 6 7 8 9 10 11 12", limit: 30 });

  expect(response).toEqual({ results: [], isQueryTooLong: true });
});
