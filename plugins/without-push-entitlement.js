const { withEntitlementsPlist } = require("expo/config-plugins");

/**
 * Removes the remote push entitlement that expo-notifications always adds. Local notifications do not need it.
 * @type {import("expo/config-plugins").ConfigPlugin}
 */
module.exports = (config) =>
  withEntitlementsPlist(config, (entitlementsConfig) => {
    delete entitlementsConfig.modResults["aps-environment"];
    return entitlementsConfig;
  });
