const path = require("node:path")

module.exports = require("../scripts/metro.cjs")(__dirname, [path.resolve(__dirname, "..")])
