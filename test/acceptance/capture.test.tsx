import { act, screen, waitFor } from "@testing-library/react-native";
import { BackHandler, Platform } from "react-native";

import { listDrafts } from "@/services/notes/drafts";
import { getPersonSummary, listPeopleByName } from "@/services/people/personSummaries";
import { updateSettings } from "@/services/settings/settings";

import { createTestServices, type TestServices } from "../support/createTestServices";
import { openRecorder, recordNote } from "../support/recordNote";
import {
  advanceTimers,
  getAnnouncements,
  pressButton,
  relaunchApp,
  renderApp,
  user,
} from "../support/renderApp";
import { createTestPerson } from "../support/testRecords";

const FIRST_NOTE = "Met Lena at the climbing gym, her birthday is March 4th, she loves ceramics";

let services: TestServices;

beforeEach(async () => {
  services = await createTestServices();
});

function findButton(name: string | RegExp) {
  return screen.findByRole("button", { name });
}

function findHeading(name: string) {
  return screen.findByRole("heading", { name });
}

async function openReview(spokenText: string) {
  await renderApp(services);
  await recordNote(services, spokenText);
  await findButton("Save");
}

async function saveReview() {
  await pressButton("Save");
  await findButton(/^Record about/);
}

async function typeNote(text: string) {
  await renderApp(services);
  await pressButton("Record a note");
  await pressButton("Type instead");
  await user.paste(await screen.findByLabelText("Your note"), text);
}

describe("acceptance", () => {
  test("voice capture: Review proposes the new person, birthday and interest", async () => {
    await openReview(FIRST_NOTE);

    expect(await findHeading("Lena")).toBeOnTheScreen();
    expect(screen.getByText("New person")).toBeOnTheScreen();
    expect(await findButton("Edit Birthday · 4 Mar")).toBeOnTheScreen();
    expect(await findButton("Edit ceramics")).toBeOnTheScreen();
  });

  test("save and reminder: Person detail shows the note, and the birthday reminder is scheduled", async () => {
    await openReview(FIRST_NOTE);

    await saveReview();

    expect(await screen.findByText(FIRST_NOTE)).toBeOnTheScreen();
    expect(screen.getByText("4 Mar")).toBeOnTheScreen();
    const expectedFireAt = new Date("2027-03-03T09:00").getTime();
    await waitFor(() =>
      expect(services.scheduler.getScheduledNotifications()[0]?.fireAt).toBe(expectedFireAt),
    );
  });

  test("matching: Review proposes the stored person and a reminder before the trip", async () => {
    await createTestPerson(services, { name: "Lena", howWeMet: "Met at the climbing gym" });

    await openReview("Talked to Lena again, she's flying to Lisbon on the 20th");

    expect(await findHeading("Lena")).toBeOnTheScreen();
    expect(screen.getByText("Met at the climbing gym No notes yet")).toBeOnTheScreen();
    expect(await screen.findByText("Reminder on 19 Jan")).toBeOnTheScreen();
  });

  test("denied microphone: the mic shows the explanation and Open Settings", async () => {
    services.recorder.permission.setStatus("blocked");
    await renderApp(services);

    await pressButton("Record a note");
    await pressButton("Open Settings");

    expect(screen.getByText(/needs the microphone/)).toBeOnTheScreen();
    expect(services.systemUi.calls).toContain("openSettings");
  });
});

test("each change of state from Stop to the saved note is announced", async () => {
  await openReview("Met Lena, she loves ceramics");
  await saveReview();

  expect(getAnnouncements()).toEqual([
    "Understanding your note…",
    "Review, 1 detail: Lena, new person",
    "Note saved",
  ]);
});

describe("Record", () => {
  test("nothing is announced into the recording", async () => {
    await renderApp(services);

    await openRecorder();

    expect(getAnnouncements()).toEqual([]);
  });

  test("recording waits behind a lock that the permission dialog caused", async () => {
    await updateSettings(services, { appLockEnabled: true });
    services.recorder.permission.setStatus("requestable");
    jest.spyOn(services.recorder.permission, "request").mockImplementation(async () => {
      services.authenticator.isAuthenticationSuccessful = false;
      services.appLifecycle.setState("background");
      services.appLifecycle.setState("active");
      services.recorder.permission.setStatus("granted");
      return "granted";
    });
    await renderApp(services);

    await pressButton("Record a note");
    await advanceTimers(1000);
    expect(services.recorder.getStatus().isRecording).toBe(false);

    services.authenticator.isAuthenticationSuccessful = true;
    await pressButton(/^Unlock/);
    expect(await findHeading("Listening")).toBeOnTheScreen();
  });

  test("a metering sample re-renders only the waveform", async () => {
    await renderApp(services);
    await openRecorder();
    await advanceTimers(2200 - services.recorder.getStatus().durationMs);
    const listElements = (root = screen.root) => root.findAll(({ type }) => typeof type === "string");
    const previousProps = new Set(listElements().map(({ props }) => props));

    await advanceTimers(200);

    const renderedElements = listElements().filter(({ props }) => !previousProps.has(props));
    const waveform = screen.getByTestId("liveWaveform", { includeHiddenElements: true });
    expect(renderedElements.length).toBe(listElements(waveform).length);
  });

  test("the language model loads only after the recording has started", async () => {
    const recordingStates: boolean[] = [];
    jest.spyOn(services.extractor, "loadModel").mockImplementation(async () => {
      recordingStates.push(services.recorder.getStatus().isRecording);
    });
    await renderApp(services);

    await openRecorder();

    expect(recordingStates).toEqual([true]);
  });

  test.each(["Cancel", "Type instead"])(
    "%s keeps recording while it asks about a long recording",
    async (buttonName) => {
      await renderApp(services);
      await openRecorder();
      await advanceTimers(6000);

      await pressButton(buttonName);

      expect(await findHeading("Discard this recording?")).toBeOnTheScreen();
      expect(services.recorder.getStatus().isRecording).toBe(true);
    },
  );

  if (Platform.OS === "android") {
    test("Android's back action asks about a long recording", async () => {
      const addBackListener = jest.spyOn(BackHandler, "addEventListener");
      await renderApp(services);
      await openRecorder();
      await advanceTimers(6000);

      await act(async () => addBackListener.mock.lastCall?.[1]({ type: "hardwareBackPress", timeStamp: 0 }));

      expect(await findHeading("Discard this recording?")).toBeOnTheScreen();
    });
  }

  test("a full disk is explained", async () => {
    services.fileStore.isFull = true;
    await renderApp(services);

    await pressButton("Record a note");

    expect(await screen.findByText(/storage is full/)).toBeOnTheScreen();
  });

  test("Save after Record about returns to that person's screen instead of adding one", async () => {
    const { id } = await createTestPerson(services, { name: "Tomás" });
    await renderApp(services, { initialUrl: `/people/${id}` });
    await recordNote(services, FIRST_NOTE, "Record about Tomás");

    await saveReview();
    await pressButton("Back");

    expect(await findHeading("People")).toBeOnTheScreen();
  });

  test("Record another starts the next recording from a new person's screen", async () => {
    await openReview(FIRST_NOTE);
    await saveReview();

    await openRecorder("Record another");

    expect(services.recorder.getStatus().isRecording).toBe(true);
  });
});

describe("transcription", () => {
  test("words appear as they arrive", async () => {
    services.transcriber.wordDelayMs = 500;
    await renderApp(services);

    await recordNote(services, FIRST_NOTE);

    expect(await screen.findByText("Met Lena…")).toBeOnTheScreen();
  });

  test("Retry after a failure leads to Review", async () => {
    services.transcriber.failureReason = "unknown";
    await renderApp(services);
    await recordNote(services, FIRST_NOTE);
    await findHeading("Couldn’t turn that into text");
    services.transcriber.failureReason = null;

    await pressButton("Retry");

    expect(await findHeading("Lena")).toBeOnTheScreen();
  });

  test("Type it after silence leads to Review", async () => {
    await renderApp(services);
    await recordNote(services, "");
    await findHeading("No words came through");

    await pressButton("Type it");
    await user.paste(await screen.findByLabelText("Your note"), FIRST_NOTE);
    await pressButton("Continue");

    expect(await findHeading("Lena")).toBeOnTheScreen();
  });

  test("a missing language can be downloaded", async () => {
    services.transcriber.installedLocales = [];
    services.transcriber.downloadableLocales = ["de-DE", "en-US"];
    await renderApp(services);
    await recordNote(services, FIRST_NOTE);

    await pressButton("Download language");

    expect(services.transcriber.installedLocales).toEqual(["en-US"]);
  });

  test("a download that is still running is shown as requested", async () => {
    services.transcriber.installedLocales = [];
    services.transcriber.downloadableLocales = ["en-US"];
    services.transcriber.downloadModel = () => new Promise(() => {});
    await renderApp(services);
    await recordNote(services, FIRST_NOTE);

    await pressButton("Download language");

    expect(await screen.findByText("Download requested")).toBeOnTheScreen();
  });
});

describe("typing", () => {
  test("a note typed with the microphone denied is extracted", async () => {
    services.recorder.permission.setStatus("blocked");
    await typeNote(FIRST_NOTE);

    await pressButton("Continue");

    expect(await findButton("Edit ceramics")).toBeOnTheScreen();
  });

  test("a note over 10,000 characters is explained and stays in the field", async () => {
    const text = "a".repeat(10_001);
    await typeNote(text);

    await pressButton("Continue");

    expect(await screen.findByRole("alert")).toHaveTextContent(/up to 10,000 characters/);
    expect(screen.getByLabelText("Your note")).toHaveDisplayValue(text);
  });

  test("typed text is offered again after Back", async () => {
    await typeNote("Met Noor");

    await pressButton("Back");
    await pressButton("1 note to review");

    expect(await screen.findByLabelText("Your note")).toHaveDisplayValue("Met Noor");
  });
});

describe("Review", () => {
  test("a draft is offered after the app was killed", async () => {
    await openReview(FIRST_NOTE);

    await relaunchApp(services);
    await pressButton("1 note to review");

    expect(await findButton("Edit ceramics")).toBeOnTheScreen();
  });

  test("editing the transcript extracts again and keeps a manual removal", async () => {
    await openReview(FIRST_NOTE);
    await pressButton("Remove ceramics");

    await pressButton("Edit the text");
    await user.paste(await screen.findByLabelText("Your note"), FIRST_NOTE.replace("4th", "14th"));
    await pressButton("Done");

    expect(await findButton("Edit Birthday · 14 Mar")).toBeOnTheScreen();
    expect(screen.queryByRole("button", { name: "Edit ceramics" })).toBeNull();
  });

  test("a detail can be added by hand", async () => {
    await openReview("Met Lena");

    await pressButton("Add interest");
    await user.paste(await screen.findByLabelText("Interest"), "fado");
    await pressButton("Done");

    expect(await findButton("Edit fado")).toBeOnTheScreen();
  });

  test("Save asks for the person when the note holds no name", async () => {
    await openReview("lovely chat on the train");

    await pressButton("Save");
    await user.paste(await screen.findByLabelText("Name"), "Noor");
    await pressButton("New person, Add Noor");

    expect(await findHeading("Noor")).toBeOnTheScreen();
  });

  test("New person is one tap away from a match by given name", async () => {
    await createTestPerson(services, { name: "Lena Fischer" });
    await openReview("Talked to Lena");
    await findHeading("Lena Fischer");

    await pressButton(/^New person/);
    await saveReview();

    expect(await listPeopleByName(services, "Lena", 10)).toMatchObject([
      { name: "Lena" },
      { name: "Lena Fischer" },
    ]);
  });

  test.each([
    ["Keep 5 Mar", 5],
    ["Change to 4 Mar", 4],
  ])("a different birthday is shown as a change: %s", async (optionName, expectedDay) => {
    const { id } = await createTestPerson(services, { name: "Lena", birthday: { day: 5, month: 3 } });
    await openReview(FIRST_NOTE);

    await user.press(await screen.findByRole("radio", { name: optionName }));
    await saveReview();

    expect((await getPersonSummary(services, id))?.birthday?.day).toBe(expectedDay);
  });

  test("leaving stops playback", async () => {
    await openReview(FIRST_NOTE);
    await pressButton("Play recording");
    await findButton("Pause recording");

    await pressButton("Back");

    expect(services.audioPlayer.getStatus().isPlaying).toBe(false);
  });

  test("a confirmed Discard deletes the draft and its audio", async () => {
    await openReview(FIRST_NOTE);

    await pressButton("Discard");
    await pressButton("Discard note");
    await findHeading("People");

    expect(await listDrafts(services)).toEqual([]);
    expect(await services.fileStore.listNames()).toEqual([]);
  });
});
