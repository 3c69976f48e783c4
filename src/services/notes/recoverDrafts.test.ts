import { listDrafts } from "./drafts";
import { startRecording } from "./recording";
import { saveNote } from "./saveNote";
import { createTypedDraft, storeTypedText } from "./typedDrafts";
import {
  createTestServices,
  restartTestServices,
  type TestServices,
} from "../../../test/support/createTestServices";
import { createReviewDraft, readDraftRows } from "../../../test/support/testDrafts";
import { updateSettings } from "../settings/settings";

let services: TestServices;

beforeEach(async () => {
  services = await createTestServices();
});

/** Stopping the services awaits the recovery that their launch started. */
async function relaunchAndRecover() {
  services = await restartTestServices(await restartTestServices(services));
}

test("a draft whose recording was never finalized is removed", async () => {
  await startRecording(services, null);

  await relaunchAndRecover();

  expect(await readDraftRows(services)).toEqual([]);
});

test("audio that was finalized just before the app was killed is offered as a draft", async () => {
  await startRecording(services, null);
  await services.recorder.stopRecording();

  await relaunchAndRecover();

  expect(await listDrafts(services)).toMatchObject([{ status: "recorded" }]);
});

test("an empty typed draft is removed", async () => {
  await createTypedDraft(services, null);

  await relaunchAndRecover();

  expect(await readDraftRows(services)).toEqual([]);
});

test("typed text over the length limit is kept whole", async () => {
  const text = "a".repeat(10_001);
  await storeTypedText(services, { draftId: await createTypedDraft(services, null), text });

  await relaunchAndRecover();

  expect(await listDrafts(services)).toMatchObject([{ transcript: text }]);
});

test("with keepAudio off, audio that Save could not delete is removed", async () => {
  await updateSettings(services, { keepAudio: false });
  const draftId = await createReviewDraft(services, { candidateName: "Lena" });
  jest.spyOn(services.fileStore, "remove").mockRejectedValueOnce(new Error("Simulated I/O failure"));
  await saveNote(services, draftId);

  await relaunchAndRecover();

  expect(await services.fileStore.listNames()).toEqual([]);
});
