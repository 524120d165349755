// Runs Expo's CLI offline and without telemetry, on any shell.
process.env.EXPO_OFFLINE ??= "1"
process.env.EXPO_NO_TELEMETRY ??= "1"
// Stops the DevTools download and network discovery.
process.env.EXPO_UNSTABLE_HEADLESS ??= "1"
// Only a debug build on a phone gets the internet permission, which it needs to reach Metro.
const [command = "", ...options] = process.argv.slice(2)
if (command.startsWith("run:") && !/release/i.test(options.join(" ")))
  process.env.APP_VARIANT ??= "development"
require("expo/bin/cli")
