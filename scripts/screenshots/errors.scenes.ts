import { scene } from "./scene";

scene("database fails to open", async ({ app, controlPanel, openScene, capture }) => {
  await openScene("empty");
  await controlPanel.getByRole("button", { name: "Restart with a failing database" }).click();
  await app.getByRole("button", { name: "Try again" }).waitFor();
  await capture("error-startup");
});

scene("screen fails to load", async ({ page, app, controlPanel, openScene, capture }) => {
  await openScene("empty");
  // A development build covers the app with Expo's report of each caught error.
  await page.addStyleTag({ content: "#error-overlay, #error-toast { display: none !important }" });
  await app.getByRole("button", { name: "Add manually" }).waitFor();
  await controlPanel.getByLabel("Database fails").check();
  await app.getByRole("tab", { name: "Groups" }).click();
  await app.getByRole("button", { name: "Try again" }).waitFor();
  await capture("error-screen");
});
