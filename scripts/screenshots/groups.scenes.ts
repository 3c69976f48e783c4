import { scene } from "./scene";

scene("groups", async ({ app, openScene, capture }) => {
  await openScene("sample");
  await app.getByRole("tab", { name: "Groups" }).click();
  await app.getByRole("button", { name: /^Climbing/ }).waitFor();
  await capture("groups");

  await app.getByRole("button", { name: /^Climbing/ }).click();
  await app.getByRole("button", { name: /^Lena/ }).waitFor();
  await capture("group");

  await app.getByRole("button", { name: /^More for/ }).click();
  await capture("group-menu");
  await app.getByRole("button", { name: "Delete" }).click();
  await capture("group-delete");
  await app.getByRole("button", { name: "Cancel" }).click();

  await app.getByRole("button", { name: "Add or remove people" }).click();
  await app.getByRole("checkbox", { name: /^Amara/ }).click();
  await capture("group-members");
  await app.getByRole("button", { name: "Back" }).click();
  await capture("unsaved-changes");
});

scene("no groups", async ({ app, openScene, capture }) => {
  await openScene("empty");
  await app.getByRole("tab", { name: "Groups" }).click();
  await app.getByRole("button", { name: "Create Family" }).waitFor();
  await capture("groups-empty");

  await app.getByRole("button", { name: "Create Family" }).click();
  await app.getByRole("button", { name: /^Family/ }).click();
  await app.getByRole("heading", { name: "No one in this group yet" }).waitFor();
  await capture("group-empty");
  await app.getByRole("button", { name: "Back" }).click();

  await app.getByRole("button", { name: "New group" }).click();
  await app.getByRole("textbox", { name: "Group name" }).fill("family");
  await app.getByRole("button", { name: "Create group" }).click();
  await app.getByRole("alert").waitFor();
  await capture("groups-duplicate-name");
});
