import type { Locator } from "@playwright/test";

/** Records `spokenText` and taps Stop. The draft's screen opens next. */
export async function recordNote(app: Locator, spokenText: string) {
  await app.page().getByLabel("The next recording says").fill(spokenText);
  await app.getByRole("button", { name: "Record a note" }).click();
  await app.getByRole("button", { name: "Stop" }).click();
}

/** Taps Save in Review, and resolves on Person detail. */
export async function saveReview(app: Locator) {
  await app.getByRole("button", { name: "Save", exact: true }).click();
  await app.getByRole("button", { name: /^Record about/ }).waitFor();
}
