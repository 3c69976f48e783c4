import { execFileSync } from "node:child_process";
import fs from "node:fs";
import os from "node:os";
import path from "node:path";

export const PROJECT_ROOT = path.join(__dirname, "../..");

const PREBUILD_INPUTS = ["app.json", "package.json", "assets", "plugins"];

/** Generates the iOS and Android projects in a new temporary directory, and returns its path. */
export function prebuildProject(): string {
  const directory = fs.mkdtempSync(path.join(os.tmpdir(), "afterword-prebuild-"));
  for (const input of PREBUILD_INPUTS) {
    fs.cpSync(path.join(PROJECT_ROOT, input), path.join(directory, input), { recursive: true });
  }
  fs.symlinkSync(path.join(PROJECT_ROOT, "node_modules"), path.join(directory, "node_modules"), "junction");
  execFileSync(process.execPath, [require.resolve("expo/bin/cli"), "prebuild", "--no-install"], {
    cwd: directory,
    env: { ...process.env, CI: "1", EXPO_OFFLINE: "1", EXPO_NO_TELEMETRY: "1" },
    stdio: "pipe",
  });
  return directory;
}
