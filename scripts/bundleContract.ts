/** Joins the per-feature files of apps/api/contract into apps/api/openapi.yaml. */
import { readdirSync, readFileSync, writeFileSync } from "node:fs";
import { join } from "node:path";
import { parse, stringify } from "yaml";

type Section = Record<string, unknown>;
type Parameter = { in?: string; explode?: boolean; schema?: { format?: string } };
type Operation = {
  "x-roles": string[];
  parameters?: Parameter[];
  responses: Section;
  security?: [];
};
type Fragment = {
  paths?: Record<string, Record<string, Operation>>;
  components?: Record<string, Section>;
};

const apiDirectory = join(__dirname, "../apps/api");
const contractDirectory = join(apiDirectory, "contract");
const baseFileName = "base.yaml";

function readFragment(fileName: string): Fragment {
  return parse(readFileSync(join(contractDirectory, fileName), "utf8")) as Fragment;
}

function mergeSection(target: Section, source: Section, fileName: string) {
  for (const [key, value] of Object.entries(source)) {
    if (key in target) throw new Error(`${fileName} defines ${key}, which another file defines`);
    target[key] = value;
  }
}

function addSharedDefinitions(operation: Operation) {
  operation.responses.default = { $ref: "#/components/responses/Error" };
  if (operation["x-roles"].includes("public")) operation.security = [];
  // The Go binder reads an exploded civil.Date as an object, and so ignores the parameter.
  for (const parameter of operation.parameters ?? []) {
    if (parameter.in === "query" && parameter.schema?.format === "date") parameter.explode = false;
  }
}

const { components = {}, ...base } = readFragment(baseFileName);
const paths: NonNullable<Fragment["paths"]> = {};

for (const fileName of readdirSync(contractDirectory).sort()) {
  if (fileName === baseFileName) continue;
  const fragment = readFragment(fileName);
  mergeSection(paths, fragment.paths ?? {}, fileName);
  for (const [name, section] of Object.entries(fragment.components ?? {})) {
    mergeSection((components[name] ??= {}), section, fileName);
  }
}
Object.values(paths)
  .flatMap((operationsByMethod) => Object.values(operationsByMethod))
  .forEach(addSharedDefinitions);

writeFileSync(
  join(apiDirectory, "openapi.yaml"),
  "# Joined from contract/*.yaml by `npm run generate`. Edit those files.\n" +
    stringify({ ...base, paths, components }, { aliasDuplicateObjects: false }),
);
