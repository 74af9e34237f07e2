const { withGradleProperties } = require("expo/config-plugins");

const propertyName = "AsyncStorage_db_size_in_MB";

/**
 * Raises Android's 6 MB AsyncStorage limit, which the offline catalogues exceed.
 * @type {import("expo/config-plugins").ConfigPlugin}
 */
module.exports = (config) =>
  withGradleProperties(config, (gradleConfig) => {
    gradleConfig.modResults = [
      ...gradleConfig.modResults.filter((item) => !("key" in item) || item.key !== propertyName),
      { type: "property", key: propertyName, value: "100" },
    ];
    return gradleConfig;
  });
