const expoPreset = require("jest-expo/jest-preset");

const shippedAsModules = [
  "(jest-)?react-native",
  "@react-native",
  "@react-navigation",
  "@?expo",
  "@?firebase",
  "@reduxjs",
  "react-redux",
  "immer",
  "uuid",
  "p-queue",
  "p-timeout",
  "pretty-bytes",
  "n2words",
];

module.exports = {
  preset: "jest-expo",
  watchman: false,
  roots: ["<rootDir>/src"],
  testMatch: ["**/*.test.ts?(x)"],
  testTimeout: 30_000,
  setupFilesAfterEnv: ["<rootDir>/test/jest/setup.ts"],
  moduleNameMapper: { "^@/(.*)$": "<rootDir>/src/$1" },
  transform: { "\\.mjs$": expoPreset.transform["\\.[jt]sx?$"] },
  transformIgnorePatterns: [`/node_modules/(?!${shippedAsModules.join("|")})`],
};
