import { chromium, type FullConfig } from "@playwright/test";

const BUNDLE_TIMEOUT_MS = 600_000;

/** Metro builds the bundle on the first request, which takes longer than a test may. */
export default async function buildPreviewBundle({ projects }: FullConfig): Promise<void> {
  const { baseURL, launchOptions } = projects[0]?.use ?? {};
  const browser = await chromium.launch(launchOptions);
  const page = await browser.newPage({ baseURL });
  await page.goto("/", { timeout: BUNDLE_TIMEOUT_MS });
  await browser.close();
}
