module.exports = (api) => {
  // Gradle, Xcode and `npm run bundle` all build release bundles through here.
  const apiUrl = process.env.API_URL ?? ""
  if (api.env("production") && !/^https:\/\/[^\s/]+$/.test(apiUrl)) {
    throw new Error(
      `A release build needs API_URL to be an https origin with no path, such as https://ringside.example.com; got "${apiUrl}"`
    )
  }

  return {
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
}
