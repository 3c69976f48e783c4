import { listDictationLanguages } from "./dictationLanguages";
import { createTestServices } from "../../../test/support/createTestServices";

async function listLanguages(installedLocales: string[], downloadableLocales: string[]) {
  const services = await createTestServices();
  Object.assign(services.transcriber, { installedLocales, downloadableLocales });
  return listDictationLanguages(services);
}

test("locales are sorted by their English name", async () => {
  expect((await listLanguages(["de-DE", "es-ES", "fr-FR"], [])).installedLocales).toEqual([
    "fr-FR",
    "de-DE",
    "es-ES",
  ]);
});

test("the device's locale is suggested when its language is not installed", async () => {
  expect((await listLanguages(["de-DE"], ["en-US", "en-GB"])).suggestedDownload).toBe("en-GB");
});

test("no download is suggested when another variant of the language is installed", async () => {
  expect((await listLanguages(["en-US"], ["en-GB"])).suggestedDownload).toBeNull();
});
