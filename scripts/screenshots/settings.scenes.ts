import { scene } from "./scene";

scene("settings", async ({ app, controlPanel, openScene, capture }) => {
  async function captureSheet(rowName: RegExp, name: string): Promise<void> {
    await app.getByRole("button", { name: rowName }).click();
    await capture(name);
    await app.getByRole("button", { name: "Close" }).click();
  }

  await openScene("empty");
  await app.getByRole("tab", { name: "Settings" }).click();
  await app.getByRole("switch", { name: "Lock with Face ID" }).waitFor();
  await capture("settings");
  await captureSheet(/^Birthday lead time/, "settings-lead-time");
  await captureSheet(/^Time of day/, "settings-time");
  await captureSheet(/^Dictation language/, "settings-language");

  await controlPanel.getByRole("button", { name: "Require a language download" }).click();
  await controlPanel.getByLabel("Unlock method").selectOption("none");
  await captureSheet(/^Dictation language/, "settings-language-download");
  await app.getByRole("switch", { name: /^App lock/ }).click();
  await app.getByRole("button", { name: "Delete all data" }).scrollIntoViewIfNeeded();
  await capture("settings-no-passcode");

  await controlPanel.getByLabel("Unlock method").selectOption("faceId");
  await app.getByRole("switch", { name: "Lock with Face ID" }).click();
  await app.getByRole("switch", { name: "Lock with Face ID", checked: true }).waitFor();
  await controlPanel.getByLabel("App switcher open").check();
  await capture("app-switcher-cover");
  await controlPanel.getByLabel("App in background").check();
  await app.getByRole("button", { name: "Unlock with Face ID" }).waitFor();
  await capture("app-lock");
});

scene("privacy", async ({ app, openScene, capture }) => {
  await openScene("empty");
  await app.getByRole("tab", { name: "Settings" }).click();
  await app.getByRole("button", { name: "What’s stored where" }).click();
  await capture("privacy");
  await app.getByRole("button", { name: "Open-source licences" }).scrollIntoViewIfNeeded();
  await capture("privacy-about");
  await app.getByRole("button", { name: "Open-source licences" }).click();
  await capture("licenses");
  await app.getByRole("button", { name: /^@gorhom\/portal/ }).click();
  await capture("licenses-text");
});
