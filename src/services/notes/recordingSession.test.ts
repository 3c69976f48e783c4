import { getErrorMessage } from "@/domain/errors";

import { listDrafts } from "./drafts";
import { createRecordingSession } from "./recordingSession";
import { createTestServices, type TestServices } from "../../../test/support/createTestServices";
import { readDraftRows } from "../../../test/support/testDrafts";

let services: TestServices;

beforeEach(async () => {
  jest.useFakeTimers();
  services = await createTestServices();
});

afterEach(() => jest.clearAllTimers());

async function recordFor(durationMs: number) {
  const session = createRecordingSession(services, null);
  await session.start();
  await jest.advanceTimersByTimeAsync(durationMs);
  return session;
}

test("the draft row exists before the recorder starts", async () => {
  let rowCount = 0;
  jest.spyOn(services.recorder, "startRecording").mockImplementation(async () => {
    rowCount = (await readDraftRows(services)).length;
  });

  await recordFor(0);

  expect(rowCount).toBe(1);
});

test("a microphone permission that was skipped is requested", async () => {
  services.recorder.permission.setStatus("requestable");

  expect((await recordFor(0)).getState().status).toBe("recording");
});

test("a refused microphone prompt creates no draft", async () => {
  services.recorder.permission.setStatus("requestable");
  services.recorder.permission.denyNextRequest();

  expect((await recordFor(0)).getState().status).toBe("denied");
  expect(await readDraftRows(services)).toEqual([]);
});

test("recording stops playback", async () => {
  await services.audioPlayer.play("note.m4a");

  await recordFor(0);

  expect(services.audioPlayer.getStatus().fileName).toBeNull();
});

test("a silent pause does not stop the recording", async () => {
  services.recorder.spokenText = "";

  expect((await recordFor(4000)).getState().status).toBe("recording");
});

test("recording stops by itself at 180 seconds", async () => {
  const session = await recordFor(200_000);

  expect(session.getState()).toMatchObject({ status: "stopped", reason: "timeLimit" });
  expect(await listDrafts(services)).toMatchObject([{ durationSec: 180 }]);
});

test("a call after 40 seconds keeps those 40 seconds as a draft", async () => {
  await recordFor(40_000);

  services.recorder.interruptRecording();
  await jest.advanceTimersByTimeAsync(10_000);

  expect(await listDrafts(services)).toMatchObject([{ status: "recorded", durationSec: 40 }]);
});

test("a move to the background keeps the recording without waiting for a timer", async () => {
  const session = await recordFor(2000);

  services.appLifecycle.setState("background");
  await jest.advanceTimersByTimeAsync(0);

  expect(session.getState()).toMatchObject({ status: "stopped", reason: "interruption" });
});

test("cancel after stop keeps the recording", async () => {
  const session = await recordFor(2000);

  await Promise.all([session.stop(), session.cancel()]);

  expect(await listDrafts(services)).toHaveLength(1);
});

test("cancel during the start leaves no draft and no audio", async () => {
  const session = createRecordingSession(services, null);

  await Promise.all([session.start(), session.cancel()]);

  expect(await readDraftRows(services)).toEqual([]);
  expect(await services.fileStore.listNames()).toEqual([]);
});

test("close keeps a substantial recording as a draft", async () => {
  await (await recordFor(20_000)).close();

  expect(await listDrafts(services)).toMatchObject([{ durationSec: 20 }]);
});

test("a full disk is reported before the user speaks", async () => {
  services.fileStore.isFull = true;

  const state = (await recordFor(0)).getState();

  expect(state.status === "failed" && getErrorMessage(state.error)).toMatch(/storage is full/);
});

test("a recording that cannot be stored is reported", async () => {
  const session = await recordFor(2000);
  services.fileStore.isFull = true;

  await session.stop();

  const state = session.getState();
  expect(state.status === "failed" && getErrorMessage(state.error)).toMatch(/couldn’t store that recording/);
});

test("a recorder that fails to start leaves no draft", async () => {
  jest.spyOn(services.recorder, "startRecording").mockRejectedValue(new Error("Microphone is in use"));

  expect((await recordFor(0)).getState().status).toBe("failed");
  expect(await readDraftRows(services)).toEqual([]);
});
