import js from "@eslint/js";
import reactHooks from "eslint-plugin-react-hooks";
import { defineConfig, globalIgnores } from "eslint/config";
import typescript from "typescript-eslint";

const TOOLING = {
  regex: "(^|/)(dev|test|bench|scripts)/",
  message: "Production code imports no tooling.",
};
const FIREBASE = { regex: "^@?firebase(/|$)", message: "Only api/ and services/ import firebase." };
const IMPURE = {
  regex: "^(node:|@?firebase|react|expo)",
  message: "domain/ has no I/O, React or Firebase.",
};
/** Prettier turns a stray space between two elements into `{" "}`. */
const SPACE_OUTSIDE_TEXT = {
  selector:
    ":matches(JSXFragment, JSXElement[openingElement.name.name!='Text']) > :matches(JSXText[value=' '], JSXExpressionContainer[expression.value=' '])",
  message: "React Native renders a string only inside <Text>.",
};

function forbidWorkspaces(...names) {
  return {
    regex: `^@commonkeep/(${names.join("|")})|\\.\\./(${names.join("|")})/`,
    message: "Imports point toward domain/ only.",
  };
}

function restrictImports(files, patterns) {
  return { files, rules: { "no-restricted-imports": ["error", { patterns }] } };
}

export default defineConfig(
  globalIgnores(["**/dist", "**/.expo", ".cache", "screenshots", "app/android", "app/ios"]),
  js.configs.recommended,
  typescript.configs.strict,
  {
    rules: {
      eqeqeq: "error",
      "@typescript-eslint/consistent-type-imports": "error",
      "@typescript-eslint/no-unused-vars": [
        "error",
        { argsIgnorePattern: "^_", ignoreRestSiblings: true },
      ],
    },
  },
  {
    files: ["**/*.tsx", "app/**/*.ts", "admin/**/*.ts"],
    plugins: { "react-hooks": reactHooks },
    rules: { "react-hooks/rules-of-hooks": "error", "react-hooks/exhaustive-deps": "error" },
  },
  {
    files: ["**/*.js"],
    languageOptions: {
      sourceType: "commonjs",
      globals: { __dirname: "readonly", process: "readonly", jest: "readonly" },
    },
    rules: { "@typescript-eslint/no-require-imports": "off" },
  },
  {
    files: ["app/**/*.tsx", "dev/app/**/*.tsx"],
    rules: { "no-restricted-syntax": ["error", SPACE_OUTSIDE_TEXT] },
  },
  restrictImports(["domain/**"], [TOOLING, IMPURE, forbidWorkspaces("app", "functions", "admin")]),
  restrictImports(["functions/**"], [TOOLING, forbidWorkspaces("app", "admin")]),
  restrictImports(["admin/**"], [TOOLING, forbidWorkspaces("app", "functions")]),
  restrictImports(["app/**"], [TOOLING, FIREBASE, forbidWorkspaces("functions", "admin")]),
  restrictImports(
    ["app/src/api/**", "app/src/services/**"],
    [TOOLING, forbidWorkspaces("functions", "admin")],
  ),
  restrictImports(["dev/**"], [forbidWorkspaces("test")]),
  restrictImports(["test/**"], [forbidWorkspaces("dev")]),
);
