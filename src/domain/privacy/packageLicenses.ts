import licenses from "./licenses.json";

export interface PackageLicense {
  name: string;
  /** An SPDX expression. */
  license: string;
  /** Empty when the package is published without a license file. */
  text: string;
}

/** Written by `npm run generate:licenses`. */
export const PACKAGE_LICENSES: PackageLicense[] = licenses;
