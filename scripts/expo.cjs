// Runs Expo's CLI offline and without telemetry, on any shell.
process.env.EXPO_OFFLINE ??= "1"
process.env.EXPO_NO_TELEMETRY ??= "1"
// Stops the DevTools download and network discovery.
process.env.EXPO_UNSTABLE_HEADLESS ??= "1"
require("expo/bin/cli")
