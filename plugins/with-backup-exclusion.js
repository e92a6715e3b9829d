const fs = require('node:fs');
const path = require('node:path');
const {
  AndroidConfig,
  CodeGenerator,
  withAndroidManifest,
  withAppDelegate,
  withDangerousMod,
  withPlugins,
} = require('expo/config-plugins');

// The document directory holds the takes and the database. No Expo module exposes this flag.
const EXCLUDE_DOCUMENTS_SWIFT = `    var documentDirectory = URL.documentsDirectory
    var backupValues = URLResourceValues()
    backupValues.isExcludedFromBackup = true
    try? documentDirectory.setResourceValues(backupValues)`;

const EXCLUDE_ALL_DOMAINS = ['root', 'file', 'database', 'sharedpref', 'external']
  .map((domain) => `    <exclude domain="${domain}" path="."/>`)
  .join('\n');

// From Android 12, allowBackup="false" does not stop a device-to-device transfer.
const DATA_EXTRACTION_RULES = `<?xml version="1.0" encoding="utf-8"?>
<data-extraction-rules>
  <cloud-backup>
${EXCLUDE_ALL_DOMAINS}
  </cloud-backup>
  <device-transfer>
${EXCLUDE_ALL_DOMAINS}
  </device-transfer>
</data-extraction-rules>
`;

function withExcludedDocuments(config) {
  return withAppDelegate(config, (modConfig) => {
    modConfig.modResults.contents = CodeGenerator.mergeContents({
      src: modConfig.modResults.contents,
      newSrc: EXCLUDE_DOCUMENTS_SWIFT,
      tag: 'backup-exclusion',
      anchor: /let delegate = ReactNativeDelegate\(\)/,
      offset: 0,
      comment: '    //',
    }).contents;
    return modConfig;
  });
}

function withExtractionRulesFile(config) {
  return withDangerousMod(config, [
    'android',
    (modConfig) => {
      const directory = path.join(modConfig.modRequest.platformProjectRoot, 'app/src/main/res/xml');
      fs.mkdirSync(directory, { recursive: true });
      fs.writeFileSync(path.join(directory, 'data_extraction_rules.xml'), DATA_EXTRACTION_RULES);
      return modConfig;
    },
  ]);
}

function withExtractionRulesAttribute(config) {
  return withAndroidManifest(config, (modConfig) => {
    const application = AndroidConfig.Manifest.getMainApplicationOrThrow(modConfig.modResults);
    application.$['android:dataExtractionRules'] = '@xml/data_extraction_rules';
    return modConfig;
  });
}

module.exports = function withBackupExclusion(config) {
  return withPlugins(config, [
    withExcludedDocuments,
    withExtractionRulesFile,
    withExtractionRulesAttribute,
  ]);
};
