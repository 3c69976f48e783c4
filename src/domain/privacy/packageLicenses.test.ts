import { PACKAGE_LICENSES } from "./packageLicenses";
import { collectLicenses } from "../../../scripts/licenses/collectLicenses";

test("licenses.json equals the output of `npm run generate:licenses`", () => {
  expect(PACKAGE_LICENSES).toEqual(collectLicenses());
});
