import { scene } from "./scene";

scene("onboarding", async ({ app, controlPanel, openScene, capture }) => {
  await openScene("freshInstall");
  await controlPanel.getByRole("button", { name: "Require a language download" }).click();

  for (const [index, title] of [
    "Say it while it’s fresh",
    "It remembers for you",
    "Get a gentle nudge",
  ].entries()) {
    // A trial click waits for the page to stop scrolling.
    await app.getByRole("heading", { name: title }).click({ trial: true });
    await capture(`onboarding-${index + 1}`);
    await app.getByRole("button", { name: "Continue" }).click();
  }

  await capture("onboarding-microphone");
  await app.getByRole("button", { name: "Allow microphone" }).click();
  await capture("onboarding-speech");
  await app.getByRole("button", { name: "Allow speech recognition" }).click();
  await capture("onboarding-language-download");
  await app.getByRole("button", { name: /^Download/ }).click();
  await capture("onboarding-language-downloading");
  await app.getByRole("button", { name: "Continue" }).click();
  await capture("onboarding-notifications");
});
