const path = require("node:path");
const { getDefaultConfig } = require("expo/metro-config");
const { withNativeWind } = require("nativewind/metro");

/**
 * Returns the Metro settings that the production and dev projects share.
 * @param {string} projectDirectory
 */
module.exports = function createMetroConfig(projectDirectory) {
  return withNativeWind(getDefaultConfig(projectDirectory), {
    input: path.join(__dirname, "src/theme/global.css"),
    configPath: path.join(__dirname, "tailwind.config.ts"),
    inlineRem: 16,
    disableTypeScriptGeneration: true,
  });
};
