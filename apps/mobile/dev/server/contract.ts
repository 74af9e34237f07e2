import { readFileSync } from "node:fs";
import { join } from "node:path";
import { parse } from "yaml";

type Definition = {
  operationId: string;
  "x-roles": string[];
  parameters?: { $ref?: string }[];
  requestBody?: { content: Record<string, { schema: { $ref?: string } } | undefined> };
};

export type Route = {
  operationId: string;
  method: string;
  pattern: RegExp;
  roles: string[];
  isList: boolean;
  /** The component name of the JSON request body's schema. */
  bodySchemaName: string | undefined;
};

const contractFile = join(__dirname, "../../../api/openapi.yaml");
const { paths } = parse(readFileSync(contractFile, "utf8")) as {
  paths: Record<string, Record<string, Definition>>;
};

export const routes: Route[] = Object.entries(paths).flatMap(([path, definitionsByMethod]) =>
  Object.entries(definitionsByMethod).map(([method, definition]) => ({
    operationId: definition.operationId,
    method,
    pattern: new RegExp(`^${path.replace(/\{(\w+)\}/g, "(?<$1>[^/]+)")}$`),
    roles: definition["x-roles"],
    isList: !!definition.parameters?.some(({ $ref }) => $ref?.endsWith("/Cursor")),
    bodySchemaName: definition.requestBody?.content["application/json"]?.schema.$ref
      ?.split("/")
      .at(-1),
  })),
);
