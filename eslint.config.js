const { defineConfig } = require("eslint/config");
const expo = require("eslint-config-expo/flat");

const TESTS = ["**/*.test.{ts,tsx}", "tests/**"];
const client = (...folders) => folders.map((folder) => `./client/${folder}`);
const server = (...folders) => folders.map((folder) => `./server/${folder}`);
const INTERFACE = ["navigation", "screens", "components", "hooks"];

// Imports point one way: each target may not import from what is listed beside it.
const zones = [
  { target: "./client", from: ["./server", "./tests"] },
  { target: "./server", from: ["./client", "./tests"] },
  { target: "./shared", from: ["./client", "./server", "./tests"] },
  { target: "./shared/models", from: "./shared/rules" },
  { target: client("screens"), from: client("lib") },
  {
    target: client("screens"),
    from: client("navigation"),
    except: ["./routes.ts"],
  },
  {
    target: client("components"),
    from: client("navigation", "screens", "lib"),
  },
  {
    target: client("components"),
    from: client("hooks"),
    except: ["./presentation"],
  },
  {
    target: client("hooks"),
    from: client("navigation", "screens", "components"),
  },
  { target: client("lib"), from: client(...INTERFACE) },
  { target: client("constants"), from: client(...INTERFACE, "lib") },
  { target: client("lib/sync"), from: client("lib/actions") },
  { target: client("lib/stores"), from: client("lib/actions", "lib/sync") },
  {
    target: client("lib/api", "lib/storage", "lib/device"),
    from: client("lib/actions", "lib/sync", "lib/stores"),
  },
  { target: server("services"), from: server("routes") },
  { target: server("storage"), from: server("routes", "services") },
];

const PURE_IMPORTS =
  "^(?!\\.|@shared/|zod|date-fns|jsep|tlds|@dhis2/rule-engine|@js-joda/core)";

module.exports = defineConfig([
  { ignores: ["dist", "android", "ios", ".expo", ".data", "test-results"] },
  expo,
  {
    settings: { "import/resolver": { typescript: true } },
    rules: {
      "no-empty": "error",
      eqeqeq: ["error", "smart"],
      // The type check covers these, much faster.
      "import/namespace": "off",
      "import/no-named-as-default": "off",
      "import/no-named-as-default-member": "off",
    },
  },
  {
    files: ["**/*.{ts,tsx}"],
    ignores: TESTS,
    rules: {
      "@typescript-eslint/no-explicit-any": "error",
      "@typescript-eslint/no-non-null-assertion": "error",
      "@typescript-eslint/explicit-function-return-type": [
        "error",
        { allowExpressions: true },
      ],
      "import/no-restricted-paths": ["error", { zones }],
    },
  },
  {
    files: ["client/**"],
    ignores: [...TESTS, "client/lib/storage/**"],
    rules: {
      "no-restricted-imports": [
        "error",
        "@react-native-async-storage/async-storage",
        "idb-keyval",
      ],
    },
  },
  {
    // Passwords and health values must never reach a log.
    files: ["client/**", "shared/**"],
    rules: { "no-console": "error" },
  },
  {
    files: ["shared/**"],
    ignores: TESTS,
    rules: {
      "no-restricted-imports": [
        "error",
        {
          patterns: [
            {
              regex: PURE_IMPORTS,
              message: "shared/ takes pure libraries only.",
            },
          ],
        },
      ],
    },
  },
  {
    files: ["tests/**/*.js", "*.js", "plugins/*.js"],
    languageOptions: {
      globals: {
        jest: "readonly",
        __filename: "readonly",
        __dirname: "readonly",
      },
    },
  },
]);
