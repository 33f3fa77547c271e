// Packages that publish only ES modules or untranspiled React Native source.
const transformedPackages = [
  "(jest-)?react-native",
  "@react-native",
  "@react-navigation",
  "standard-navigation",
  "@shopify/flash-list",
  "@lodev09",
  "@notifee",
  "@invertase",
  "lucide-react-native",
  "immer",
  "react-redux",
  "@reduxjs",
  "uuid",
]

module.exports = {
  preset: "@react-native/jest-preset",
  resolver: "react-native-reanimated/jest/resolver",
  roots: ["<rootDir>/src", "<rootDir>/test"],
  testMatch: ["**/*.test.ts?(x)"],
  modulePaths: ["<rootDir>/src"],
  moduleNameMapper: { "^test/(.*)$": "<rootDir>/test/$1" },
  transform: { "\\.mjs$": "babel-jest" },
  transformIgnorePatterns: [
    `node_modules/(?!(${transformedPackages.join("|")}))`,
  ],
  setupFiles: ["react-native-gesture-handler/jestSetup"],
  setupFilesAfterEnv: ["<rootDir>/test/support/setupJest.ts"],
  fakeTimers: { enableGlobally: true },
  // The first test of a file pays for loading React Native's lazy modules.
  testTimeout: 60_000,
}
