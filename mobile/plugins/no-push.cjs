const { withEntitlementsPlist } = require('expo/config-plugins');

/**
 * Reminders are local, but expo-notifications always claims the push entitlement. Plugins change a file in reverse
 * order, so this one is listed before it.
 */
module.exports = (config) =>
  withEntitlementsPlist(config, (entitlements) => {
    delete entitlements.modResults['aps-environment'];
    return entitlements;
  });
