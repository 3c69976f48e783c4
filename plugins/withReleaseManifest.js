const { withDangerousMod } = require("expo/config-plugins");
const fs = require("node:fs/promises");
const path = require("node:path");

/**
 * Adds releaseManifest.xml to the `release` source set, which takes priority over the main and library manifests.
 * `android.blockedPermissions` would also affect debug builds, which need INTERNET to reach Metro.
 */
module.exports = function withReleaseManifest(config) {
  return withDangerousMod(config, [
    "android",
    async (modConfig) => {
      const directory = path.join(modConfig.modRequest.platformProjectRoot, "app/src/release");
      await fs.mkdir(directory, { recursive: true });
      await fs.copyFile(
        path.join(__dirname, "releaseManifest.xml"),
        path.join(directory, "AndroidManifest.xml"),
      );
      return modConfig;
    },
  ]);
};
