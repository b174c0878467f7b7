const { join } = require('node:path');
const { AndroidConfig, withAndroidManifest, withDangerousMod, XML } = require('expo/config-plugins');

const RULES = 'no_backup';
const NOTHING = {
  exclude: ['root', 'file', 'database', 'sharedpref', 'external'].map((domain) => ({ $: { domain, path: '.' } })),
};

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

/** From Android 12, `allowBackup: false` no longer stops a child's records being copied to another phone. */
module.exports = (config) => withAndroidManifest(withDangerousMod(config, ['android', writeRules]), nameRules);
