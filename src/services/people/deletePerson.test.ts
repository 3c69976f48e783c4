import { listRecordIds } from "@/domain/people/personRecords";

import { deletePerson } from "./deletePerson";
import { getPersonDetail } from "./personDetail";
import { createTestServices, type TestServices } from "../../../test/support/createTestServices";
import { createTestFollowUp, createTestNote, createTestPerson } from "../../../test/support/testRecords";
import { choosePhoto } from "../photos/photos";
import { findTypedRecords } from "../records/readRecords";

async function createPersonWithEveryRecordType(services: TestServices, name: string) {
  const { id: personId } = await createTestPerson(services, { name, interests: ["fado"] });
  await createTestNote(services, { personId, audio: Uint8Array.of(1) });
  await createTestFollowUp(services, { personId, text: "Call", dueDate: "2027-01-15" });
  services.photoPicker.nextPhoto = Uint8Array.of(2);
  await choosePhoto(services, { personId, source: "library" });
  return (await getPersonDetail(services, personId))!;
}

test("deletePerson removes every record and file of the person", async () => {
  const services = await createTestServices();
  const lena = await createPersonWithEveryRecordType(services, "Lena");

  await deletePerson(services, lena.person.id);

  expect(listRecordIds(lena)).toHaveLength(6);
  expect(await services.database.read((db) => findTypedRecords(db, listRecordIds(lena)))).toEqual([]);
  expect(await services.fileStore.listNames()).toEqual([]);
});

test("deletePerson leaves other people unchanged", async () => {
  const services = await createTestServices();
  const lena = await createPersonWithEveryRecordType(services, "Lena");
  const noor = await createPersonWithEveryRecordType(services, "Noor");

  await deletePerson(services, lena.person.id);

  expect(await getPersonDetail(services, noor.person.id)).toEqual(noor);
});
