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

// Babel inlines this into index.js. No test connects to it.
process.env.API_URL = "https://ringside.invalid"

const iosProject = {
  displayName: "ios",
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
}

// Resolves the `.android` files of React Native and the libraries.
const androidProject = {
  ...iosProject,
  displayName: "android",
  haste: { defaultPlatform: "android", platforms: ["android", "native"] },
  testMatch: ["<rootDir>/test/entryPoint.test.tsx"],
}

module.exports = {
  projects: [iosProject, androidProject],
  // The first test of a file pays for loading React Native's lazy modules.
  testTimeout: 60_000,
}
