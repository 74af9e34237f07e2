/** Exports the production Android and iOS bundles, and checks their size and their sources. */
import { execFileSync } from "node:child_process";
import { readdirSync, readFileSync, statSync } from "node:fs";
import { join } from "node:path";

const maxBundleBytes = 8 * 1024 * 1024;
const platforms = ["android", "ios"];
const appDirectory = join(__dirname, "../apps/mobile");

// Hermes ships no compiler for Linux on Arm, so the JavaScript bundle is checked there instead.
const hasHermesCompiler = !(process.platform === "linux" && process.arch === "arm64");
const bundleExtension = hasHermesCompiler ? ".hbc" : ".js";
const bytecodeOptions = hasHermesCompiler ? [] : ["--no-bytecode"];

const platformOptions = platforms.flatMap((platform) => ["--platform", platform]);
execFileSync("npx", ["expo", "export", ...platformOptions, ...bytecodeOptions, "--source-maps"], {
  cwd: appDirectory,
  env: { ...process.env, EXPO_OFFLINE: "1", EXPO_NO_TELEMETRY: "1" },
  stdio: ["ignore", "ignore", "inherit"],
});

for (const platform of platforms) {
  const directory = join(appDirectory, "dist/_expo/static/js", platform);
  const fileName = readdirSync(directory).find((name) => name.endsWith(bundleExtension));
  if (!fileName) throw new Error(`${directory} holds no ${bundleExtension} bundle`);

  const bundleFile = join(directory, fileName);
  const { sources } = JSON.parse(readFileSync(`${bundleFile}.map`, "utf8")) as {
    sources: string[];
  };
  if (!sources.some((source) => source.includes("apps/mobile/src/"))) {
    throw new Error(`The ${platform} source map names no file of apps/mobile/src`);
  }
  const devSources = sources.filter((source) => source.includes("apps/mobile/dev/"));
  if (devSources.length > 0)
    throw new Error(`The ${platform} bundle contains ${devSources.join(", ")}`);

  const { size } = statSync(bundleFile);
  if (size > maxBundleBytes)
    throw new Error(`The ${platform} bundle has ${size} bytes, expected at most ${maxBundleBytes}`);
  console.log(
    `${platform}: ${(size / 1024 / 1024).toFixed(2)} MB, ${sources.length} modules, none from dev/`,
  );
}
