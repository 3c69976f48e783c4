import { expect, type Locator } from "@playwright/test";

import { test } from "./preview";

async function swipeHorizontally(row: Locator, distance: number) {
  await row.hover();
  const box = await row.boundingBox();
  if (!box) throw new Error("The row has no bounding box");
  const { mouse } = row.page();
  await mouse.down();
  await mouse.move(box.x + box.width / 2 + distance, box.y + box.height / 2, { steps: 8 });
  await mouse.up();
}

test("tapping a delivered notification opens its person", async ({ app, controlPanel, openPreview }) => {
  await openPreview({ sampleData: "ordinary" });
  await controlPanel.getByText(/^[1-9]\d* scheduled$/).waitFor();
  await controlPanel.getByRole("button", { name: "+1 day" }).click();

  const notification = controlPanel.getByRole("article", { name: "Tomás turns 34 today" });
  await notification.getByRole("button", { name: "Open" }).click();

  await expect(app.getByRole("heading", { name: "Tomás Reyes" })).toBeVisible();
});

test("a swipe to the right completes a reminder, and one to the left snoozes it", async ({
  app,
  openPreview,
}) => {
  await openPreview({ sampleData: "ordinary" });
  await app.getByRole("tab", { name: "Reminders" }).click();

  await swipeHorizontally(app.getByRole("button", { name: /^Return the rope/ }), 140);
  await expect(app.getByText("Done: Return the rope")).toBeVisible();

  await swipeHorizontally(app.getByRole("button", { name: /^Overdue/ }), -140);
  await expect(app.getByText("Snoozed until Sun 10 Jan")).toBeVisible();
  await expect(app.getByText("1 for today")).toBeVisible();
});
