import { showPromptAfterSave } from "./showPromptAfterSave";
import { createTestServices, type TestServices } from "../../../test/support/createTestServices";
import { createTestNote, createTestPerson } from "../../../test/support/testRecords";

async function saveNotes(services: TestServices, noteCount: number) {
  const { id: personId } = await createTestPerson(services, { name: "Lena" });
  for (let index = 0; index < noteCount; index++) {
    await createTestNote(services, { personId });
    await showPromptAfterSave(services, personId);
  }
}

test("the first note does not request a rating", async () => {
  const services = await createTestServices();

  await saveNotes(services, 1);

  expect(services.systemUi.calls).toEqual([]);
});

test("a rating is requested only once", async () => {
  const services = await createTestServices();

  await saveNotes(services, 6);

  expect(services.systemUi.calls).toEqual(["requestStoreReview"]);
});

test("a skipped notification permission is requested once there is a reminder", async () => {
  const services = await createTestServices({ permissionStatus: "requestable" });
  const { id } = await createTestPerson(services, { name: "Lena", birthday: { day: 4, month: 3 } });

  await showPromptAfterSave(services, id);

  expect(services.scheduler.permission.getCurrentStatus()).toBe("granted");
});

test("a note without a reminder does not request the notification permission", async () => {
  const services = await createTestServices({ permissionStatus: "requestable" });

  await saveNotes(services, 1);

  expect(services.scheduler.permission.getCurrentStatus()).toBe("requestable");
});
