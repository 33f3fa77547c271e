module.exports = {
  root: true,
  extends: "@react-native",
  ignorePatterns: [
    "/android",
    "/dist",
    "/ios",
    "/server",
    "/playwright-report",
    "/test-results",
    "*.generated.ts",
  ],
  rules: {
    // `void` marks a promise that is deliberately not awaited.
    "no-void": "off",
  },
  overrides: [
    {
      files: ["*.ts", "*.tsx", "*.mts"],
      parser: "@typescript-eslint/parser",
      rules: { "@typescript-eslint/no-explicit-any": "error" },
    },
    {
      files: ["src/**/*.ts", "src/**/*.tsx"],
      excludedFiles: ["**/__tests__/**"],
      rules: {
        "@typescript-eslint/no-restricted-imports": [
          "error",
          {
            paths: [
              {
                name: "date-fns",
                allowTypeImports: true,
                message: "Import date-fns/FUNCTION instead.",
              },
              {
                name: "lucide-react-native",
                allowTypeImports: true,
                message: "Import lucide-react-native/icons/NAME instead.",
              },
            ],
            patterns: [
              {
                group: ["**/dev/**", "test/**", "react-native-web"],
                message: "Code in src/ ships to phones.",
              },
            ],
          },
        ],
      },
    },
    { files: ["test/**"], env: { jest: true, node: true } },
    { files: ["dev/**"], env: { browser: true } },
  ],
}
