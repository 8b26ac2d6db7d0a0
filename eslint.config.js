const { defineConfig, globalIgnores } = require("eslint/config");
const expoConfig = require("eslint-config-expo/flat");
const globals = require("globals");
const typescriptEslint = require("typescript-eslint");

/** A layer may import only from the layers after it. */
const LAYERS = [
  "screens",
  "components",
  "hooks",
  "context",
  "operations",
  "bluetooth",
  "db",
  "system",
  "domain",
  "constants",
  "locales",
  "assets",
];

const layerZones = LAYERS.map((layer, index) => ({
  target: `./src/${layer}`,
  from: [
    "./src/App.tsx",
    ...LAYERS.slice(0, index).map((upperLayer) => `./src/${upperLayer}`),
  ],
  message: `Imports point down: ${LAYERS.join(" > ")}.`,
}));

const HERMES_MESSAGE = "Hermes lacks this, although Node and Chromium have it.";
const NETWORK_MESSAGE = "The app makes no network call.";
const STAND_IN_MESSAGE = "src/ has one code path; dev/ hands in what differs.";
const NETWORK_GLOBALS = ["fetch", "XMLHttpRequest", "WebSocket", "EventSource"];

const sourceRules = {
  "import/no-restricted-paths": [
    "error",
    {
      zones: [
        ...layerZones,
        {
          target: ["./src", "./index.ts"],
          from: ["./dev", "./test"],
          message: STAND_IN_MESSAGE,
        },
      ],
    },
  ],
  "no-console": "error",
  "no-restricted-globals": [
    "error",
    ...NETWORK_GLOBALS.map((name) => ({ name, message: NETWORK_MESSAGE })),
    { name: "crypto", message: HERMES_MESSAGE },
    { name: "__DEV__", message: STAND_IN_MESSAGE },
  ],
  "no-restricted-properties": [
    "error",
    ...["toSorted", "throwIfAborted", "reason"].map((property) => ({
      property,
      message: HERMES_MESSAGE,
    })),
    ...["Object", "Map"].map((object) => ({
      object,
      property: "groupBy",
      message: HERMES_MESSAGE,
    })),
    ...["PluralRules", "RelativeTimeFormat", "ListFormat"].map((property) => ({
      object: "Intl",
      property,
      message: HERMES_MESSAGE,
    })),
    ...["globalThis", "global", "window"].flatMap((object) =>
      NETWORK_GLOBALS.map((property) => ({
        object,
        property,
        message: NETWORK_MESSAGE,
      }))
    ),
    { property: "sendBeacon", message: NETWORK_MESSAGE },
    { object: "process", property: "env", message: STAND_IN_MESSAGE },
  ],
  "no-restricted-imports": [
    "error",
    { name: "expo/fetch", message: NETWORK_MESSAGE },
    {
      name: "react-native",
      importNames: ["Alert"],
      message: "Use Dialog: an Alert would stay above the PIN gate.",
    },
    ...["date-fns", "zod", "@expo/vector-icons"].map((name) => ({
      name,
      message: "Import by subpath to keep the bundle small.",
    })),
  ],
  "no-restricted-syntax": [
    "error",
    { selector: "Literal[value='web']", message: STAND_IN_MESSAGE },
    {
      selector: "Literal[value=/^(#[0-9a-f]{3,8}$|rgba?\\()/i]",
      message: "Colours belong in src/constants/colors.ts.",
    },
  ],
};

module.exports = defineConfig([
  globalIgnores([
    "**/dist",
    "**/.expo",
    "android",
    "ios",
    "coverage",
    "test-results",
  ]),
  expoConfig,
  {
    files: ["index.ts", "{src,dev}/**/*.{ts,tsx}"],
    ignores: ["**/__tests__/**"],
    languageOptions: {
      parser: typescriptEslint.parser,
      parserOptions: { projectService: true },
    },
    rules: {
      "@typescript-eslint/no-explicit-any": "error",
      "@typescript-eslint/no-floating-promises": "error",
      "@typescript-eslint/no-misused-promises": "error",
      "@typescript-eslint/no-non-null-assertion": "error",
      "@typescript-eslint/no-unsafe-argument": "error",
      "@typescript-eslint/no-unsafe-assignment": "error",
      "@typescript-eslint/no-unsafe-return": "error",
      "@typescript-eslint/switch-exhaustiveness-check": "error",
    },
  },
  {
    files: ["index.ts", "src/**/*.{ts,tsx}"],
    ignores: ["**/__tests__/**"],
    rules: sourceRules,
  },
  {
    files: ["src/constants/colors.ts"],
    rules: { "no-restricted-syntax": "off" },
  },
  { files: ["**/*.js", "test/**"], languageOptions: { globals: globals.node } },
  {
    files: ["test/**", "**/__tests__/**"],
    languageOptions: { globals: globals.jest },
  },
]);
