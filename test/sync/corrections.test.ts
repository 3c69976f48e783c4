import { moveNote } from "@/services/notes/moveNote";
import { saveNote } from "@/services/notes/saveNote";
import { deletePerson } from "@/services/people/deletePerson";
import { mergePeople } from "@/services/people/mergePeople";
import { getPersonDetail } from "@/services/people/personDetail";
import { choosePhoto, removePhoto } from "@/services/photos/photos";
import { searchPeople } from "@/services/search/searchPeople";

import { readCloudText, startDevicesWithPiet, syncInOrder } from "./syncTestSupport";
import { getScheduledNotifications } from "../reminders/reminderTestSupport";
import type { TestServices } from "../support/createTestServices";
import { createReviewDraft } from "../support/testDrafts";
import { createTestNote, createTestPerson } from "../support/testRecords";

describe("details that arrive for a deleted person", () => {
  async function receiveNoteForDeletedPerson() {
    const { deviceA, deviceB, piet } = await startDevicesWithPiet();
    await deletePerson(deviceA, piet.id);
    const extraction = { interests: ["chess"], followUps: [{ text: "Call", dueDate: "2027-02-01" }] };
    const note = await saveNote(deviceB, await createReviewDraft(deviceB, extraction, piet.id));
    await syncInOrder(deviceA, deviceB, deviceA);
    return { device: deviceA, note };
  }

  test("are not scheduled", async () => {
    const { device } = await receiveNoteForDeletedPerson();

    expect(await getScheduledNotifications(device)).toEqual([]);
  });

  test("are not found by search", async () => {
    const { device } = await receiveNoteForDeletedPerson();

    expect(await searchPeople(device, { query: "chess", limit: 10 })).toMatchObject({ results: [] });
  });

  test("follow their note to another person", async () => {
    const { device, note } = await receiveNoteForDeletedPerson();

    const personId = await moveNote(device, {
      noteId: note.id,
      recipient: { id: null, name: "Pieter" },
      fields: [],
    });

    expect(await getPersonDetail(device, personId)).toMatchObject({
      facts: [{ text: "chess" }],
      scheduledReminders: [{ title: "Call" }],
    });
  });
});

test("a pair that both devices merge keeps one person with every note", async () => {
  const { deviceA, deviceB, piet } = await startDevicesWithPiet();
  const pete = await createTestPerson(deviceA, { name: "Pete" });
  for (const { id } of [piet, pete]) await createTestNote(deviceA, { personId: id });
  await syncInOrder(deviceA, deviceB);

  const mergedId = await mergePeople(deviceA, { personId: piet.id, otherPersonId: pete.id, choices: {} });
  await mergePeople(deviceB, { personId: pete.id, otherPersonId: piet.id, choices: {} });
  await syncInOrder(deviceA, deviceB, deviceA);

  expect((await getPersonDetail(deviceB, mergedId))?.notes).toHaveLength(2);
});

describe("photos", () => {
  function setPhoto(device: TestServices, personId: string, content: string) {
    device.photoPicker.nextPhoto = new TextEncoder().encode(content);
    return choosePhoto(device, { personId, source: "library" });
  }

  test("a replaced photo leaves the cloud", async () => {
    const { deviceA, deviceB, piet } = await startDevicesWithPiet();
    await setPhoto(deviceA, piet.id, "first image");
    await syncInOrder(deviceA, deviceB);

    await setPhoto(deviceB, piet.id, "second image");
    await deviceB.sync.syncNow();

    expect(readCloudText(deviceB).match(/\w+ image/g)).toEqual(["second image"]);
  });

  test("removing a photo also removes the one that another device set concurrently", async () => {
    const { deviceA, deviceB, piet } = await startDevicesWithPiet();
    await setPhoto(deviceA, piet.id, "first image");
    await setPhoto(deviceB, piet.id, "second image");
    await syncInOrder(deviceA, deviceB);

    await removePhoto(deviceB, piet.id);
    await deviceB.sync.syncNow();

    expect(readCloudText(deviceB)).not.toContain("image");
  });
});
