import { scene } from "./scene";

scene("reminders", async ({ app, openScene, capture }) => {
  await openScene("sample");
  await app.getByRole("tab", { name: "Reminders" }).click();
  await app.getByRole("checkbox").first().waitFor();
  await capture("reminders");

  await app.getByRole("checkbox").first().click();
  await app.getByRole("button", { name: "Undo" }).waitFor();
  await app.getByRole("radio", { name: /^Wednesday/ }).click();
  await capture("reminders-day-selected");
});

scene("reminder options", async ({ app, openScene, capture }) => {
  await openScene("sample");
  await app.getByRole("tab", { name: "Reminders" }).click();
  await app.getByRole("button", { name: /^Options for .* turns 34/ }).click();
  await capture("reminder-menu");

  await app.getByRole("button", { name: "Delete", exact: true }).click();
  await capture("reminder-delete");
});

scene("add reminder", async ({ app, openScene, capture }) => {
  await openScene("sample");
  await app.getByRole("tab", { name: "Reminders" }).click();
  await app.getByRole("button", { name: "Add reminder" }).click();
  await app.getByRole("radio", { name: "Milestone" }).click();
  await capture("reminder-add");

  await app.getByRole("button", { name: "Save reminder" }).click();
  await capture("reminder-add-errors");

  await app.getByRole("radio", { name: "Birthday" }).click();
  await capture("reminder-add-birthday");
});

scene("keep in touch", async ({ app, openScene, capture }) => {
  await openScene("sample");
  await app.getByRole("tab", { name: "Reminders" }).click();
  await app.getByRole("button", { name: /^Overdue/ }).click();
  await app.getByRole("button", { name: "More", exact: true }).click();
  await app.getByRole("button", { name: /Keep in touch/ }).click();
  await capture("reminder-keep-in-touch");
});

scene("no reminders", async ({ app, controlPanel, openScene, capture }) => {
  await openScene("empty");
  await app.getByRole("tab", { name: "Reminders" }).click();
  await app.getByText("Nothing coming up").waitFor();
  await capture("reminders-empty");

  await controlPanel.getByLabel("Notifications permission").selectOption("blocked");
  await app.getByText("Notifications are off").waitFor();
  await capture("reminders-denied");
});
