module.exports = {
  presets: ["module:@react-native/babel-preset"],
  plugins: [
    [
      "module-resolver",
      { root: ["./src"], extensions: [".ts", ".tsx", ".json"] },
    ],
    ["transform-inline-environment-variables", { include: ["API_URL"] }],
    // The worklets plugin must run last.
    "react-native-worklets/plugin",
  ],
}
