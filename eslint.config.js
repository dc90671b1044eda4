import js from "@eslint/js";
import expo from "eslint-config-expo/flat.js";
import { defineConfig, globalIgnores } from "eslint/config";
import globals from "globals";
import typescript from "typescript-eslint";

const APP = "apps/frontend/src";
const TESTS = ["**/*.test.{ts,tsx}", "**/test/**", "e2e/**"];

const ban = (group, message) => ({ group, message });

const DEV = ban(
  ["@bandstand/dev-*", "**/dev/**"],
  "The dev entries hand stand-ins in; product code never imports them.",
);
const APPS = ban(
  ["@bandstand/backend", "@bandstand/frontend"],
  "Shared packages sit below both apps.",
);
const NATIVE = ban(
  ["react", "react-native*", "@react-native*", "expo*", "**/platform/**"],
  "Stores run in Node too. Take the ability from Services.",
);
const SCREENS = ban(
  ["**/components/**", "**/app/**"],
  "Imports run one way: routes, components, stores, client.",
);
const ALL_ICONS = {
  name: "phosphor-react-native",
  allowTypeImports: true,
  message: "Import one icon from phosphor-react-native/src/icons.",
};
const RAW_TEXT = {
  name: "react-native",
  importNames: ["Text", "TextInput", "Alert"],
  allowTypeImports: true,
  message: "Use the kit's, which follows the theme and the text size.",
};

const restrictImports = (files, patterns, paths = []) => ({
  files,
  ignores: TESTS,
  rules: {
    "@typescript-eslint/no-restricted-imports": ["error", { patterns, paths }],
  },
});

const WORDED_PROPS =
  /^(title|subtitle|description|text|hint|tooltip|.*[lL]abel)$/;

const NOT_ON_HERMES = "Hermes lacks this, so it would fail on phones.";
const MISSING_FROM_INTL = [
  "RelativeTimeFormat",
  "Segmenter",
  "ListFormat",
  "DisplayNames",
  "Locale",
];

export default defineConfig(
  globalIgnores(["**/{dist,data,.cache,.expo,ios,android,test-results}/"]),
  js.configs.recommended,
  expo,
  {
    files: ["**/*.{ts,tsx}"],
    extends: [
      typescript.configs.strictTypeChecked,
      typescript.configs.stylisticTypeChecked,
    ],
    languageOptions: { parserOptions: { projectService: true } },
    rules: {
      "@typescript-eslint/consistent-type-imports": "error",
      "@typescript-eslint/no-confusing-void-expression": [
        "error",
        { ignoreArrowShorthand: true },
      ],
      "@typescript-eslint/no-unused-vars": [
        "error",
        { argsIgnorePattern: "^_", ignoreRestSiblings: true },
      ],
      "@typescript-eslint/restrict-template-expressions": [
        "error",
        { allowNumber: true },
      ],
    },
  },
  {
    files: ["{apps,packages}/**/*.ts"],
    ignores: TESTS,
    rules: { "@typescript-eslint/explicit-module-boundary-types": "error" },
  },
  {
    // Tests and tool settings are outside every tsconfig.
    files: [...TESTS, "**/*.config.ts"],
    extends: [typescript.configs.disableTypeChecked],
  },
  { files: ["**/*.js"], languageOptions: { globals: globals.node } },
  {
    settings: {
      "import/resolver": { typescript: true },
      "import/ignore": ["node_modules"],
    },
    // Cycles are left to knip, which finds them in seconds; import/no-cycle takes minutes.
    rules: {
      eqeqeq: ["error", "smart"],
    },
  },
  {
    // tsc proves these for the source, and ESLint would parse every import again to do so.
    files: ["**/*.{ts,tsx}"],
    ignores: [...TESTS, "**/*.config.ts"],
    rules: {
      "import/namespace": "off",
      "import/default": "off",
      "import/no-named-as-default-member": "off",
    },
  },
  { files: ["{apps,packages}/*/src/**"], rules: { "no-console": "error" } },

  restrictImports(["apps/**/*.{ts,tsx}"], [DEV], [ALL_ICONS]),
  restrictImports(["packages/**/*.ts"], [DEV, APPS, NATIVE]),
  restrictImports([`${APP}/stores/**/*.ts`], [DEV, NATIVE, SCREENS]),
  restrictImports(
    [`${APP}/{ui,platform}/**/*.{ts,tsx}`],
    [DEV, SCREENS],
    [ALL_ICONS],
  ),
  restrictImports(
    [`${APP}/{app,components}/**/*.{ts,tsx}`],
    [DEV],
    [ALL_ICONS, RAW_TEXT],
  ),
  {
    files: [`${APP}/**/*.tsx`],
    ignores: TESTS,
    rules: {
      "no-restricted-syntax": [
        "error",
        ...[
          "JSXText[value=/[A-Za-z]/]",
          `JSXAttribute[name.name=${WORDED_PROPS}] > Literal[value=/[A-Za-z]/]`,
        ].map((selector) => ({ selector, message: "Words come from i18n." })),
      ],
    },
  },
  {
    files: [`${APP}/**/*.{ts,tsx}`, "packages/**/*.ts"],
    ignores: [...TESTS, "**/*.web.{ts,tsx}"],
    rules: {
      "no-restricted-globals": [
        "error",
        { name: "crypto", message: NOT_ON_HERMES },
        { name: "WebAssembly", message: NOT_ON_HERMES },
        { name: "fetch", message: "Go through the typed client." },
      ],
      "no-restricted-properties": [
        "error",
        ...[
          ...MISSING_FROM_INTL.map((property) => ({
            object: "Intl",
            property,
          })),
          { object: "Array", property: "fromAsync" },
          { object: "Object", property: "groupBy" },
          { object: "Map", property: "groupBy" },
          { property: "toSorted" },
        ].map((entry) => ({ ...entry, message: NOT_ON_HERMES })),
      ],
    },
  },
);
