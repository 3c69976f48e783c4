import type { Page } from "@playwright/test";
import fs from "node:fs/promises";

export interface DownloadedFile {
  name: string;
  buffer: Buffer;
}

export async function pressButton(page: Page, name: string): Promise<void> {
  await page.locator("#root").getByRole("button", { name, exact: true }).click();
}

export async function openBackupScreen(page: Page): Promise<void> {
  await page.getByRole("tab", { name: "Settings" }).click();
  await pressButton(page, "Back up or restore");
}

export async function downloadBackup(page: Page): Promise<DownloadedFile> {
  const [download] = await Promise.all([page.waitForEvent("download"), pressButton(page, "Save a backup")]);
  return { name: download.suggestedFilename(), buffer: await fs.readFile(await download.path()) };
}

export async function pickFile(page: Page, buttonName: string, file: DownloadedFile): Promise<void> {
  const [fileChooser] = await Promise.all([page.waitForEvent("filechooser"), pressButton(page, buttonName)]);
  await fileChooser.setFiles({ ...file, mimeType: "application/zip" });
}
