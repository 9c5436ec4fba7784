const { withGradleProperties } = require('expo/config-plugins');

// Overrides the 6 MB default limit of AsyncStorage on Android.
const SIZE = { type: 'property', key: 'AsyncStorage_db_size_in_MB', value: '200' };

module.exports = (config) =>
  withGradleProperties(config, (gradle) => ({
    ...gradle,
    modResults: [...gradle.modResults.filter(({ key }) => key !== SIZE.key), SIZE],
  }));
