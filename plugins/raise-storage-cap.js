const { withGradleProperties } = require("expo/config-plugins");

const key = "AsyncStorage_db_size_in_MB";

/** AsyncStorage on Android stops at 6 MB by default, which is about 158,000 values. */
module.exports = (config) =>
  withGradleProperties(config, (gradle) => {
    gradle.modResults = [
      ...gradle.modResults.filter((item) => item.key !== key),
      { type: "property", key, value: "1024" },
    ];
    return gradle;
  });
