import js from "@eslint/js";
import reactHooks from "eslint-plugin-react-hooks";
import { defineConfig, globalIgnores } from "eslint/config";
import globals from "globals";
import typescript from "typescript-eslint";

const TEST_FILES = ["**/__tests__/**", "**/*.spec.ts"];

const BARREL_IMPORTS = ["lucide-react-native", "date-fns"].map((name) => ({
  name,
  allowTypeImports: true,
  message: "Import the single module: Metro takes minutes on this barrel file.",
}));
const DEV_IMPORTS = { regex: "^(\\.\\./)+dev/", message: "dev/ never ships." };
const NATIVE_IMPORTS = {
  regex: "^(\\.{1,2}/)+native/",
  message: "Only index.js imports adapters. Use useServices().",
};
const FEATURE_IMPORTS = {
  regex: "^(\\.\\./)+features/",
  message: "Shared code imports no feature.",
};
const REACT_IMPORTS = {
  regex: "^react(-native.*|-i18next)?$",
  message: "domain/ holds pure functions.",
};

function restrictImports(files, patterns) {
  return {
    files,
    ignores: TEST_FILES,
    rules: {
      "no-restricted-imports": ["error", { paths: BARREL_IMPORTS, patterns }],
    },
  };
}

// Node has these APIs, so no test would notice that the phone lacks them.
const HERMES_MESSAGE = "Hermes does not implement this API fully.";
const hermesRestrictions = {
  files: ["src/**"],
  ignores: TEST_FILES,
  rules: {
    "no-restricted-globals": [
      "error",
      ...[
        "crypto",
        "structuredClone",
        "TextDecoder",
        "URL",
        "URLSearchParams",
      ].map((name) => ({ name, message: HERMES_MESSAGE })),
    ],
    "no-restricted-properties": [
      "error",
      ...[
        { property: "toSorted" },
        { object: "Object", property: "groupBy" },
        { object: "Map", property: "groupBy" },
        { object: "Intl", property: "RelativeTimeFormat" },
        { object: "Intl", property: "ListFormat" },
        { object: "Intl", property: "DisplayNames" },
        { object: "Intl", property: "Segmenter" },
        { object: "Intl", property: "Locale" },
      ].map((restriction) => ({ ...restriction, message: HERMES_MESSAGE })),
      {
        property: "localeCompare",
        message: "Slow on Hermes. Reuse one Intl.Collator.",
      },
    ],
  },
};

export default defineConfig(
  globalIgnores([
    ".artifacts",
    "android",
    "ios",
    "server",
    "src/core/api/generated",
  ]),
  js.configs.recommended,
  {
    files: ["**/*.{js,mjs}"],
    languageOptions: { globals: globals.node },
  },
  {
    files: ["**/*.{ts,tsx}"],
    extends: [
      typescript.configs.recommended,
      reactHooks.configs.flat.recommended,
    ],
    rules: {
      eqeqeq: "error",
      "@typescript-eslint/consistent-type-imports": "error",
      "@typescript-eslint/no-unused-vars": [
        "error",
        { ignoreRestSiblings: true },
      ],
    },
  },
  {
    files: ["{src,dev}/**/*.{ts,tsx}"],
    ignores: TEST_FILES,
    languageOptions: { parserOptions: { projectService: true } },
    rules: {
      "@typescript-eslint/explicit-function-return-type": [
        "error",
        { allowExpressions: true },
      ],
      "@typescript-eslint/no-floating-promises": "error",
      "@typescript-eslint/no-non-null-assertion": "error",
      "@typescript-eslint/switch-exhaustiveness-check": [
        "error",
        { considerDefaultExhaustiveForUnions: true },
      ],
    },
  },
  restrictImports(["src/**"], [DEV_IMPORTS, NATIVE_IMPORTS]),
  restrictImports(
    ["src/{core,components,theme,i18n,native}/**"],
    [DEV_IMPORTS, NATIVE_IMPORTS, FEATURE_IMPORTS],
  ),
  restrictImports(
    ["src/features/*/domain/**"],
    [DEV_IMPORTS, NATIVE_IMPORTS, REACT_IMPORTS],
  ),
  hermesRestrictions,
);
