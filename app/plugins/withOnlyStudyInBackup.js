// Android's backup keeps the study data and nothing else. Settings share one file with the list of
// downloads, which would come back without its audio.
const { mkdirSync, writeFileSync } = require('node:fs');
const { join } = require('node:path');
const { AndroidConfig, withAndroidManifest, withDangerousMod } = require('expo/config-plugins');

// Where expo-sqlite keeps it. Only with its journal can a write that was cut short be rolled back.
const KEPT = ['SQLite/study.db', 'SQLite/study.db-journal']
  .map((path) => `<include domain="file" path="${path}"/>`)
  .join('');

const RULES = [
  {
    // Up to Android 11.
    attribute: 'android:fullBackupContent',
    name: 'backup_rules',
    xml: `<full-backup-content>${KEPT}</full-backup-content>`,
  },
  {
    attribute: 'android:dataExtractionRules',
    name: 'data_extraction_rules',
    xml: `<data-extraction-rules><cloud-backup>${KEPT}</cloud-backup><device-transfer>${KEPT}</device-transfer></data-extraction-rules>`,
  },
];

function nameRules(android) {
  const application = AndroidConfig.Manifest.getMainApplicationOrThrow(android.modResults);
  for (const { attribute, name } of RULES) application.$[attribute] = `@xml/${name}`;
  return android;
}

function writeRules(android) {
  const folder = join(android.modRequest.platformProjectRoot, 'app/src/main/res/xml');
  mkdirSync(folder, { recursive: true });
  for (const { name, xml } of RULES) writeFileSync(join(folder, `${name}.xml`), `${xml}\n`);
  return android;
}

module.exports = (config) =>
  withDangerousMod(withAndroidManifest(config, nameRules), ['android', writeRules]);
