import { test as base, expect, type Locator } from "@playwright/test";

export interface OpenOptions {
  /** By default onboarding is done and every permission is allowed. */
  isFreshInstall?: boolean;
  sampleData?: "ordinary" | "longest";
}

interface PreviewFixtures {
  /** The app. Query inside it, so that the control panel never matches. */
  app: Locator;
  controlPanel: Locator;
  /** Opens the preview on Saturday 9 January 2027 at noon. */
  openPreview(options?: OpenOptions): Promise<void>;
}

const START_TIME = new Date("2027-01-09T12:00+01:00");
const PERMISSION_KINDS = ["microphone", "speech", "notifications", "contacts", "camera"];

/** The entries that the preview's persistent fakes start from. */
function createStorageEntries(isFreshInstall: boolean): [string, unknown][] {
  const clockEntry: [string, unknown] = ["clock/offsetMs", START_TIME.getTime() - Date.now()];
  if (isFreshInstall) return [clockEntry];
  const permissionEntries = PERMISSION_KINDS.map((kind): [string, unknown] => [
    `permissions/${kind}`,
    "granted",
  ]);
  return [clockEntry, ["flags/onboardingDone", "true"], ...permissionEntries];
}

export const test = base.extend<PreviewFixtures>({
  app: ({ page }, provide) => provide(page.locator("#root")),
  controlPanel: ({ page }, provide) => provide(page.locator("#control-panel")),

  async openPreview({ page, controlPanel }, provide) {
    const errors: string[] = [];
    page.on("pageerror", (error) => errors.push(String(error.stack)));
    page.on("console", (message) => {
      if (message.type() === "error" && !message.text().includes("Simulated failure"))
        errors.push(message.text());
    });

    await provide(async ({ isFreshInstall = false, sampleData } = {}) => {
      await page.addInitScript((entries) => {
        if (localStorage.length > 0) return;
        for (const [key, value] of entries) localStorage.setItem(key, JSON.stringify(value));
      }, createStorageEntries(isFreshInstall));
      await page.goto("/");
      await controlPanel.getByLabel("Clock").waitFor({ timeout: 90_000 });

      if (sampleData) {
        const name = sampleData === "longest" ? "Load with longest texts" : "Load sample people";
        await controlPanel.getByRole("button", { name }).click();
        await controlPanel.getByText(/^Loaded/).waitFor();
      }
    });

    expect(errors, "uncaught errors and console errors").toEqual([]);
  },
});
