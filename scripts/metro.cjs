const path = require("node:path")

const { getDefaultConfig } = require("expo/metro-config")
const { withUniwindConfig } = require("uniwind/metro")

/** The bundler set-up that the phone entry and the browser entry share. */
module.exports = function metroConfigFor(projectRoot, watchFolders = []) {
  const config = getDefaultConfig(projectRoot)
  config.watchFolders = [...config.watchFolders, ...watchFolders]
  // The benchmark has packages of its own, which Metro needn't crawl or watch.
  const bench = path.join(__dirname, "..", "bench", path.sep).replace(/\W/g, "\\$&")
  config.resolver.blockList = [...config.resolver.blockList, new RegExp(`^${bench}`)]
  // A module runs at its first use, so launch pays only for the first screen.
  config.transformer.getTransformOptions = async () => ({
    transform: { experimentalImportSupport: true, inlineRequires: true },
  })
  return withUniwindConfig(config, {
    cssEntryFile: "./src/global.css",
    dtsFile: "./src/uniwind-types.d.ts",
  })
}
