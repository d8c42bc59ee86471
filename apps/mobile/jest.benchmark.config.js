const { projects } = require("./jest.config");

module.exports = {
  ...projects[0],
  testMatch: ["<rootDir>/benchmarks/*.benchmark.tsx"],
  testTimeout: 300_000,
  reporters: ["summary"]
};
