import { expect, type Page } from "@playwright/test";

import { downloadBackup, openBackupScreen, pickFile, pressButton } from "./backupSteps";
import { test } from "./preview";

/** Erases the database and the fakes' state, and opens the preview as a new install. */
async function switchToNewDevice(page: Page) {
  const { origin } = new URL(page.url());
  // Leaving the app releases its database file.
  await page.goto("/preview.css");
  const session = await page.context().newCDPSession(page);
  await session.send("Storage.clearDataForOrigin", { origin, storageTypes: "all" });
  await page.addInitScript(() => localStorage.clear());
  await page.goto(origin);
}

test("a backup moves everyone to a new phone", async ({ page, app, openPreview }) => {
  await openPreview({ sampleData: "ordinary" });
  await openBackupScreen(page);
  const file = await downloadBackup(page);
  await expect(app.getByRole("heading", { name: "Backup created" })).toBeVisible();

  await switchToNewDevice(page);
  await pressButton(page, "Restore from a backup");
  await pickFile(page, "Choose a backup", file);
  await expect(app.getByText("New to this phone")).toBeVisible();
  await pressButton(page, "Restore");
  await pressButton(page, "Finish setting up");

  await pressButton(page, "Skip");
  await pressButton(page, "Allow microphone");
  await pressButton(page, "Allow speech recognition");
  await pressButton(page, "Allow notifications");
  await expect(app.getByRole("button", { name: /^Lena/ })).toBeVisible();
});
