const esModulePackages = [
  "(jest-)?react-native",
  "@react-native",
  "expo",
  "@expo",
  "standard-navigation",
  "@gorhom",
  "nativewind",
  "lucide-react-native",
  "@reduxjs",
  "react-redux",
  "immer",
  "d3-",
  "internmap",
  "yaml",
];

/** @param {"ios" | "android"} platform */
function createProject(platform) {
  return {
    displayName: platform,
    preset: `jest-expo/${platform}`,
    testMatch: ["<rootDir>/{src,dev}/**/*.test.{ts,tsx}"],
    setupFilesAfterEnv: ["<rootDir>/dev/testing/setUpJest.ts"],
    fakeTimers: { enableGlobally: true },
    moduleNameMapper: { "^@/(.*)$": "<rootDir>/src/$1", "^@dev/(.*)$": "<rootDir>/dev/$1" },
    transform: { "\\.mjs$": "babel-jest" },
    transformIgnorePatterns: [`node_modules/(?!(${esModulePackages.join("|")}))`],
  };
}

module.exports = {
  projects: [createProject("ios"), createProject("android")],
  // The first test of a file loads the whole app, and with a cold cache also transforms it.
  testTimeout: 600_000,
  workerIdleMemoryLimit: "2GB",
};
