import { writeFileSync } from "node:fs";

import { collectLicenses } from "./licenses/collectLicenses";

writeFileSync("src/domain/privacy/licenses.json", `${JSON.stringify(collectLicenses(), null, 2)}\n`);
