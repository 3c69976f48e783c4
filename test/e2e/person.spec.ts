import { expect } from "@playwright/test";

import { test } from "./preview";

test("a birthday on 31 February shows an error and is not saved", async ({ app, openPreview }) => {
  await openPreview({ sampleData: "ordinary" });
  await app.getByRole("button", { name: /^Amara Okafor/ }).click();

  await app.getByRole("button", { name: "Add birthday" }).click();
  await app.getByRole("textbox", { name: "Day" }).fill("31");
  await app.getByRole("button", { name: /^Month/ }).click();
  await app.getByRole("radio", { name: "February" }).click();
  await app.getByRole("button", { name: "Save birthday" }).click();

  await expect(app.getByRole("alert")).toHaveText("February has at most 29 days.");
  await app.getByRole("button", { name: "Close" }).click();
  await app.getByRole("button", { name: "Discard changes" }).click();
  await expect(app.getByRole("button", { name: "Add birthday" })).toBeVisible();
});

test("deleting a person removes their notes, reminders and notifications", async ({
  app,
  controlPanel,
  openPreview,
}) => {
  await openPreview({ sampleData: "ordinary" });
  const tripNotification = controlPanel.locator("article", { hasText: "Lisbon" });
  await expect(tripNotification).toHaveCount(1);

  await app.getByRole("button", { name: /^Lena/ }).click();
  await app.getByRole("button", { name: "More", exact: true }).click();
  await app.getByRole("button", { name: "Delete person" }).click();
  await expect(app.getByText(/This also deletes 2 notes/)).toBeVisible();
  await app.getByRole("button", { name: "Delete person" }).click();

  await expect(tripNotification).toHaveCount(0);
  await app.getByRole("searchbox").fill("greyhound");
  await expect(app.getByRole("heading", { name: "No one matches that" })).toBeVisible();
  await app.getByRole("tab", { name: "Reminders" }).click();
  await expect(app.getByText("Return the rope")).toBeVisible();
  await expect(app.getByText("Send the podcast")).toHaveCount(0);
});

test("a chosen picture becomes the person's photo", async ({ page, app, openPreview }) => {
  await openPreview({ sampleData: "ordinary" });
  await app.getByRole("button", { name: /^Lena/ }).click();
  const fileChooser = page.waitForEvent("filechooser");

  await app.getByRole("button", { name: "Add a photo" }).click();
  await app.getByRole("button", { name: "Choose from your photos" }).click();
  await (await fileChooser).setFiles("assets/icon.png");

  await expect(app.getByRole("button", { name: "Change photo" }).locator("img")).toBeAttached();
});
