const { defineConfig, globalIgnores } = require("eslint/config");
const expoConfig = require("eslint-config-expo/flat");
const globals = require("globals");

/** Each layer may import only the layers after it. */
const LAYERS = ["app", "components", "hooks", "state", "services", "domain"];
const TEST_FILES = ["**/*.test.{ts,tsx}", "test/**"];

const DEVICE_PACKAGES = [
  "@react-native-async-storage/*",
  "@react-native-community/*",
  "react-native-cloud-storage",
  "expo-*",
  "!expo-blur",
  "!expo-font",
  "!expo-glass-effect",
  "!expo-router",
  "!expo-status-bar",
];
const NETWORK_GLOBALS = ["fetch", "XMLHttpRequest", "WebSocket", "EventSource", "navigator"];
const NETWORK_METHODS = [
  "downloadFileAsync",
  "createDownloadTask",
  "createUploadTask",
  "getExpoPushTokenAsync",
  "getDevicePushTokenAsync",
];
const INTL_MEMBERS_MISSING_IN_HERMES = [
  "RelativeTimeFormat",
  "PluralRules",
  "ListFormat",
  "DisplayNames",
  "Locale",
  "Segmenter",
];
const NETWORK_MESSAGE = "Network APIs are forbidden in src/: user data must stay on the device.";

const networkImports = { group: ["expo/fetch", "node:*", "http", "https", "net"], message: NETWORK_MESSAGE };
const deviceImports = { group: DEVICE_PACKAGES, message: "Only src/platform imports device packages." };
const frameworkImports = {
  group: ["react", "react-*", "expo", "expo-*", "@expo/*", "@tanstack/*"],
  message: "src/services and src/domain import neither React nor Expo.",
};

const importZones = [
  ...LAYERS.slice(1).map((layer, index) => ({
    target: `./src/${layer}`,
    from: LAYERS.slice(0, index + 1).map((upperLayer) => `./src/${upperLayer}`),
  })),
  { target: LAYERS.map((layer) => `./src/${layer}`), from: "./src/platform" },
  {
    target: "./src/platform",
    from: "./src",
    except: ["./platform", "./services/interfaces", "./domain", "./components/ui/dateTimePicker.ts"],
  },
  { target: "./src", from: ["./dev", "./test", "./scripts"] },
];

module.exports = defineConfig([
  globalIgnores(["dist", "dev/dist", "ios", "android", "**/.expo", "src/services/database/migrations"]),
  expoConfig,
  {
    settings: { "import/internal-regex": "^@/" },
    rules: {
      "no-empty": "error",
      "import/order": [
        "error",
        {
          alphabetize: { order: "asc", caseInsensitive: true },
          groups: [["builtin", "external"], "internal", ["parent", "sibling", "index"]],
          "newlines-between": "always",
        },
      ],
      // tsc reports the same errors without parsing every imported package again.
      "import/namespace": "off",
      "import/default": "off",
      "import/no-named-as-default": "off",
      "import/no-named-as-default-member": "off",
    },
  },
  { files: ["**/*.js", ...TEST_FILES], languageOptions: { globals: { ...globals.node, ...globals.jest } } },
  {
    files: ["**/*.{ts,tsx}"],
    ignores: TEST_FILES,
    rules: {
      "@typescript-eslint/explicit-function-return-type": ["error", { allowExpressions: true }],
      "@typescript-eslint/no-explicit-any": "error",
      "@typescript-eslint/no-non-null-assertion": "error",
    },
  },
  {
    files: ["src/**"],
    ignores: TEST_FILES,
    rules: {
      "import/no-restricted-paths": ["error", { zones: importZones }],
      "no-console": "error",
      "no-restricted-globals": [
        "error",
        ...NETWORK_GLOBALS.map((name) => ({ name, message: NETWORK_MESSAGE })),
        { name: "__DEV__", message: "Development-only behaviour belongs in dev/." },
      ],
      "no-restricted-imports": ["error", { patterns: [networkImports, deviceImports] }],
      "no-restricted-properties": [
        "error",
        ...[...NETWORK_GLOBALS, ...NETWORK_METHODS].map((property) => ({
          property,
          message: NETWORK_MESSAGE,
        })),
        ...INTL_MEMBERS_MISSING_IN_HERMES.map((property) => ({
          object: "Intl",
          property,
          message: "Hermes does not implement it.",
        })),
      ],
    },
  },
  {
    files: ["src/platform/**"],
    ignores: TEST_FILES,
    rules: { "no-restricted-imports": ["error", { patterns: [networkImports] }] },
  },
  { files: ["src/platform/logger.ts"], rules: { "no-console": "off" } },
  {
    files: ["src/services/**", "src/domain/**"],
    ignores: TEST_FILES,
    rules: {
      "no-restricted-imports": ["error", { patterns: [networkImports, deviceImports, frameworkImports] }],
    },
  },
  {
    // The language models load on first use through an inline `require`.
    files: ["src/services/extraction/createOnDeviceExtractor.ts"],
    rules: { "@typescript-eslint/no-require-imports": "off" },
  },
]);
