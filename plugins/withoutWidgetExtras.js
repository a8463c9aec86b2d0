const { withEntitlementsPlist, withInfoPlist } = require('expo/config-plugins');

const dropping =
  (...keys) =>
  (config) => {
    for (const key of keys) delete config.modResults[key];
    return config;
  };

/**
 * expo-widgets always asks for push notifications and Live Activities, and the app uses neither.
 * List this before it: changes to a file run in the reverse order of their plugins.
 */
module.exports = (config) =>
  withInfoPlist(
    withEntitlementsPlist(config, dropping('aps-environment')),
    dropping('NSSupportsLiveActivities', 'NSSupportsLiveActivitiesFrequentUpdates'),
  );
