const { withAndroidManifest, withEntitlementsPlist, withInfoPlist, withPlugins } = require('expo/config-plugins');

const WRITE_STORAGE = 'android.permission.WRITE_EXTERNAL_STORAGE';

/** Reminders are local, but expo-notifications always claims the push entitlement. */
const removePushEntitlement = (config) =>
  withEntitlementsPlist(config, (entitlements) => {
    delete entitlements.modResults['aps-environment'];
    return entitlements;
  });

/** expo-task-manager always claims the `fetch` mode, and expo-background-task uses only `processing`. */
const removeFetchMode = (config) =>
  withInfoPlist(config, (info) => {
    info.modResults.UIBackgroundModes = info.modResults.UIBackgroundModes.filter((mode) => mode !== 'fetch');
    return info;
  });

/** From Android 11 (API 30), adding a clip to the photo library needs no permission. */
const limitStoragePermission = (config) =>
  withAndroidManifest(config, (manifest) => {
    const permission = manifest.modResults.manifest['uses-permission'].find(
      ({ $ }) => $['android:name'] === WRITE_STORAGE,
    );
    Object.assign(permission.$, { 'android:maxSdkVersion': '29', 'tools:replace': 'android:maxSdkVersion' });
    return manifest;
  });

/** Removes what the libraries' plugins add with no option against it. Mods run in reverse order, so list this first. */
module.exports = (config) => withPlugins(config, [removePushEntitlement, removeFetchMode, limitStoragePermission]);
