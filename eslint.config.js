const expoConfig = require("eslint-config-expo/flat");
const { defineConfig, globalIgnores } = require("eslint/config");
const globals = require("globals");

const PURE_MODULES = [
  "./src/lib",
  "./src/calculators",
  "./src/calibration",
  "./src/orb",
  "./src/reports",
  "./src/surveys",
];
const UI_MODULES = ["./app", "./src/components", "./src/hooks", "./src/contexts", "./src/query"];
const IO_MODULES = ["./src/services", "./src/database", "./src/adapters"];

/** Imports point one way: screen, hook, service, then database or adapter. */
const LAYER_ZONES = [
  { target: ["./app", "./src", "./index.js"], from: ["./dev", "./tests", "./benchmarks"] },
  { target: "./src", from: "./app" },
  { target: ["./app", "./src/components", "./src/hooks"], from: IO_MODULES },
  { target: ["./src/services", "./src/database"], from: [...UI_MODULES, "./src/adapters"] },
  { target: ["./src/database", "./src/adapters"], from: "./src/services" },
  { target: PURE_MODULES, from: [...UI_MODULES, ...IO_MODULES] },
];

const HERMES_MESSAGE = "Hermes does not implement this API.";
const HERMES_MISSING_GLOBALS = [
  "crypto",
  "Worker",
  "WebAssembly",
  "structuredClone",
  "Iterator",
  "Buffer",
  "FinalizationRegistry",
  "SharedArrayBuffer",
  "Atomics",
];
const HERMES_MISSING_PROPERTIES = [
  { property: "toSorted" },
  { property: "groupBy" },
  { property: "fromAsync" },
  { property: "withResolvers" },
  { object: "Intl", property: "ListFormat" },
  { object: "Intl", property: "PluralRules" },
  { object: "Intl", property: "RelativeTimeFormat" },
  { object: "Intl", property: "Segmenter" },
  { object: "Intl", property: "DisplayNames" },
  { object: "Intl", property: "DurationFormat" },
  { object: "Intl", property: "Locale" },
  { object: "Intl", property: "supportedValuesOf" },
];
/** Matches an iterator helper, such as `map.values().filter(predicate)`. */
const ITERATOR_HELPER_SELECTOR =
  "MemberExpression[property.name!='next'] > CallExpression.object[callee.object.name!='Object'][callee.property.name=/^(keys|values|entries|matchAll)$/]";

module.exports = defineConfig([
  globalIgnores(["**/dist/", "**/.expo/", "android/", "ios/", "test-results/"]),
  expoConfig,
  {
    settings: { "import/resolver": { typescript: { project: "./jsconfig.json" } } },
    rules: {
      "func-style": ["error", "declaration"],
      "no-nested-ternary": "error",
      "prefer-const": "error",
      // These rules parse every imported package, which multiplies the lint time.
      "import/namespace": "off",
      "import/no-named-as-default": "off",
      "import/no-named-as-default-member": "off",
    },
  },
  {
    files: ["app/**/*.{js,jsx}", "src/**/*.{js,jsx}", "index.js"],
    ignores: ["**/*.test.js"],
    rules: {
      "import/no-restricted-paths": ["error", { zones: LAYER_ZONES }],
      "no-restricted-globals": [
        "error",
        ...HERMES_MISSING_GLOBALS.map((name) => ({ name, message: HERMES_MESSAGE })),
      ],
      "no-restricted-syntax": [
        "error",
        { selector: ITERATOR_HELPER_SELECTOR, message: HERMES_MESSAGE },
      ],
      "no-restricted-properties": [
        "error",
        ...HERMES_MISSING_PROPERTIES.map((entry) => ({ ...entry, message: HERMES_MESSAGE })),
      ],
    },
  },
  {
    files: ["{tests,benchmarks,plugins}/**/*.{js,jsx,mjs}", "**/*.config.{js,mjs}", "**/*.test.js"],
    languageOptions: { globals: { ...globals.node, ...globals.jest } },
  },
]);
