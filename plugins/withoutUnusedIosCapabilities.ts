import { withEntitlementsPlist, withInfoPlist, type ConfigPlugin } from "expo/config-plugins";

const withoutBackgroundFetch: ConfigPlugin = (config) =>
  withInfoPlist(config, (infoPlist) => {
    const modes = infoPlist.modResults.UIBackgroundModes;
    infoPlist.modResults.UIBackgroundModes = modes?.filter((mode) => mode !== "fetch");
    return infoPlist;
  });

/**
 * Removes the background fetch mode that expo-task-manager adds, and the push entitlement that
 * expo-notifications adds. Apply it before those plugins: mods run in reverse order.
 */
export const withoutUnusedIosCapabilities: ConfigPlugin = (config) =>
  withEntitlementsPlist(withoutBackgroundFetch(config), (entitlements) => {
    delete entitlements.modResults["aps-environment"];
    return entitlements;
  });
