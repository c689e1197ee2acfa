const { withEntitlementsPlist } = require("expo/config-plugins");

/**
 * Reminders are local, so the push entitlement that expo-notifications adds is unused. Plugins
 * change files in reverse order, so app.json lists this one before expo-notifications.
 */
module.exports = function withoutPushEntitlement(config) {
  return withEntitlementsPlist(config, (modConfig) => {
    delete modConfig.modResults["aps-environment"];
    return modConfig;
  });
};
