const { join } = require('node:path');
const { AndroidConfig, withAndroidManifest, withDangerousMod, withPlugins, XML } = require('expo/config-plugins');
const { withLaunchStatements } = require('./launch-statements.cjs');

const RULES = 'no_backup';
const NOTHING = {
  exclude: ['root', 'file', 'database', 'sharedpref', 'external'].map((domain) => ({ $: { domain, path: '.' } })),
};

/** AsyncStorage excludes its own directory. expo-file-system has no call that does so for the clips. */
const EXCLUDE_DOCUMENTS = `    if var documents = FileManager.default.urls(for: .documentDirectory, in: .userDomainMask).first {
      var values = URLResourceValues()
      values.isExcludedFromBackup = true
      try? documents.setResourceValues(values)
    }`;

async function writeRules(project) {
  await XML.writeXMLAsync({
    path: join(project.modRequest.platformProjectRoot, `app/src/main/res/xml/${RULES}.xml`),
    xml: { 'data-extraction-rules': { 'cloud-backup': [NOTHING], 'device-transfer': [NOTHING] } },
  });
  return project;
}

function nameRules(manifest) {
  Object.assign(AndroidConfig.Manifest.getMainApplicationOrThrow(manifest.modResults).$, {
    'android:dataExtractionRules': `@xml/${RULES}`,
    // A library that allows backup in its own manifest would otherwise fail the merge.
    'tools:replace': 'android:allowBackup',
  });
  return manifest;
}

/**
 * Keeps the family's data out of the phone's backups. From Android 12, `allowBackup: false` alone no longer stops a
 * copy to another phone.
 */
module.exports = (config) =>
  withPlugins(withLaunchStatements(config, 'no-backup', EXCLUDE_DOCUMENTS), [
    [withDangerousMod, ['android', writeRules]],
    [withAndroidManifest, nameRules],
  ]);
