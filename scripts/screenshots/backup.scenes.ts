import JSZip from "jszip";
import fs from "node:fs";

import { scene } from "./scene";
import {
  downloadBackup,
  type DownloadedFile,
  openBackupScreen,
  pickFile,
  pressButton,
} from "../../test/e2e/backupSteps";

/** Presents `file` as the first of three parts, with other settings. */
async function convertToFirstPart({ name, buffer }: DownloadedFile): Promise<DownloadedFile> {
  const zip = await JSZip.loadAsync(buffer);
  const manifest = JSON.parse((await zip.file("manifest.json")?.async("string")) ?? "");
  zip.file("manifest.json", JSON.stringify({ ...manifest, partCount: 3, settings: { birthdayLeadDays: 7 } }));
  return { name, buffer: await zip.generateAsync({ type: "nodebuffer" }) };
}

scene("backup without data", async ({ page, app, controlPanel, openScene, capture }) => {
  await openScene("empty");
  await openBackupScreen(page);
  await app.getByText("Nothing to back up yet").waitFor();
  await capture("backup-empty");

  await pressButton(page, "Restore a backup");
  await capture("restore-start");

  await pickFile(page, "Choose a backup", {
    name: "Holiday photos.zip",
    buffer: Buffer.from("Not a backup"),
  });
  await app.getByText("Nothing was changed").waitFor();
  await capture("restore-refused");

  await controlPanel.getByLabel("Cloud drive").selectOption("timeout");
  await pickFile(page, "Choose another file", {
    name: "backup.zip",
    buffer: fs.readFileSync("test/fixtures/v1/backup.zip"),
  });
  await app.getByRole("progressbar").waitFor();
  await capture("restore-progress");
});

scene("backup and restore", async ({ page, app, controlPanel, openScene, capture }) => {
  await openScene("sample");
  await openBackupScreen(page);
  await app.getByText("Readable without the app").waitFor();
  await capture("backup");

  await controlPanel.getByLabel("Phone storage full").click();
  await pressButton(page, "Save a backup");
  await app.getByText(/storage is full/).waitFor();
  await capture("backup-storage-full");
  await controlPanel.getByLabel("Phone storage full").click();

  const file = await downloadBackup(page);
  await capture("backup-created");

  await pressButton(page, "Done");
  await app.getByRole("button", { name: /Delete all data/ }).click();
  await app.getByRole("textbox").fill("DELETE");
  await pressButton(page, "Delete everything");
  await pressButton(page, "Done");
  await openBackupScreen(page);
  await pressButton(page, "Restore a backup");
  await pickFile(page, "Choose a backup", file);
  await app.getByText("When you restore").waitFor();
  await capture("restore-preview");

  await pickFile(page, "Choose another file", await convertToFirstPart(file));
  await app.getByText("This backup has 3 files").waitFor();
  await capture("restore-preview-part");

  await pressButton(page, "Bring everything back");
  await app.getByText("Part of the backup restored").waitFor();
  await capture("restore-done-part");
});
