// A zone west of UTC with daylight saving time exposes code that confuses local days with UTC days.
process.env.TZ = "America/Los_Angeles";

const ES_MODULE_PACKAGES = ["@noble", "@scure", "uuid"];
const REACT_NATIVE_PACKAGES = [
  "react-native",
  "@react-native",
  "expo",
  "@expo",
  "standard-navigation",
  "@shopify",
];

const sharedConfig = {
  roots: ["<rootDir>/src", "<rootDir>/test", "<rootDir>/dev"],
  modulePathIgnorePatterns: ["<rootDir>/dev/dist"],
  moduleNameMapper: {
    "^@/(.*)$": "<rootDir>/src/$1",
    "^@assets/(.*)$": "<rootDir>/assets/$1",
    "^@test/(.*)$": "<rootDir>/test/$1",
  },
  transformIgnorePatterns: [
    `/node_modules/(?!${[...ES_MODULE_PACKAGES, ...REACT_NATIVE_PACKAGES].join("|")})`,
    "/node_modules/(react-native-reanimated/plugin|@react-native/babel-preset)/",
  ],
};

/** Screens and native adapters run once per platform. */
function createPlatformProject(platform) {
  return {
    ...sharedConfig,
    displayName: platform,
    preset: `jest-expo/${platform}`,
    testMatch: ["**/*.test.tsx", "<rootDir>/src/platform/**/*.test.ts"],
    setupFilesAfterEnv: ["<rootDir>/test/setup/common.ts", "<rootDir>/test/setup/native-modules.ts"],
  };
}

module.exports = {
  testTimeout: 180_000,
  workerIdleMemoryLimit: "2GB",
  projects: [
    {
      ...sharedConfig,
      displayName: "logic",
      testEnvironment: "<rootDir>/test/setup/time-zone-environment.js",
      testMatch: ["**/*.test.ts"],
      testPathIgnorePatterns: ["<rootDir>/src/platform/"],
      setupFilesAfterEnv: ["<rootDir>/test/setup/common.ts"],
    },
    createPlatformProject("ios"),
    createPlatformProject("android"),
  ],
};
