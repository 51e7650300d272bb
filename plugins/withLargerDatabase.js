const { AndroidConfig, withGradleProperties } = require('expo/config-plugins');

/** AsyncStorage stops at 6 MB on Android, which is about 7,800 finished tasks. */
const DATABASE_MB = '256';

module.exports = (config) =>
  withGradleProperties(config, (gradle) => {
    gradle.modResults = AndroidConfig.BuildProperties.updateAndroidBuildProperty(
      gradle.modResults,
      'AsyncStorage_db_size_in_MB',
      DATABASE_MB,
    );
    return gradle;
  });
