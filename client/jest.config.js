/** Packages that ship ES modules or Flow, and so need Babel. */
const untranspiled = [
  "(jest-)?react-native",
  "@react-native",
  "expo",
  "@expo",
  "@react-navigation",
  "nativewind",
  "immer",
  "react-redux",
  "@reduxjs",
  "@date-fns",
];

module.exports = {
  preset: "jest-expo",
  roots: ["<rootDir>/src"],
  setupFiles: ["<rootDir>/src/testing/setup.ts"],
  transformIgnorePatterns: [`/node_modules/(?!${untranspiled.join("|")})`],
  // The build for phones needs XMLHttpRequest; Node's reaches a server on loopback.
  moduleNameMapper: { "^axios$": require.resolve("axios") },
  testTimeout: 60_000,
};
