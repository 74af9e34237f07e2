import js from "@eslint/js";
import reactHooks from "eslint-plugin-react-hooks";
import { defineConfig } from "eslint/config";
import typescript from "typescript-eslint";

const devImports = {
  group: ["@dev/*", "**/dev/*"],
  message: "Production code never imports dev/.",
};
const featureInternals = {
  regex: "^@/features/[^/]+/(?!strings$)",
  message: "Import another feature through its index.ts.",
};
const anyFeature = { group: ["@/features/*"], message: "Shared layers import no feature." };
const iconRoot = {
  name: "lucide-react-native",
  allowTypeImports: true,
  message: "Import lucide-react-native/icons/<name>; the root bundles every icon.",
};

function restrictImports(files, patterns) {
  return {
    files,
    ignores: ["**/*.test.*"],
    rules: {
      "@typescript-eslint/no-restricted-imports": ["error", { paths: [iconRoot], patterns }],
    },
  };
}

export default defineConfig(
  { ignores: ["**/generated/", "**/dist/", "**/.expo/", ".data/", "**/test-results/"] },
  js.configs.recommended,
  {
    files: ["**/*.{ts,tsx,mts}"],
    extends: [typescript.configs.recommendedTypeChecked],
    languageOptions: { parserOptions: { projectService: true } },
    rules: {
      "@typescript-eslint/no-unused-vars": [
        "error",
        { ignoreRestSiblings: true, argsIgnorePattern: "^_" },
      ],
    },
  },
  {
    files: ["**/*.js"],
    languageOptions: { sourceType: "commonjs", globals: { __dirname: "readonly" } },
  },
  { files: ["apps/mobile/**/*.{ts,tsx}"], extends: [reactHooks.configs.flat.recommended] },
  // Playwright reads a fixture's dependencies from its first parameter's pattern.
  { files: ["tests/e2e/**"], rules: { "no-empty-pattern": "off" } },
  restrictImports(
    ["apps/mobile/{app,src}/**/*.{ts,tsx}", "apps/mobile/index.tsx"],
    [devImports, featureInternals],
  ),
  restrictImports(
    ["apps/mobile/src/{api,components,formatting,live,offline,services,session}/**/*.{ts,tsx}"],
    [devImports, anyFeature],
  ),
);
