/** Fails when `npm run generate` changes a generated file. */
import { execSync } from "node:child_process";
import { readdirSync, readFileSync } from "node:fs";
import { join } from "node:path";

const clientDirectory = "apps/mobile/src/api/generated";
const files = [
  "apps/api/openapi.yaml",
  "apps/api/internal/openapi/openapi.gen.go",
  ...readdirSync(clientDirectory).map((fileName) => join(clientDirectory, fileName)),
];

const contentsBefore = files.map((file) => readFileSync(file, "utf8"));
execSync("npm run --silent generate", { stdio: "inherit" });
const staleFiles = files.filter(
  (file, index) => readFileSync(file, "utf8") !== contentsBefore[index],
);
if (staleFiles.length > 0) {
  throw new Error(
    `These files were out of date and have been regenerated: ${staleFiles.join(", ")}`,
  );
}
