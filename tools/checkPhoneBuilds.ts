// Exports both phone bundles and generates both native projects, then checks what they hold.
// Neither step needs Apple's or Android's SDK, and neither compiles native code.
import assert from 'node:assert/strict';
import { existsSync, readFileSync, rmSync, writeFileSync } from 'node:fs';
import { join } from 'node:path';
import { exportPhoneBundle } from './exportPhoneBundle';
import { runExpo } from './runExpo';

const PLATFORMS = ['android', 'ios'];
const read = (path: string) => readFileSync(join('app', path), 'utf8');

function checkNativeProjects(): void {
  const plist = read('ios/QuranAudio/Info.plist');
  assert.match(plist, /UIBackgroundModes<\/key>\s*<array>\s*<string>audio<\/string>\s*<\/array>/);
  assert.doesNotMatch(plist, /NS(Camera|Microphone|FaceID)UsageDescription/);
  assert.match(plist, /NSAllowsArbitraryLoads<\/key>\s*<false\/>/);
  assert.match(read('ios/QuranAudio/AppDelegate.swift'), /isExcludedFromBackup = true/);
  assert.doesNotMatch(read('ios/QuranAudio/QuranAudio.entitlements'), /aps-environment/);

  const manifest = read('android/app/src/main/AndroidManifest.xml');
  const asked = [
    ...manifest.matchAll(/<uses-permission android:name="android\.permission\.(\w+)"\/>/g),
  ];
  assert.deepEqual(
    asked.map(([, name]) => name),
    ['INTERNET', 'VIBRATE'],
  );
  assert.doesNotMatch(manifest, /usesCleartextTraffic="true"/);
  assert.match(manifest, /allowBackup="true"/);
  for (const attribute of ['fullBackupContent', 'dataExtractionRules']) {
    const [, name] = new RegExp(`${attribute}="@xml/(\\w+)"`).exec(manifest) ?? [];
    const kept = read(`android/app/src/main/res/xml/${name}.xml`).match(/(?<=path=")[^"]+/g);
    assert.deepEqual([...new Set(kept)], ['SQLite/study.db', 'SQLite/study.db-journal']);
  }

  const styles = read('android/app/src/main/res/values/styles.xml');
  assert.match(styles, /name="AppTheme"(?:(?!<\/style>).)*textViewStyle">@style\/AppTextView</s);
  assert.match(styles, /name="AppTextView"[^>]*>\s*<item name="android:useBoundsForWidth">false</);
  assert.match(styles, /android:shadowRadius">[1-9]/);
  console.log(
    'Native projects: background audio and text are set up, with no needless permission.',
  );
}

function checkPrebuild(): void {
  const generated = PLATFORMS.map((name) => join('app', name)).filter((path) => !existsSync(path));
  // Prebuild adds scripts to package.json.
  const packageJson = read('package.json');
  try {
    runExpo(['prebuild', '--no-install', '--no-clean']);
    checkNativeProjects();
  } finally {
    writeFileSync('app/package.json', packageJson);
    for (const path of generated) rmSync(path, { recursive: true, force: true });
  }
}

checkPrebuild();
for (const platform of PLATFORMS)
  console.log(`${platform} bundle: ${exportPhoneBundle(platform).toFixed(2)} MB`);
