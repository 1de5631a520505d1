const { AndroidConfig, withGradleProperties } = require('expo/config-plugins');

/** Raises Android's 6 MB AsyncStorage limit, which a large catalog would exceed. */
module.exports = function withAsyncStorageSize(config, { sizeMb }) {
  return withGradleProperties(config, (gradleConfig) => ({
    ...gradleConfig,
    modResults: AndroidConfig.BuildProperties.updateAndroidBuildProperty(
      gradleConfig.modResults,
      'AsyncStorage_db_size_in_MB',
      String(sizeMb),
    ),
  }));
};
