import js from "@eslint/js";
import reactHooks from "eslint-plugin-react-hooks";
import { defineConfig, globalIgnores } from "eslint/config";
import globals from "globals";
import tseslint from "typescript-eslint";

/** Forbids some imports in some files, so that the layers point one way. Tests are exempt. */
const forbid = (files, message, group, ignores = []) => ({
  files,
  ignores: ["**/*.test.*", ...ignores],
  rules: { "no-restricted-imports": ["error", { patterns: [{ group, message }] }] },
});

const layers = (...names) => names.map((name) => `**/${name}/**`);
const phonePackages = [
  "expo-camera",
  "expo-document-picker",
  "expo-file-system",
  "expo-haptics",
  "expo-location",
  "expo-secure-store",
  "expo-sharing",
  "react-native-webview",
  "@react-native-community/*",
];

export default defineConfig(
  globalIgnores(["**/dist/", "**/.expo/", ".demo/"]),
  js.configs.recommended,
  tseslint.configs.strict,
  {
    languageOptions: { globals: globals.node },
    rules: {
      eqeqeq: "error",
      "@typescript-eslint/consistent-type-imports": "error",
      "@typescript-eslint/no-unused-vars": ["error", { ignoreRestSiblings: true }],
      "@typescript-eslint/no-invalid-void-type": "off",
    },
  },
  {
    // Metro, Babel, Tailwind and Jest load their configuration and mocks through require.
    files: ["client/**/*.js", "client/**/*.test.*", "client/src/testing/**"],
    rules: { "@typescript-eslint/no-require-imports": "off" },
  },
  { files: ["**/*.test.*"], rules: { "@typescript-eslint/no-non-null-assertion": "off" } },
  {
    files: ["client/**/*.{ts,tsx}"],
    plugins: { "react-hooks": reactHooks },
    rules: { "react-hooks/rules-of-hooks": "error", "react-hooks/exhaustive-deps": "error" },
  },
  forbid(["contract/src/**"], "The contract does no I/O.", ["node:*", "@library-patron/*"]),
  forbid(["server/src/rules/**"], "Rules are pure: no database, no HTTP.", [
    "kysely",
    "fastify",
    ...layers("routes", "adapters", "controllers", "catalogue", "models", "jobs", "cli"),
  ]),
  forbid(["server/src/models/**"], "Models know nothing of the layers above them.", [
    "fastify",
    ...layers("routes", "adapters", "controllers", "jobs", "cli"),
  ]),
  forbid(["server/src/{controllers,catalogue}/**"], "Controllers know nothing of HTTP.", [
    "fastify",
    ...layers("routes", "adapters", "jobs", "cli"),
  ]),
  forbid(["server/src/{routes,adapters}/**"], "Reach the database through a controller.", [
    "kysely",
    ...layers("models", "cli"),
  ]),
  forbid(
    ["client/src/**"],
    "Reach the server through services/ and the phone through device/.",
    ["axios", ...phonePackages],
    ["client/src/{services,device,testing}/**"],
  ),
  forbid(["client/src/services/**"], "Reach the phone through device/.", phonePackages),
);
