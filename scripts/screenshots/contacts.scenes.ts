import { scene } from "./scene";

scene("contacts", async ({ app, controlPanel, openScene, capture }) => {
  await openScene("sample");
  await controlPanel.getByLabel("Contacts permission").selectOption("blocked");
  await app.getByRole("tab", { name: "Settings" }).click();
  await app.getByRole("button", { name: "Bring in contacts" }).click();
  await capture("contacts-denied");

  await controlPanel.getByLabel("Contacts permission").selectOption("requestable");
  await capture("contacts-permission");
  await controlPanel.getByLabel("Reading contacts fails").check();
  await app.getByRole("button", { name: "Choose from contacts" }).click();
  await capture("contacts-error");

  await controlPanel.getByLabel("Reading contacts fails").uncheck();
  await controlPanel.getByLabel("Limited access").check();
  await controlPanel.getByLabel("One unreadable contact").check();
  await app.getByRole("button", { name: "Try again" }).click();
  await app.getByText("Someone missing?").waitFor();
  await capture("contacts-limited");

  await controlPanel.getByLabel("One unreadable contact").uncheck();
  await app.getByRole("button", { name: "Share more contacts" }).click();
  await app.getByRole("searchbox", { name: "Search contacts" }).fill("Zebedee");
  await capture("contacts-no-match");
  await app.getByRole("button", { name: "Clear search" }).click();
  await app.getByRole("button", { name: "Select all" }).click();
  await capture("contacts");

  await app.getByRole("button", { name: /^Bring in \d+ people/ }).click();
  await capture("contacts-group");
  await app.getByRole("button", { name: "Bring them in" }).click();
  await app.getByRole("button", { name: "See your people" }).waitFor();
  await capture("contacts-done");

  await controlPanel.getByRole("button", { name: "No contacts" }).click();
  await app.getByRole("button", { name: "Back", exact: true }).click();
  await app.getByRole("button", { name: "Bring in contacts" }).click();
  await app.getByText("No contacts to bring in").waitFor();
  await capture("contacts-empty");

  await controlPanel.getByRole("button", { name: /^Slow/ }).click();
  await app.getByRole("button", { name: "Back", exact: true }).click();
  await app.getByRole("button", { name: "Bring in contacts" }).click();
  await capture("contacts-loading");
  await app.getByRole("button", { name: "Select all" }).click();
  await app.getByRole("button", { name: /^Bring in \d+ people/ }).click();
  await app.getByRole("button", { name: "Bring them in" }).click();
  await capture("contacts-progress");
});
