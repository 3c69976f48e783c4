// Exports the production bundle for iOS and Android, and fails if either contains a file from dev/ or test/.
import { execFileSync } from "node:child_process";
import { readdirSync, readFileSync } from "node:fs";
import { join } from "node:path";

const OUTPUT_DIRECTORY = "dist";
const PLATFORMS = ["ios", "android"];
const EXPECTED_SOURCE = "/src/registerApp.tsx";
const FORBIDDEN_SOURCE_PATTERN = /^\/(dev|test|node_modules\/afterword-dev)\//;

function readBundledSources(platform: string): string[] {
  const directory = join(OUTPUT_DIRECTORY, "_expo/static/js", platform);
  return readdirSync(directory)
    .filter((fileName) => fileName.endsWith(".map"))
    .flatMap((fileName) => JSON.parse(readFileSync(join(directory, fileName), "utf8")).sources);
}

function checkBundle(platform: string): void {
  const sources = readBundledSources(platform);
  // Without this, a change in the format of source paths would make the check below pass on anything.
  if (!sources.includes(EXPECTED_SOURCE))
    throw new Error(`Source map lacks ${EXPECTED_SOURCE}: platform=${platform}`);

  const forbiddenSources = sources.filter((source) => FORBIDDEN_SOURCE_PATTERN.test(source));
  if (forbiddenSources.length > 0) {
    throw new Error(
      `Development files in a production bundle: platform=${platform}, sources=${forbiddenSources}`,
    );
  }
  console.log(`${platform}: ${sources.length} modules, none from dev/ or test/`);
}

const platformOptions = PLATFORMS.flatMap((platform) => ["--platform", platform]);
// The Hermes compiler has no build for Linux on Arm.
const bytecodeOptions = process.platform === "linux" && process.arch === "arm64" ? ["--no-bytecode"] : [];
execFileSync(
  "npx",
  [
    "expo",
    "export",
    "--source-maps",
    "--output-dir",
    OUTPUT_DIRECTORY,
    ...platformOptions,
    ...bytecodeOptions,
  ],
  { stdio: "inherit" },
);
PLATFORMS.forEach(checkBundle);
