const { availableParallelism } = require("node:os");

const ES_MODULE_PACKAGES = ["lucide-react-native", "@shopify/flash-list", "fast-check", "pure-rand"];

// Tests state clock times in UTC.
process.env.TZ = "UTC";

function createProject(platform) {
  const preset = require(`jest-expo/${platform}/jest-preset`);
  return {
    preset: `jest-expo/${platform}`,
    displayName: platform,
    testMatch: ["<rootDir>/tests/**/*.test.ts?(x)"],
    resolver: "react-native-reanimated/jest/resolver",
    moduleNameMapper: { "^@/(.*)$": "<rootDir>/src/$1" },
    setupFiles: ["react-native-gesture-handler/jestSetup"],
    setupFilesAfterEnv: ["<rootDir>/tests/support/setup.ts"],
    transform: { "\\.mjs$": preset.transform["\\.[jt]sx?$"] },
    transformIgnorePatterns: preset.transformIgnorePatterns.map((pattern) =>
      pattern.replace("(?!(", `(?!(${ES_MODULE_PACKAGES.join("|")}|`)
    )
  };
}

module.exports = {
  // Jest's default leaves one core free, which is half of a two-core machine.
  maxWorkers: Math.max(2, availableParallelism() - 1),
  // With a cold cache, the first screen test transforms the whole app.
  testTimeout: 300_000,
  projects: ["ios", "android"].map(createProject)
};
