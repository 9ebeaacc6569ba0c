const path = require("node:path");
const { getDefaultConfig } = require("expo/metro-config");
const { withNativeWind } = require("nativewind/metro");

/** The app at the root and the development project in dev/app are bundled alike. */
module.exports = (projectRoot) =>
  withNativeWind(getDefaultConfig(projectRoot), {
    input: path.join(__dirname, "presentation/theme/global.css"),
    configPath: path.join(__dirname, "tailwind.config.js"),
    // NativeWind's default of 14 would draw phones smaller than browsers.
    inlineRem: 16,
    disableTypeScriptGeneration: true,
  });
