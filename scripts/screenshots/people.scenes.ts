import { scene } from "./scene";

scene("people and search", async ({ app, openScene, capture }) => {
  await openScene("sample");
  await app.getByRole("button", { name: /^Lena/ }).waitFor();
  await capture("people");

  await app.getByRole("searchbox").fill("ceramics woman from climbing");
  await app.getByRole("heading", { name: "Best match" }).waitFor();
  await capture("people-search");

  await app.getByRole("radio", { name: /^Climbing/ }).click();
  await app.getByRole("searchbox").fill("zebra");
  await app.getByRole("button", { name: "Search everyone" }).waitFor();
  await capture("people-search-empty");
});

scene("no people", async ({ app, openScene, capture }) => {
  await openScene("empty");
  await app.getByRole("button", { name: "Add manually" }).waitFor();
  await capture("people-empty");

  await app.getByRole("button", { name: "Add a person" }).click();
  await capture("people-add-menu");
});
