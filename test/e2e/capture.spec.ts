import { expect } from "@playwright/test";

import { test } from "./preview";
import { recordNote, saveReview } from "./recordNote";

const FIRST_NOTE = "Met Lena at the climbing gym, her birthday is March 4th, she loves ceramics";

test.beforeEach(async ({ app, openPreview }) => {
  await openPreview();
  await recordNote(app, FIRST_NOTE);
});

test("Review proposes a new person with the spoken birthday and interest", async ({ app }) => {
  await expect(app.getByRole("heading", { name: "Lena" })).toBeVisible();
  await expect(app.getByText("New person")).toBeVisible();
  await expect(app.getByRole("button", { name: "Edit Birthday · 4 Mar" })).toBeVisible();
  await expect(app.getByRole("button", { name: "Edit ceramics" })).toBeVisible();
});

test("Save shows the note and the birthday, and schedules the birthday reminder", async ({
  app,
  controlPanel,
}) => {
  await saveReview(app);

  await expect(app.getByText(FIRST_NOTE).filter({ visible: true })).toBeVisible();
  await expect(app.getByText("4 Mar", { exact: true }).filter({ visible: true })).toBeVisible();
  await expect(controlPanel.getByLabel("Scheduled", { exact: true })).toContainText("3 Mar 2027, 09:00");
});

test("a second note proposes the stored person and a reminder before the trip", async ({ app }) => {
  await saveReview(app);
  await app.getByRole("button", { name: "Back" }).click();

  await recordNote(app, "Talked to Lena again, she's flying to Lisbon on the 20th");

  await expect(app.getByRole("heading", { name: "Lena" })).toBeVisible();
  await expect(app.getByText(/Last note 9 Jan/)).toBeVisible();
  await expect(app.getByText("Reminder on 19 Jan")).toBeVisible();
});
