const { defineConfig, globalIgnores } = require("eslint/config");
const expoConfig = require("eslint-config-expo/flat");
const prettierConfig = require("eslint-config-prettier/flat");
const globals = require("globals");

const BASE_LAYERS = ["styles", "locales", "utils"];

/** The layers of src/ that each layer may import. */
const ALLOWED_IMPORTS = {
  navigation: ["screens", "blocks", "sheets", "hooks", "components"],
  screens: ["blocks", "sheets", "hooks", "components"],
  blocks: ["sheets", "hooks", "components"],
  sheets: ["hooks", "components"],
  hooks: ["stores", "services"],
  stores: [],
  services: [],
  components: [],
  styles: [],
  locales: [],
  utils: [],
};

function createLayerConfig([layer, allowedLayers]) {
  const forbiddenLayers = Object.keys(ALLOWED_IMPORTS).filter(
    (name) => ![layer, ...allowedLayers, ...BASE_LAYERS].includes(name)
  );
  const patterns = [
    {
      regex: `^(#|(\\.\\./)+)(${[...forbiddenLayers, "dev", "testing"].join("|")})(/|$)`,
      message: `src/${layer} must not import this layer. See docs/architecture.md.`,
    },
    {
      regex: `^#${layer}$`,
      message: `Use a relative path within src/${layer}.`,
    },
    {
      regex: "^(lucide-react-native|@expo-google-fonts/inter)$",
      message: "Use a deep import: the package root is not tree-shaken.",
    },
  ];
  return {
    files: [`src/${layer}/**/*.{js,jsx}`],
    ignores: ["**/*.test.{js,jsx}"],
    rules: { "no-restricted-imports": ["error", { patterns }] },
  };
}

module.exports = defineConfig([
  globalIgnores(["**/.expo", "build", "dist", "server", "**/*.d.ts"]),
  expoConfig,
  prettierConfig,
  { rules: { "no-unused-vars": ["error", { ignoreRestSiblings: true }] } },
  Object.entries(ALLOWED_IMPORTS).map(createLayerConfig),
  {
    files: ["**/*.config.js", "{e2e,plugins,scripts}/**"],
    languageOptions: { globals: globals.node },
  },
  {
    // Playwright names its fixture callback `use`.
    files: ["e2e/**"],
    rules: { "react-hooks/rules-of-hooks": "off" },
  },
  {
    files: ["**/*.test.{js,jsx}", "dev/testing/**"],
    languageOptions: { globals: { ...globals.jest, ...globals.node } },
  },
]);
