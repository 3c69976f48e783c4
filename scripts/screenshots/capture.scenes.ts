import type { Locator } from "@playwright/test";

import { scene } from "./scene";
import { SAMPLE_TRANSCRIPTS } from "../../dev/sampleData/sampleTranscripts";
import { recordNote, saveReview } from "../../test/e2e/recordNote";

function getButton(container: Locator, name: string | RegExp): Locator {
  return container.getByRole("button", { name, exact: true });
}

async function addPersonByVoice(app: Locator, spokenText: string): Promise<void> {
  await recordNote(app, spokenText);
  await saveReview(app);
  await getButton(app, "Back").click();
}

async function openReview(app: Locator, spokenText: string): Promise<void> {
  await recordNote(app, spokenText);
  await getButton(app, "Save").waitFor();
}

scene("record", async ({ app, controlPanel, openScene, capture }) => {
  await openScene("empty");
  await getButton(app, "Record a note").click();
  await app
    .getByRole("timer")
    .filter({ hasNotText: /0:0[0-5]/ })
    .waitFor();
  await capture("record");
  await getButton(app, "Type instead").click();
  await capture("record-discard");
  await getButton(app, "Discard and type").click();
  await app.getByLabel("Your note").waitFor();
  await capture("typing");
  await app.getByLabel("Your note").fill(`${SAMPLE_TRANSCRIPTS.Detailed} `.repeat(62));
  await capture("typing-too-long");
  await getButton(app, "Back").click();

  await controlPanel.getByLabel("Phone storage full").check();
  await getButton(app, "Record a note").click();
  await getButton(app, "Try again").waitFor();
  await capture("record-storage-full");
  await controlPanel.getByLabel("Microphone permission").selectOption("blocked");
  await getButton(app, "Try again").click();
  await getButton(app, "Open Settings").waitFor();
  await capture("record-denied");
});

scene("review", async ({ app, openScene, capture }) => {
  await openScene("empty");
  await openReview(app, SAMPLE_TRANSCRIPTS.Detailed);
  await capture("review");
  await getButton(app, "Add follow-up").scrollIntoViewIfNeeded();
  await capture("review-end");

  const sheetButtons = {
    "review-person-sheet": "Change person",
    "review-trip-sheet": /^Edit .*Lisbon/,
    "review-text-sheet": "Add group",
    "review-discard": "Discard",
  };
  for (const [sceneName, buttonName] of Object.entries(sheetButtons)) {
    await getButton(app, buttonName).click();
    await capture(sceneName);
    await getButton(app, "Close").click();
  }
  await getButton(app, "Edit the text").click();
  await getButton(app, "Done").waitFor();
  await capture("review-edit-text");
});

scene("review of a stored person", async ({ app, openScene, capture }) => {
  await openScene("sample");
  await openReview(app, SAMPLE_TRANSCRIPTS["Catch-up"]);
  await capture("review-stored-person");
  await getButton(app, "Add group").click();
  await capture("review-groups-sheet");
});

scene("matching", async ({ app, openScene, capture }) => {
  await openScene("empty");
  await addPersonByVoice(app, "Met Alex Kim at the climbing gym");
  await addPersonByVoice(app, "Met Kathryn at the book club, her birthday is March 4th");
  await addPersonByVoice(app, "Met Alex Rivera at Sam's wedding");

  const spokenTexts = {
    "review-several-matches": "Talked to Alex, he's flying to Lisbon on the 20th",
    "review-similar-name": "Talked to Katherine, she loves ceramics",
    "review-changes": "Met Kathryn at the market, her birthday is March 5th",
    "review-no-name": SAMPLE_TRANSCRIPTS["No name"],
    "review-nothing-extracted": "Um, okay",
  };
  for (const [sceneName, spokenText] of Object.entries(spokenTexts)) {
    await openReview(app, spokenText);
    await capture(sceneName);
    await getButton(app, "Back").click();
  }
  await getButton(app, "5 notes to review").click();
  await capture("drafts");
});

scene("transcription", async ({ app, controlPanel, openScene, capture }) => {
  await openScene("empty");
  await recordNote(app, `${SAMPLE_TRANSCRIPTS.Detailed} ${SAMPLE_TRANSCRIPTS["No name"]}. `.repeat(3));
  await app.getByText(/loves ceramics/).waitFor();
  await capture("understanding");
  await getButton(app, "Save").waitFor();
  await capture("review-long");
  await getButton(app, "Back").click();

  async function captureFailure(sceneName: string): Promise<void> {
    await recordNote(app, SAMPLE_TRANSCRIPTS.Detailed);
    await getButton(app, "Type it").waitFor();
    await capture(sceneName);
    await getButton(app, "Back").click();
  }

  const failureReasons = {
    "transcription-failed": "unknown",
    "transcription-silence": "noSpeech",
    "transcription-denied": "permissionDenied",
    "transcription-unavailable": "modelUnavailable",
  };
  for (const [sceneName, reason] of Object.entries(failureReasons)) {
    await controlPanel.getByLabel("Transcription").selectOption(reason);
    await captureFailure(sceneName);
  }
  await getButton(controlPanel, "Require a language download").click();
  await captureFailure("transcription-download");
});
