import { scene } from "./scene";

scene("people", async ({ app, openScene, capture }) => {
  await openScene("sample");
  await app.getByRole("heading", { name: "People" }).waitFor();
  await capture("people");
});
