// Packages that publish only ES modules or untranspiled source.
const TRANSFORMED_PACKAGES = [
  "@?expo",
  "@?react-native",
  "@react-navigation",
  "@shopify/flash-list",
  "fast-check",
  "gifted-charts-core",
  "pure-rand",
  "lucide-react-native",
  "standard-navigation",
];

function createProject(platform) {
  const preset = `jest-expo/${platform}`;
  const { transform } = require(`${preset}/jest-preset`);
  return {
    preset,
    displayName: platform,
    roots: ["<rootDir>/src", "<rootDir>/dev"],
    testMatch: ["**/*.test.{js,jsx}"],
    clearMocks: true,
    resolver: "react-native-reanimated/jest/resolver",
    setupFiles: ["<rootDir>/dev/testing/mocks.js"],
    setupFilesAfterEnv: ["<rootDir>/dev/testing/setup.js"],
    transform: { "\\.mjs$": transform["\\.[jt]sx?$"] },
    transformIgnorePatterns: [
      `/node_modules/(?!${TRANSFORMED_PACKAGES.join("|")})`,
    ],
  };
}

module.exports = {
  projects: ["ios", "android"].map(createProject),
  // The default leaves one core idle, which halves the speed on two cores.
  maxWorkers: "100%",
  // A worker's heap grows with each test file.
  workerIdleMemoryLimit: "1GB",
  // A cold transform cache adds its time to the first test of a file.
  testTimeout: 120_000,
};
