import { range } from "es-toolkit";

import { isIncludedInSelectAll } from "@/domain/contacts/contactSelection";
import { getPhotoFileName } from "@/domain/records/mediaFiles";
import { recordSchemas } from "@/domain/records/records";

import { readContactLinks } from "./contactLinks";
import { copyContactPhotos } from "./contactPhotos";
import { listContactMatches, listContacts } from "./contactReads";
import { type ContactImportRequest, importContacts } from "./importContacts";
import { generateContacts } from "../../../dev/sampleData/sampleContacts";
import {
  createTestServices,
  restartTestServices,
  stopTestServices,
  type TestServices,
} from "../../../test/support/createTestServices";
import { createTestNote, createTestPerson } from "../../../test/support/testRecords";
import { recordTables } from "../database/schema/recordTables";
import { listGroups } from "../groups/groupReads";
import type { Contact } from "../interfaces/contactSource";
import { mergePeople } from "../people/mergePeople";
import { findPersonSummaries } from "../people/personSummaries";
import { type PersonFields, updatePersonFields } from "../people/personWrites";
import { writeRecords } from "../records/writeRecords";
import { deleteAllData } from "../sync/deleteAllData";

const MARCH_4 = { day: 4, month: 3 };
const JULY_19 = { day: 19, month: 7 };
const PHOTO_URI = "content://contacts/photo";
const PHOTO_BYTES = new Uint8Array([1, 2, 3]);

/** Each contact's id is its index. */
async function createServicesWithContacts(contacts: Partial<Contact>[]) {
  const services = await createTestServices();
  services.contactSource.photos.set(PHOTO_URI, PHOTO_BYTES);
  services.contactSource.contacts = contacts.map((fields, index) => ({
    id: String(index),
    name: "Lena",
    nickname: null,
    birthday: null,
    photoUri: null,
    ...fields,
  }));
  return services;
}

async function runImport(services: TestServices, request: Partial<ContactImportRequest> = {}) {
  const { contacts } = await listContacts(services);
  const selectedIds = new Set(contacts.map(({ id }) => id));
  return importContacts(services, { contacts, selectedIds, groupNames: [], ...request });
}

async function mergeBothPeople(services: TestServices) {
  const [person, otherPerson] = await listPeople(services);
  await mergePeople(services, { personId: person!.id, otherPersonId: otherPerson!.id, choices: {} });
}

async function listMatches(services: TestServices) {
  return listContactMatches(services, (await listContacts(services)).contacts);
}

function listPeople({ database }: TestServices) {
  return database.read((db) => findPersonSummaries(db, {}));
}

async function editOnlyPerson(services: TestServices, changes: Partial<PersonFields>) {
  const [person] = await listPeople(services);
  await writeRecords(services, (transaction) => updatePersonFields(transaction, person.id, changes));
}

describe("a first import", () => {
  test("only the selected contacts become people", async () => {
    const services = await createServicesWithContacts([{ nickname: "Leni" }, { name: "Tomás" }]);

    await runImport(services, { selectedIds: new Set(["0"]) });

    expect(await listPeople(services)).toMatchObject([{ name: "Lena", nickname: "Leni" }]);
  });

  test("a contact born on 19 July 1604 has no birth year", async () => {
    const services = await createServicesWithContacts([{ birthday: { ...JULY_19, year: 1604 } }]);

    await runImport(services);

    expect((await listPeople(services))[0].birthday).toEqual(JULY_19);
  });

  test("a birthday schedules its notification", async () => {
    const services = await createServicesWithContacts([{ birthday: MARCH_4 }]);

    await runImport(services);
    await services.notifications.waitUntilIdle();

    expect(services.scheduler.getScheduledNotifications()[0].fireAt).toBe(
      new Date("2027-03-03T09:00").getTime(),
    );
  });

  test.each(["person", "reminder", "photo"] as const)("the %s record is valid for sync", async (type) => {
    const services = await createServicesWithContacts([{ birthday: MARCH_4, photoUri: PHOTO_URI }]);

    await runImport(services);

    const [record] = await services.database.read((db) => db.select().from(recordTables[type]));
    expect(recordSchemas[type].parse(record)).toEqual(record);
  });

  test("new and existing people join the chosen group", async () => {
    const services = await createServicesWithContacts([{ name: "Lena" }, { name: "Tomás" }]);
    await createTestPerson(services, { name: "Lena", groupNames: ["Climbing"] });

    await runImport(services, { groupNames: ["Family"] });

    const [climbing, family] = await listGroups(services);
    expect(await listPeople(services)).toMatchObject([
      { groupIds: [climbing.id, family.id] },
      { groupIds: [family.id] },
    ]);
  });

  test("a contact without a name does not stop the rest", async () => {
    const services = await createServicesWithContacts([{ name: "" }, { name: "Tomás" }]);

    expect(await runImport(services)).toMatchObject({ addedCount: 1 });
  });

  test("people with notes stay at the top after 600 contacts", async () => {
    const services = await createServicesWithContacts(generateContacts(600));
    const person = await createTestPerson(services, { name: "Zoe" });
    await createTestNote(services, { personId: person.id });
    services.clock.setTime(new Date("2027-01-10T12:00"));

    await runImport(services);

    expect((await listPeople(services))[0].name).toBe("Zoe");
  });

  test("2,000 contacts cause one reconciliation", async () => {
    const services = await createServicesWithContacts(generateContacts(2000));
    services.network.setOnline(false);
    const changeKinds: string[] = [];
    services.changes.subscribe((kind) => changeKinds.push(kind));

    expect(await runImport(services)).toMatchObject({ addedCount: 2000 });

    expect(changeKinds.filter((kind) => kind !== "deviceState")).toEqual(["localRecords"]);
  });
});

describe("a repeated import", () => {
  test("it changes nothing", async () => {
    const services = await createServicesWithContacts([{ birthday: MARCH_4, photoUri: PHOTO_URI }, {}, {}]);
    await runImport(services);

    expect(await runImport(services)).toEqual({ addedCount: 0, updatedCount: 0, failedPhotoCount: 0 });
  });

  test("two concurrent imports create one person with one photo", async () => {
    const services = await createServicesWithContacts([{ photoUri: PHOTO_URI }]);

    await Promise.all([runImport(services), runImport(services)]);

    const people = await listPeople(services);
    expect(people).toHaveLength(1);
    expect(await services.fileStore.listNames()).toEqual([getPhotoFileName(people[0].photoId)]);
  });

  test("a nickname added in between is kept", async () => {
    const services = await createServicesWithContacts([{ name: "Lena" }]);
    await runImport(services);
    await editOnlyPerson(services, { nickname: "Leni" });

    await runImport(services);

    expect(await listPeople(services)).toMatchObject([{ name: "Lena", nickname: "Leni" }]);
  });

  test("a renamed person is not duplicated", async () => {
    const services = await createServicesWithContacts([{ name: "Lena" }]);
    await runImport(services);
    await editOnlyPerson(services, { name: "Magdalena" });

    await runImport(services);

    expect(await listPeople(services)).toMatchObject([{ name: "Magdalena" }]);
  });

  test("two contacts whose people were merged stay one person", async () => {
    const services = await createServicesWithContacts([{ name: "Sara" }, { name: "Sarah" }]);
    await runImport(services);
    await mergeBothPeople(services);

    await runImport(services);

    expect(await listPeople(services)).toHaveLength(1);
  });

  test("a merged person gains one photo when both contacts have one", async () => {
    const services = await createServicesWithContacts([{ name: "Sara" }, { name: "Sarah" }]);
    await runImport(services);
    await mergeBothPeople(services);
    for (const contact of services.contactSource.contacts) contact.photoUri = PHOTO_URI;

    await runImport(services);

    expect(await services.fileStore.listNames()).toHaveLength(1);
  });

  test("edited fields are not overwritten", async () => {
    const services = await createServicesWithContacts([{ nickname: "L", birthday: MARCH_4 }]);
    await runImport(services);
    await editOnlyPerson(services, { nickname: "Leni", birthday: JULY_19 });

    await runImport(services);

    expect(await listPeople(services)).toMatchObject([{ nickname: "Leni", birthday: JULY_19 }]);
  });

  test("deleteAllData clears the contact links", async () => {
    const services = await createServicesWithContacts([{ name: "Lena" }]);
    await runImport(services);

    await deleteAllData(services, "DELETE");

    expect((await services.database.read(readContactLinks)).size).toBe(0);
  });
});

describe("matching by name, as on a second phone", () => {
  test("the only person of that name gains the missing fields", async () => {
    const services = await createServicesWithContacts([{ name: "TOMAS REYES", birthday: MARCH_4 }]);
    await createTestPerson(services, { name: "Tomás Reyes" });

    await runImport(services);

    expect(await listPeople(services)).toMatchObject([{ name: "Tomás Reyes", birthday: MARCH_4 }]);
  });

  test("birthdays tell same-named people apart", async () => {
    const services = await createServicesWithContacts([{ birthday: MARCH_4 }, { birthday: JULY_19 }]);
    await createTestPerson(services, { name: "Lena", birthday: JULY_19 });
    await createTestPerson(services, { name: "Lena", birthday: MARCH_4 });

    expect(await listMatches(services)).toMatchObject([
      { person: { birthday: MARCH_4 } },
      { person: { birthday: JULY_19 } },
    ]);
  });

  test.each([JULY_19, { ...MARCH_4, year: 1960 }])("a person born %j is someone else", async (birthday) => {
    const services = await createServicesWithContacts([{ birthday: { ...MARCH_4, year: 1990 } }]);
    await createTestPerson(services, { name: "Lena", birthday });

    expect(await runImport(services)).toMatchObject({ addedCount: 1, updatedCount: 0 });
  });

  test("neither of two same-named people is changed", async () => {
    const services = await createServicesWithContacts([{ birthday: MARCH_4 }]);
    await createTestPerson(services, { name: "Lena" });
    await createTestPerson(services, { name: "Lena" });

    expect(await runImport(services)).toMatchObject({ addedCount: 1, updatedCount: 0 });
  });

  test("an unselected contact of the same name prevents a match", async () => {
    const services = await createServicesWithContacts([{ birthday: MARCH_4 }, { birthday: JULY_19 }]);
    await createTestPerson(services, { name: "Lena" });

    expect(await runImport(services, { selectedIds: new Set(["0"]) })).toMatchObject({
      addedCount: 1,
      updatedCount: 0,
    });
  });

  test("a second contact is not merged into the person imported from the first", async () => {
    const services = await createServicesWithContacts([{}, { birthday: MARCH_4 }]);
    await runImport(services, { selectedIds: new Set(["0"]) });

    expect(await runImport(services, { selectedIds: new Set(["1"]) })).toMatchObject({
      addedCount: 1,
      updatedCount: 0,
    });
  });

  test("Select all omits ambiguous contacts", async () => {
    const services = await createServicesWithContacts([{}, {}, { name: "Tomás" }]);
    await createTestPerson(services, { name: "Lena" });
    await createTestPerson(services, { name: "Lena" });

    expect((await listMatches(services)).filter(isIncludedInSelectAll)).toMatchObject([
      { contact: { name: "Tomás" } },
    ]);
  });
});

describe("photos", () => {
  test("a contact's photo becomes the person's", async () => {
    const services = await createServicesWithContacts([{ photoUri: PHOTO_URI }]);

    await runImport(services);

    const [person] = await listPeople(services);
    expect(await services.fileStore.readBytes(getPhotoFileName(person.photoId))).toEqual(PHOTO_BYTES);
  });

  test("an unreadable photo does not stop the rest", async () => {
    const services = await createServicesWithContacts([
      { photoUri: "content://missing" },
      { name: "Tomás", photoUri: PHOTO_URI },
    ]);

    expect(await runImport(services)).toMatchObject({ failedPhotoCount: 1 });

    expect(await listPeople(services)).toMatchObject([{ photoId: null }, { photoId: expect.any(String) }]);
  });

  test("progress is reported after each photo", async () => {
    const services = await createServicesWithContacts(range(4).map(() => ({ photoUri: PHOTO_URI })));
    const fractions: number[] = [];

    await runImport(services, { onProgress: (fraction) => fractions.push(fraction) });

    expect(fractions).toEqual([0.25, 0.5, 0.75, 1]);
  });

  test("a failed import leaves no photo file", async () => {
    const services = await createServicesWithContacts([{ photoUri: PHOTO_URI }]);

    await expect(runImport(services, { groupNames: [""] })).rejects.toThrow("Enter a group name.");

    expect(await services.fileStore.listNames()).toEqual([]);
  });

  test("the next launch removes the photos of an import that was killed", async () => {
    const services = await createServicesWithContacts([{ photoUri: PHOTO_URI }]);
    await copyContactPhotos(services, await listMatches(services));
    expect(await services.fileStore.listNames()).toHaveLength(1);

    await stopTestServices(await restartTestServices(services));

    expect(await services.fileStore.listNames()).toEqual([]);
  });
});
