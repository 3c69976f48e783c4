import { createNewRecipient, suggestFieldsToMove } from "@/domain/notes/noteMove";

import { moveNote } from "./moveNote";
import { deleteNote, editTranscript } from "./savedNotes";
import { listUnassignedNotes } from "./unassignedNotes";
import { createTestServices } from "../../../test/support/createTestServices";
import {
  createTestFollowUp,
  createTestNote,
  createTestPerson,
  createTestReminder,
} from "../../../test/support/testRecords";
import { addFact } from "../facts/facts";
import { deletePerson } from "../people/deletePerson";
import { getPersonDetail } from "../people/personDetail";
import { updatePerson } from "../people/savePerson";

const BIRTHDAY = { day: 4, month: 3 };

/** Lena has the interest "fado", and a note that produced an interest, a follow-up and a trip. */
async function createNoteWithDetails() {
  const services = await createTestServices();
  const lena = await createTestPerson(services, {
    name: "Lena",
    howWeMet: "At the gym",
    interests: ["fado"],
  });
  services.clock.setTime(new Date("2027-01-10T12:00"));
  const note = await createTestNote(services, { personId: lena.id, audio: Uint8Array.of(1) });
  const origin = { personId: lena.id, noteId: note.id };
  await addFact(services, { ...origin, kind: "interest", text: "ceramics" });
  await createTestFollowUp(services, { ...origin, text: "Send the podcast", dueDate: "2027-01-15" });
  await createTestReminder(services, { ...origin, kind: "trip", title: "Lisbon", eventDate: "2027-01-20" });
  return { services, lena, note };
}

describe("moveNote", () => {
  test("moves the note and only the details that came from it", async () => {
    const { services, lena, note } = await createNoteWithDetails();
    const noor = await createTestPerson(services, { name: "Noor" });

    await moveNote(services, { noteId: note.id, recipient: noor, fields: [] });

    expect(await getPersonDetail(services, noor.id)).toMatchObject({
      notes: [{ id: note.id }],
      facts: [{ text: "ceramics" }],
      followUps: [{ text: "Send the podcast" }],
      scheduledReminders: [{ title: "Send the podcast" }, { title: "Lisbon" }],
    });
    expect(await getPersonDetail(services, lena.id)).toMatchObject({
      facts: [{ text: "fado" }],
      scheduledReminders: [],
    });
  });

  test("creates a new recipient", async () => {
    const { services, note } = await createNoteWithDetails();

    const personId = await moveNote(services, {
      noteId: note.id,
      recipient: createNewRecipient("Mia"),
      fields: [],
    });

    expect(await getPersonDetail(services, personId)).toMatchObject({
      person: { name: "Mia" },
      notes: [{ id: note.id }],
    });
  });

  test("does not duplicate an interest of the recipient", async () => {
    const { services, note } = await createNoteWithDetails();
    const noor = await createTestPerson(services, { name: "Noor", interests: ["Ceramics"] });

    await moveNote(services, { noteId: note.id, recipient: noor, fields: [] });

    expect(await getPersonDetail(services, noor.id)).toMatchObject({ facts: [{ text: "Ceramics" }] });
  });

  test("does not duplicate a follow-up or trip of the recipient", async () => {
    const { services, note } = await createNoteWithDetails();
    const noor = await createTestPerson(services, { name: "Noor" });
    await createTestFollowUp(services, {
      personId: noor.id,
      text: "Send the podcast",
      dueDate: "2027-01-15",
    });
    await createTestReminder(services, {
      personId: noor.id,
      kind: "trip",
      title: "Lisbon",
      eventDate: "2027-01-20",
    });

    await moveNote(services, { noteId: note.id, recipient: noor, fields: [] });

    expect(await getPersonDetail(services, noor.id)).toMatchObject({
      followUps: [{ text: "Send the podcast" }],
      scheduledReminders: [{ title: "Send the podcast" }, { title: "Lisbon" }],
    });
  });

  test("keeps the details when the note already belongs to the recipient", async () => {
    const { services, lena, note } = await createNoteWithDetails();
    const expectedDetail = await getPersonDetail(services, lena.id);

    await moveNote(services, { noteId: note.id, recipient: lena, fields: [] });

    expect(await getPersonDetail(services, lena.id)).toEqual(expectedDetail);
  });

  test("moves a selected birthday with its reminder", async () => {
    const services = await createTestServices();
    const lena = await createTestPerson(services, { name: "Lena", birthday: BIRTHDAY });
    const noor = await createTestPerson(services, { name: "Noor" });
    const note = await createTestNote(services, { personId: lena.id });

    await moveNote(services, { noteId: note.id, recipient: noor, fields: ["birthday"] });

    expect(await getPersonDetail(services, lena.id)).toMatchObject({
      person: { birthday: null },
      reminders: [],
    });
    expect(await getPersonDetail(services, noor.id)).toMatchObject({
      person: { birthday: BIRTHDAY },
      reminders: [{ kind: "birthday" }],
    });
  });

  test("changes nothing when the recipient was deleted", async () => {
    const { services, lena, note } = await createNoteWithDetails();
    const noor = await createTestPerson(services, { name: "Noor" });
    await deletePerson(services, noor.id);

    await expect(moveNote(services, { noteId: note.id, recipient: noor, fields: [] })).rejects.toThrow(
      "deleted",
    );

    expect(await getPersonDetail(services, lena.id)).toMatchObject({ notes: [note] });
  });
});

describe("suggestFieldsToMove", () => {
  async function createNoteWithBirthday() {
    const { services, lena, note } = await createNoteWithDetails();
    await updatePerson(services, { personId: lena.id, birthday: BIRTHDAY });
    return { note, owner: (await getPersonDetail(services, lena.id))!.person };
  }

  test("suggests only a field that was saved with the note", async () => {
    const { note, owner } = await createNoteWithBirthday();

    expect(suggestFieldsToMove(note, owner, createNewRecipient("Mia"))).toEqual(["birthday"]);
  });

  test("does not suggest replacing a value of the recipient", async () => {
    const { note, owner } = await createNoteWithBirthday();
    const recipient = { ...createNewRecipient("Mia"), birthday: { day: 1, month: 1 } };

    expect(suggestFieldsToMove(note, owner, recipient)).toEqual([]);
  });
});

describe("deleteNote", () => {
  test("removes the audio and the details that came from the note", async () => {
    const { services, lena, note } = await createNoteWithDetails();

    await deleteNote(services, { noteId: note.id, includesDetails: true });

    expect(await getPersonDetail(services, lena.id)).toMatchObject({
      notes: [],
      facts: [{ text: "fado" }],
      followUps: [],
      reminders: [],
    });
    expect(await services.fileStore.listNames()).toEqual([]);
  });

  test("can keep the details", async () => {
    const { services, lena, note } = await createNoteWithDetails();
    const previousDetail = await getPersonDetail(services, lena.id);

    await deleteNote(services, { noteId: note.id, includesDetails: false });

    expect(await getPersonDetail(services, lena.id)).toEqual({ ...previousDetail, notes: [] });
  });
});

test("editTranscript rejects empty text for a note without audio", async () => {
  const { services, lena } = await createNoteWithDetails();
  const typedNote = await createTestNote(services, { personId: lena.id });

  await expect(editTranscript(services, { noteId: typedNote.id, transcript: " " })).rejects.toThrow(
    "Write something",
  );
});

describe("listUnassignedNotes", () => {
  test("lists a note that arrived for a deleted person", async () => {
    const { services, lena } = await createNoteWithDetails();
    await deletePerson(services, lena.id);

    const lateNote = await createTestNote(services, { personId: lena.id });

    expect(await listUnassignedNotes(services)).toEqual([lateNote]);
  });

  test("omits a note whose person has not synced yet", async () => {
    const services = await createTestServices();

    await createTestNote(services, { personId: services.idGenerator.generateId() });

    expect(await listUnassignedNotes(services)).toEqual([]);
  });
});
