import type { Locator } from "@playwright/test";

import { scene } from "./scene";

function clickButton(app: Locator, name: string | RegExp): Promise<void> {
  return app.getByRole("button", { name, exact: true }).first().click();
}

async function openPerson(app: Locator, givenName: string): Promise<void> {
  await app.getByRole("searchbox").fill(givenName);
  await app.getByRole("heading", { name: "Best match" }).waitFor();
  await clickButton(app, new RegExp(`^${givenName}`));
  await app.getByRole("button", { name: `Record about ${givenName}` }).waitFor();
}

scene("person detail", async ({ app, openScene, capture }) => {
  await openScene("sample");
  await openPerson(app, "Lena");
  await capture("person");

  await clickButton(app, /^Coming up/);
  await capture("person-coming-up");
  await clickButton(app, "Close");

  await clickButton(app, /^Edit Send the podcast/);
  await capture("person-follow-up");
  await clickButton(app, "Close");

  await clickButton(app, /^Edit Works as a night nurse/);
  await capture("person-fact");
  await clickButton(app, "Close");

  await clickButton(app, "More");
  await capture("person-menu");
  await clickButton(app, "Delete person");
  await capture("person-delete");
});

scene("person notes", async ({ app, openScene, capture }) => {
  await openScene("sample");
  await openPerson(app, "Lena");
  await app.getByRole("heading", { name: "Notes" }).evaluate((heading) => heading.scrollIntoView());
  await capture("person-notes");

  await clickButton(app, /^Note options/);
  await capture("note-menu");
  await clickButton(app, "Edit the text");
  await capture("note-edit");
  await clickButton(app, "Close");

  await clickButton(app, /^Note options/);
  await clickButton(app, "Delete note");
  await app.getByRole("switch").waitFor();
  await capture("note-delete");
  await clickButton(app, "Cancel");

  await clickButton(app, /^Note options/);
  await clickButton(app, "Move to someone else");
  await app.getByRole("button", { name: /^Tomás/ }).waitFor();
  await capture("note-move-picker");
  await clickButton(app, /^Tomás/);
  await app.getByText(/^What came from it/).waitFor();
  await capture("note-move");
});

scene("person after a trip", async ({ app, controlPanel, openScene, capture }) => {
  await openScene("sample");
  await openPerson(app, "Lena");
  await clickButton(app, "Add a photo");
  await capture("person-photo-menu");
  await clickButton(app, "Take a photo");

  await clickButton(app, "More");
  await clickButton(app, /^Keep in touch/);
  await app.getByRole("radio", { name: "Every month" }).click();
  await app.getByRole("button", { name: /^Keep in touch, Every month/ }).waitFor();
  await controlPanel.getByLabel("Clock").fill("2027-01-25T12:00");
  await app.getByText(/ask how it went/).waitFor();
  await app.getByRole("status").waitFor({ state: "detached" });
  await capture("person-after-trip");

  await app.getByRole("checkbox", { name: /^Send the podcast/ }).click();
  await clickButton(app, "1 done");
  await capture("person-follow-up-done");
});

scene("person paused and merged", async ({ app, openScene, capture }) => {
  await openScene("sample");
  await openPerson(app, "Tomás");
  await clickButton(app, "More");
  await clickButton(app, "Pause reminders");
  await capture("person-pause");
  await clickButton(app, "Pause reminders");
  await app.getByRole("button", { name: /^Reminders, Paused/ }).waitFor();
  await capture("person-paused");

  await clickButton(app, "More");
  await clickButton(app, "Merge with a duplicate");
  await clickButton(app, /^Dad/);
  await app.getByRole("heading", { name: "Which name?" }).waitFor();
  await capture("person-merge");
});

scene("person form", async ({ app, openScene, capture }) => {
  await openScene("sample");
  await openPerson(app, "Lena");
  await clickButton(app, "Edit");
  await app.getByRole("checkbox", { name: "Family" }).waitFor();
  await capture("person-edit");
});

scene("new person", async ({ app, openScene, capture }) => {
  await openScene("empty");
  await clickButton(app, "Add manually");
  await clickButton(app, "Save");
  await capture("person-new-error");

  await app.getByRole("textbox", { name: "Name", exact: true }).fill("Mia");
  await clickButton(app, "Save");
  await app.getByText("No notes yet").waitFor();
  await capture("person-empty");

  await clickButton(app, "Add birthday");
  await app.getByRole("textbox", { name: "Day" }).fill("31");
  await clickButton(app, /^Month/);
  await app.getByRole("radio", { name: "February" }).click();
  await clickButton(app, "Save birthday");
  await capture("person-birthday-error");
});

scene("deleted person", async ({ page, app, controlPanel, openScene, capture }) => {
  await openScene("sample");
  await controlPanel.getByRole("button", { name: "Receive a note for a deleted person" }).click();
  await app.getByText("1 note needs a person").waitFor();
  await capture("unassigned-card");
  await clickButton(app, "See the note");
  await capture("unassigned-notes");

  await page.goto("/people/deleted");
  await app.getByRole("button", { name: "Go to People" }).waitFor();
  await capture("person-missing");
});
