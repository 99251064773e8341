const { AndroidConfig, withEntitlementsPlist } = require('expo/config-plugins');

const RECEIVE_PUSH = 'com.google.android.c2dm.permission.RECEIVE';

/**
 * expo-notifications asks for remote push, which an iOS build cannot be signed with until the park
 * sets it up. List this before expo-notifications: the plugin listed first has the last word.
 */
module.exports = (config) =>
  withEntitlementsPlist(
    AndroidConfig.Permissions.withBlockedPermissions(config, [RECEIVE_PUSH]),
    (entitlements) => {
      delete entitlements.modResults['aps-environment'];
      return entitlements;
    },
  );
