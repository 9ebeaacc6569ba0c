const { defineConfig, globalIgnores } = require("eslint/config");
const expo = require("eslint-config-expo/flat");
const prettier = require("eslint-config-prettier/flat");

const APP_LAYERS = ["app", "presentation", "core", "helpers", "contract"];
const SOURCE = ["index.tsx", ...APP_LAYERS, "server"];

// A server feature may import those on its own line and on the lines above.
const FEATURE_LEVELS = [
  ["system", "users", "ledger"],
  ["auth", "notifications", "moderation", "media"],
  ["payments"],
  ["purchases", "properties", "calendars", "payouts"],
  ["shop", "stays", "flights", "esims", "topups", "wallet", "chat"],
  ["whatsapp", "family", "desk", "deletion"],
].map((level) => level.map((name) => `server/features/${name}`));

const zones = [
  { target: SOURCE, from: ["dev", "test"] },
  { target: APP_LAYERS, from: "server" },
  { target: "server", from: APP_LAYERS.slice(0, -1) },
  { target: "server/platform", from: "server/features" },
  { target: ["server/platform", "server/features"], from: "server/adapters" },
  ...APP_LAYERS.slice(1).map((target, index) => ({
    target,
    from: APP_LAYERS.slice(0, index + 1),
  })),
  ...FEATURE_LEVELS.slice(0, -1).map((target, index) => ({
    target,
    from: FEATURE_LEVELS.slice(index + 1).flat(),
  })),
];

module.exports = defineConfig([
  globalIgnores(["dist", "**/.cache", "**/.expo", "**/expo-env.d.ts"]),
  expo,
  prettier,
  {
    settings: {
      "import/resolver": { typescript: true },
      "import/ignore": ["node_modules"],
    },
    rules: {
      "import/no-cycle": ["error", { ignoreExternal: true }],
      "import/no-restricted-paths": ["error", { zones }],
    },
  },
  {
    files: ["**/*.js"],
    languageOptions: { globals: { __dirname: "readonly" } },
  },
  {
    files: ["**/*.{ts,tsx}"],
    ignores: ["test/**"],
    rules: {
      "@typescript-eslint/no-explicit-any": "error",
      "@typescript-eslint/no-non-null-assertion": "error",
      "@typescript-eslint/explicit-function-return-type": [
        "error",
        { allowExpressions: true },
      ],
    },
  },
  { ignores: ["dev/**", "test/**"], rules: { "no-console": "error" } },
]);
