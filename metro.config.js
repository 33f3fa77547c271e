const { getDefaultConfig, mergeConfig } = require("@react-native/metro-config")

module.exports = mergeConfig(getDefaultConfig(__dirname), {
  // Babel inlines API_URL, so a new value must invalidate the transform cache.
  cacheVersion: process.env.API_URL ?? "",
})
