/** @jest-environment ./test/support/timeZoneEnvironment.js */
import { discardDraft, getDraft, updateDraft } from "./drafts";
import { processDraft } from "./processDraft";
import { createTypedDraft, startTyping, submitTypedText } from "./typedDrafts";
import { createTestServices, restartTestServices } from "../../../test/support/createTestServices";
import { createRecordedDraft } from "../../../test/support/testDrafts";
import { createTestNote, createTestPerson } from "../../../test/support/testRecords";
import { setTimeZone } from "../../../test/support/timeZone";
import { updateSettings } from "../settings/settings";

test("a morning note in Melbourne has the local date, which is not yet the UTC date", async () => {
  setTimeZone("Australia/Melbourne");
  const services = await createTestServices({ now: "2027-01-11T08:00" });
  const draftId = await createRecordedDraft(services, "call Ines tomorrow");

  await processDraft(services, draftId);

  expect(await getDraft(services, draftId)).toMatchObject({
    recordedOn: "2027-01-11",
    extraction: { followUps: [{ dueDate: "2027-01-12" }] },
  });
});

test("a relative date resolves against the recording date, not the review date", async () => {
  const services = await createTestServices({ now: "2027-01-09T12:00" });
  const draftId = await createRecordedDraft(services, "I need to call Ines tomorrow");
  services.clock.setTime(new Date("2027-01-12T12:00"));

  await processDraft(services, draftId);

  expect((await getDraft(services, draftId))?.extraction?.followUps).toMatchObject([
    { dueDate: "2027-01-10" },
  ]);
});

test("the transcriber receives the most recently seen names first", async () => {
  const services = await createTestServices();
  await createTestPerson(services, { name: "Amara" });
  await createTestNote(services, { personId: (await createTestPerson(services, { name: "Tomás" })).id });
  const transcribe = jest.spyOn(services.transcriber, "transcribe");

  await processDraft(services, await createRecordedDraft(services, "Met Lena"));

  expect(transcribe.mock.lastCall?.[0].knownNames).toEqual(["Tomás", "Amara"]);
});

test("the extractor receives known names, group names and the dictation locale", async () => {
  const services = await createTestServices();
  await createTestPerson(services, { name: "Lena", nickname: "Leni", groupNames: ["Klettern"] });
  await updateSettings(services, { dictationLocale: "de-DE" });
  const extract = jest.spyOn(services.extractor, "extract");

  await processDraft(services, await createRecordedDraft(services, "Leni getroffen"));

  expect(extract.mock.lastCall?.[0]).toMatchObject({
    knownNames: ["Lena", "Leni"],
    groupNames: ["Klettern"],
    locale: "de-DE",
  });
});

test("a speech permission that was skipped is requested", async () => {
  const services = await createTestServices();
  services.transcriber.permission.setStatus("requestable");
  const draftId = await createRecordedDraft(services, "Met Lena");

  await processDraft(services, draftId);

  expect((await getDraft(services, draftId))?.status).toBe("review");
});

test("silence fails the draft and keeps its audio", async () => {
  const services = await createTestServices();
  const draftId = await createRecordedDraft(services, "");

  await processDraft(services, draftId);

  expect(await getDraft(services, draftId)).toMatchObject({ status: "failed", failureReason: "noSpeech" });
  expect(await services.fileStore.listNames()).toHaveLength(1);
});

test("an extractor failure still leads to Review with the transcript", async () => {
  const services = await createTestServices();
  jest.spyOn(services.extractor, "extract").mockRejectedValue(new Error("Simulated extractor failure"));
  const draftId = await createRecordedDraft(services, "Met Lena");

  await processDraft(services, draftId);

  expect(await getDraft(services, draftId)).toMatchObject({ status: "review", transcript: "Met Lena" });
});

test("a transcription that a killed app left unfinished runs again", async () => {
  const killedServices = await createTestServices();
  const draftId = await createRecordedDraft(killedServices, "Met Lena");
  await updateDraft(killedServices, draftId, { status: "transcribing" });
  const services = await restartTestServices(killedServices);

  await processDraft(services, draftId);

  expect(await getDraft(services, draftId)).toMatchObject({ status: "review", transcript: "Met Lena" });
});

test("a late transcript does not overwrite a draft that the user is typing", async () => {
  const services = await createTestServices();
  const draftId = await createRecordedDraft(services, "Lena");

  await processDraft(services, draftId, () => void startTyping(services, draftId));

  expect(await getDraft(services, draftId)).toMatchObject({ status: "typing", transcript: "" });
});

test("a late transcript does not restore a discarded draft", async () => {
  const services = await createTestServices();
  const draftId = await createRecordedDraft(services, "Lena");

  await processDraft(services, draftId, () => void discardDraft(services, draftId));

  expect(await getDraft(services, draftId)).toBeNull();
});

test("a typed note without words is rejected", async () => {
  const services = await createTestServices();
  const draftId = await createTypedDraft(services, null);

  await expect(submitTypedText(services, { draftId, text: " \n" })).rejects.toThrow(
    "Write a few words first.",
  );
});
