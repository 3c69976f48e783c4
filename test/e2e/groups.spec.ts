import { expect } from "@playwright/test";

import { test } from "./preview";

test.beforeEach(async ({ app, openPreview }) => {
  await openPreview({ sampleData: "ordinary" });
  await app.getByRole("tab", { name: "Groups" }).click();
});

test("a new group's filter chip shows exactly its two members", async ({ app }) => {
  await app.getByRole("button", { name: "New group" }).click();
  await app.getByRole("textbox", { name: "Group name" }).fill("Conference spring");
  await app.getByRole("button", { name: "Create group" }).click();
  await app.getByRole("checkbox", { name: /^Lena/ }).click();
  await app.getByRole("checkbox", { name: /^Kenji/ }).click();
  await app.getByRole("button", { name: /^Save/ }).click();

  await app.getByRole("tab", { name: "People" }).click();
  await app.getByRole("radio", { name: "Conference spring" }).click();

  const personRows = app.getByRole("button", { name: /, (Climbing|Family|University|Work)/ });
  await expect(personRows).toContainText(["Lena", "Kenji Sato"]);
  await expect(personRows).toHaveCount(2);
});

test("deleting a group keeps its people, without that group", async ({ app }) => {
  await app.getByRole("button", { name: "More for Climbing" }).click();
  await app.getByRole("button", { name: "Delete" }).click();
  await app.getByRole("button", { name: "Delete group" }).click();

  await app.getByRole("tab", { name: "People" }).click();

  await expect(app.getByRole("button", { name: /^Amara Okafor, Work/ })).toBeVisible();
  await expect(app.getByRole("button", { name: /Climbing/ })).toHaveCount(0);
});
