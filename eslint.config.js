const expo = require("eslint-config-expo/flat");
const prettier = require("eslint-config-prettier/flat");
const { defineConfig } = require("eslint/config");
const globals = require("globals");

const TESTS = ["**/*.test.*", "**/testing/**", "tests/**"];

// Each layer may import only those after it; names in one group are peers that stay apart.
const CLIENT_LAYERS = [
  ["app"],
  ["navigation"],
  ["screens"],
  ["features"],
  ["data", "components"],
  ["hooks"],
  ["i18n"],
  ["platform"],
  ["constants"],
];
const SERVER_LAYERS = [["routers"], ["services", "templates"], ["db"]];

const zonesOf = (root, layers) =>
  layers.flatMap((group, depth) =>
    group.flatMap((layer) =>
      [...layers.slice(0, depth).flat(), ...group.filter((peer) => peer !== layer)].map(
        (above) => ({ target: `./${root}/${layer}`, from: `./${root}/${above}` }),
      ),
    ),
  );

const DEVICE_SERVICES = {
  paths: [
    {
      name: "react-native",
      importNames: ["Platform", "Alert", "Share", "Linking", "AppState"],
      message: "Only client/platform touches a device service.",
    },
  ],
  patterns: [
    {
      regex: "^(expo-(?!font|status-bar)|@notifee|@sentry|@react-native-async-storage)",
      message: "Only client/platform touches a device service.",
    },
  ],
};

module.exports = defineConfig([
  { ignores: ["dist", ".data", ".expo", "test-results", "playwright-report"] },
  expo,
  prettier,
  {
    settings: { "import/resolver": { typescript: { project: "tsconfig.json" } } },
    rules: {
      // tsc checks these, and far faster.
      "import/namespace": "off",
      "import/no-named-as-default": "off",
      "import/no-named-as-default-member": "off",
    },
  },
  { files: ["**/*.{ts,tsx}"], rules: { "@typescript-eslint/no-explicit-any": "error" } },
  { files: ["**/*.{js,mjs}"], languageOptions: { globals: globals.node } },
  {
    files: ["{client,server,shared}/**"],
    ignores: TESTS,
    rules: {
      "import/no-restricted-paths": [
        "error",
        {
          zones: [
            { target: "./client", from: "./server" },
            { target: "./server", from: "./client" },
            { target: "./shared", from: ["./client", "./server"] },
            ...zonesOf("client", CLIENT_LAYERS),
            ...zonesOf("server", SERVER_LAYERS),
          ],
        },
      ],
    },
  },
  {
    files: ["client/**"],
    ignores: ["client/platform/**", ...TESTS],
    rules: { "no-restricted-imports": ["error", DEVICE_SERVICES] },
  },
  {
    files: ["shared/**"],
    ignores: TESTS,
    rules: {
      "no-restricted-imports": [
        "error",
        { patterns: [{ regex: "^(node:|react|expo)", message: "shared/ is plain TypeScript." }] },
      ],
    },
  },
]);
