import { choosePhoto, removePhoto } from "./photos";
import { createTestServices, type TestServices } from "../../../test/support/createTestServices";
import { createTestPerson } from "../../../test/support/testRecords";
import { deletePerson } from "../people/deletePerson";

const OLD_PHOTO = Uint8Array.of(1);
const NEW_PHOTO = Uint8Array.of(2);

async function createPersonWithPhoto() {
  const services = await createTestServices();
  const { id: personId } = await createTestPerson(services, { name: "Lena" });
  services.photoPicker.nextPhoto = OLD_PHOTO;
  await choosePhoto(services, { personId, source: "library" });
  services.photoPicker.nextPhoto = NEW_PHOTO;
  return { services, personId };
}

async function readAllFiles({ fileStore }: TestServices) {
  return Promise.all((await fileStore.listNames()).map((name) => fileStore.readBytes(name)));
}

test("a new photo replaces the previous file", async () => {
  const { services, personId } = await createPersonWithPhoto();

  await choosePhoto(services, { personId, source: "camera" });

  expect(await readAllFiles(services)).toEqual([NEW_PHOTO]);
});

test("a cancelled picker keeps the previous photo", async () => {
  const { services, personId } = await createPersonWithPhoto();
  services.photoPicker.nextPhoto = null;

  await choosePhoto(services, { personId, source: "library" });

  expect(await readAllFiles(services)).toEqual([OLD_PHOTO]);
});

test("a full disk keeps the previous photo", async () => {
  const { services, personId } = await createPersonWithPhoto();
  services.fileStore.isFull = true;

  await expect(choosePhoto(services, { personId, source: "library" })).rejects.toThrow("ENOSPC");

  expect(await readAllFiles(services)).toEqual([OLD_PHOTO]);
});

test("a photo picked for a deleted person leaves no file", async () => {
  const { services, personId } = await createPersonWithPhoto();
  await deletePerson(services, personId);

  await expect(choosePhoto(services, { personId, source: "library" })).rejects.toThrow("deleted");

  expect(await readAllFiles(services)).toEqual([]);
});

test("a blocked camera permission is reported", async () => {
  const { services, personId } = await createPersonWithPhoto();
  services.photoPicker.cameraPermission.setStatus("blocked");

  expect(await choosePhoto(services, { personId, source: "camera" })).toBe("cameraDenied");
});

test("removePhoto removes the file", async () => {
  const { services, personId } = await createPersonWithPhoto();

  await removePhoto(services, personId);

  expect(await readAllFiles(services)).toEqual([]);
});
