const resolveWorklets = require("react-native-worklets/jest/resolver.js");

/** Loads Gesture Handler's source, as Metro does: the worklets plugin misses the callbacks of its CommonJS build. */
function preferReactNativeEntry(packageJson, packageDirectory) {
  return packageDirectory.includes("react-native-gesture-handler") ?
      { ...packageJson, main: packageJson["react-native"] ?? packageJson.main }
    : packageJson;
}

module.exports = (request, options) =>
  resolveWorklets(request, {
    ...options,
    packageFilter: preferReactNativeEntry,
  });
