import { findNearestEvent } from "./findNearestEvent";
import { listPeople } from "./listPeople";
import { createTestServices } from "../../../test/support/createTestServices";
import { createTestFollowUp, createTestNote, createTestPerson } from "../../../test/support/testRecords";

async function listNames(services) {
  return (await listPeople(services, { limit: 30 })).map(({ person }) => person.name);
}

test("people are sorted by their last note, newest first", async () => {
  const services = await createTestServices();
  await createTestPerson(services, { name: "Abe" });
  const lena = await createTestPerson(services, { name: "Lena" });
  const noor = await createTestPerson(services, { name: "Noor" });
  await createTestNote(services, { personId: noor.id, recordedAt: 2000 });
  await createTestNote(services, { personId: lena.id, recordedAt: 1000 });

  expect(await listNames(services)).toEqual(["Noor", "Lena", "Abe"]);
});

test("names sort without regard to case, accents, emoji and stray spaces", async () => {
  const services = await createTestServices();
  for (const name of ["Zoe", "王小明", "  Łucja ", "🧗 Ben", "Ольга", "émile", "Adam"])
    await createTestPerson(services, { name });

  expect(await listNames(services)).toEqual(["Adam", "🧗 Ben", "émile", "Łucja", "Zoe", "Ольга", "王小明"]);
});

test("a row has the person's earliest reminder", async () => {
  const services = await createTestServices();
  const person = await createTestPerson(services, { name: "Lena", birthday: { day: 4, month: 3 } });
  await createTestFollowUp(services, {
    personId: person.id,
    text: "Send the podcast",
    dueDate: "2027-01-15",
  });

  const [item] = await listPeople(services, { limit: 30 });

  expect(item.nextReminder).toMatchObject({ kind: "followup", reminderDate: "2027-01-15" });
});

test("the nearest event is the first of the coming week", async () => {
  const services = await createTestServices();
  await createTestPerson(services, { name: "Noor", birthday: { day: 14, month: 1 } });
  await createTestPerson(services, { name: "Tomás", birthday: { day: 10, month: 1 } });

  expect((await findNearestEvent(services, "2027-01-09"))?.reminder.person.name).toBe("Tomás");
});

test("an event more than a week away is not near", async () => {
  const services = await createTestServices();
  await createTestPerson(services, { name: "Noor", birthday: { day: 17, month: 1 } });

  expect(await findNearestEvent(services, "2027-01-09")).toBeNull();
});
