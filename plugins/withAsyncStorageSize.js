const { AndroidConfig, withGradleProperties } = require('expo/config-plugins');

/** AsyncStorage's Android database is capped at 6 MB by default. An import holds two 64 MB studios at once. */
const DATABASE_SIZE_MB = 512;

/** @type {import('expo/config-plugins').ConfigPlugin} */
module.exports = function withAsyncStorageSize(appConfig) {
  return withGradleProperties(appConfig, (config) => {
    config.modResults = AndroidConfig.BuildProperties.updateAndroidBuildProperty(
      config.modResults,
      'AsyncStorage_db_size_in_MB',
      String(DATABASE_SIZE_MB),
    );
    return config;
  });
};
