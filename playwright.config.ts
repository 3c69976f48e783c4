import { defineConfig } from "@playwright/test";

import { findChromium } from "./test/support/findChromium";

const port = Number(process.env.PREVIEW_PORT ?? 8090);
const scenes = { testDir: "scripts/screenshots", testMatch: "*.scenes.ts" };

export default defineConfig({
  timeout: 180_000,
  expect: { timeout: 30_000 },
  forbidOnly: Boolean(process.env.CI),
  fullyParallel: true,
  workers: 1,
  reporter: "list",
  globalSetup: "./test/e2e/buildPreviewBundle.ts",
  use: {
    baseURL: `http://localhost:${port}`,
    actionTimeout: 30_000,
    viewport: { width: 390, height: 844 },
    locale: "en-GB",
    timezoneId: "Europe/Berlin",
    contextOptions: { reducedMotion: "reduce" },
    // Without a GPU, plain software rendering is faster than an emulated one.
    launchOptions: { executablePath: findChromium(), args: ["--disable-gpu"] },
  },
  projects: [
    {
      name: "e2e",
      testDir: "test/e2e",
      use: { viewport: { width: 900, height: 880 }, screenshot: "only-on-failure" },
    },
    { name: "light", ...scenes, use: { colorScheme: "light" } },
    { name: "dark", ...scenes, use: { colorScheme: "dark" } },
    { name: "small", ...scenes, use: { viewport: { width: 320, height: 568 } } },
  ],
  webServer: {
    command: `npm run dev -- --port ${port}`,
    port,
    reuseExistingServer: !process.env.CI,
    timeout: 180_000,
    env: { BROWSER: "none", EXPO_NO_TELEMETRY: "1", EXPO_UNSTABLE_HEADLESS: "1" },
  },
});
