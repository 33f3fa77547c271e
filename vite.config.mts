import { transformAsync } from "@babel/core"
import { defineConfig, type Plugin } from "vite"

const extensions = [".tsx", ".ts", ".mjs", ".js", ".json"]
const webFirstExtensions = [
  ...extensions.map((extension) => `.web${extension}`),
  ...extensions,
]

const workletLibraryPattern =
  /node_modules\/react-native-(reanimated|worklets|gesture-handler|keyboard-controller)\//

/** Compiles worklets. Without it, animations freeze and report no error. */
const workletsPlugin: Plugin = {
  name: "worklets",
  enforce: "pre",
  transform: {
    filter: { id: /\.[jt]sx?$/, code: /worklet|reanimated|gesture-handler/i },
    async handler(source, filename) {
      const isLibrary = filename.includes("node_modules")
      if (isLibrary && !workletLibraryPattern.test(filename)) {
        return null
      }
      const result = await transformAsync(source, {
        filename,
        babelrc: false,
        configFile: false,
        sourceMaps: true,
        parserOpts: {
          plugins: filename.endsWith(".ts")
            ? ["typescript"]
            : ["typescript", "jsx"],
        },
        plugins: ["react-native-worklets/plugin"],
      })
      return { code: result?.code ?? source, map: result?.map }
    },
  },
}

export default defineConfig(({ mode }) => ({
  root: "dev",
  envPrefix: "API_URL",
  plugins: [workletsPlugin],
  define: { __DEV__: mode === "development", global: "globalThis" },
  resolve: {
    alias: { "react-native": "react-native-web" },
    extensions: webFirstExtensions,
    tsconfigPaths: true,
  },
  optimizeDeps: {
    rolldownOptions: {
      resolve: { extensions: webFirstExtensions },
      plugins: [workletsPlugin],
    },
  },
  build: {
    outDir: "../dist/preview",
    emptyOutDir: true,
    minify: false,
    reportCompressedSize: false,
    chunkSizeWarningLimit: Infinity,
    // React Native Web marks its modules "use client", which Vite warns about.
    rolldownOptions: {
      checks: { moduleLevelDirective: false, pluginTimings: false },
    },
  },
}))
