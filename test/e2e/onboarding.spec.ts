import { expect } from "@playwright/test";

import { test } from "./preview";

test("skipping every permission ends on the empty People list", async ({ app, openPreview }) => {
  await openPreview({ isFreshInstall: true });

  for (const name of ["Say it while it’s fresh", "It remembers for you", "Get a gentle nudge"]) {
    await expect(app.getByRole("heading", { name })).toBeInViewport({ ratio: 1 });
    await app.getByRole("button", { name: "Continue" }).click();
  }
  for (const name of ["Allow microphone", "Allow speech recognition", "Allow notifications"]) {
    await expect(app.getByRole("button", { name })).toBeVisible();
    await app.getByRole("button", { name: "Not now" }).click();
  }

  await expect(app.getByText("No people yet — tap the mic after you meet someone")).toBeVisible();
});

test("scrolling sideways shows the next panel", async ({ page, app, openPreview }) => {
  await openPreview({ isFreshInstall: true });

  await app.getByRole("heading", { name: "Say it while it’s fresh" }).hover();
  await page.mouse.wheel(300, 0);

  await expect(app.getByRole("img", { name: "Page 2 of 3" })).toBeVisible();
});
