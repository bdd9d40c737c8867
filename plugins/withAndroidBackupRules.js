const { AndroidConfig, withAndroidManifest } = require('expo/config-plugins');

const { withAndroidResource } = require('./withAndroidResource');

const RULES_RESOURCE_NAME = 'data_extraction_rules';

// There is no <device-transfer> element, so a direct phone-to-phone transfer still copies the data.
const RULES_XML = `<?xml version="1.0" encoding="utf-8"?>
<data-extraction-rules>
  <cloud-backup>
    <exclude domain="root" path="." />
    <exclude domain="file" path="." />
    <exclude domain="database" path="." />
    <exclude domain="sharedpref" path="." />
    <exclude domain="external" path="." />
  </cloud-backup>
</data-extraction-rules>
`;

/** Excludes the app's data from cloud backups on Android 12 and later. `allowBackup` covers earlier versions. */
module.exports = function withAndroidBackupRules(config) {
  const configWithRules = withAndroidResource(config, `xml/${RULES_RESOURCE_NAME}.xml`, () => RULES_XML);

  return withAndroidManifest(configWithRules, (manifestConfig) => {
    const application = AndroidConfig.Manifest.getMainApplicationOrThrow(manifestConfig.modResults);
    application.$['android:dataExtractionRules'] = `@xml/${RULES_RESOURCE_NAME}`;
    return manifestConfig;
  });
};
