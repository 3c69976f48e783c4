import { scene } from "./scene";

scene("sync with iCloud", async ({ page, app, controlPanel, openScene, capture }) => {
  await openScene("sample");
  await page.goto("/sync");
  await app.getByRole("heading", { name: "Synced" }).waitFor();
  await capture("sync-synced");

  await controlPanel.getByLabel("Airplane mode").check();
  await controlPanel.getByRole("button", { name: "Load sample people" }).click();
  await app.getByText("Waiting for a connection").waitFor();
  await capture("sync-offline");

  await controlPanel.getByLabel("Cloud drive").selectOption("full");
  await controlPanel.getByLabel("Airplane mode").uncheck();
  await app.getByText("Cloud storage full").waitFor();
  await capture("sync-full");

  await controlPanel.getByLabel("Cloud drive").selectOption("unavailable");
  await app.getByText("Data stays on this device only").waitFor();
  await capture("sync-off");

  await controlPanel.getByLabel("Cloud location").selectOption("otherICloud");
  await controlPanel.getByLabel("Cloud drive").selectOption("available");
  await app.getByRole("button", { name: "Use the new account" }).click();
  await capture("sync-account-changed");
});

scene("sync with a directory", async ({ page, app, controlPanel, openScene, capture }) => {
  await openScene("empty");
  await page.goto("/sync");
  await controlPanel.getByLabel("Cloud drive").selectOption("unavailable");
  await controlPanel.getByLabel("Cloud location").selectOption("cloudDirectory");
  await app.getByRole("button", { name: "Choose a folder" }).waitFor();
  await capture("sync-directory-off");

  await app.getByRole("button", { name: "Choose a folder" }).click();
  await app.getByRole("heading", { name: "Synced" }).waitFor();
  await capture("sync-directory");

  await app.getByRole("button", { name: "Change folder" }).click();
  await capture("sync-directory-change");

  await controlPanel.getByLabel("Cloud location").selectOption("localDirectory");
  await app.getByRole("button", { name: "Choose a new folder" }).click();
  await app.getByText("This folder is on your phone").waitFor();
  await capture("sync-directory-local");

  await controlPanel.getByLabel("Cloud drive").selectOption("accessLost");
  await app.getByText("Can’t open your folder").waitFor();
  await app.getByRole("button", { name: "Disconnect folder" }).click();
  await capture("sync-directory-disconnect");
});

scene("delete all data", async ({ page, app, controlPanel, openScene, capture }) => {
  await openScene("sample");
  await page.goto("/delete-data");
  await app.getByText("Your cloud copy").waitFor();
  await capture("delete-data");

  await controlPanel.getByLabel("Airplane mode").check();
  await app.getByRole("button", { name: "Delete everything" }).click();
  await app.getByRole("alert").waitFor();
  await capture("delete-data-unconfirmed");

  await app.getByLabel("Type DELETE to confirm").fill("DELETE");
  await app.getByRole("button", { name: "Delete everything" }).click();
  await app.getByText("Deleted from this phone").waitFor();
  await capture("delete-data-offline");

  await controlPanel.getByLabel("Airplane mode").uncheck();
  await app.getByText("Everything is deleted").waitFor();
  await capture("delete-data-done");
});
