// Exports both phone bundles and generates both native projects, then checks what they hold.
// Neither step needs Apple's or Android's SDK, and neither compiles native code.
import assert from 'node:assert/strict';
import {
  existsSync,
  mkdtempSync,
  readdirSync,
  readFileSync,
  rmSync,
  statSync,
  writeFileSync,
} from 'node:fs';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import { runExpo } from './runExpo';

const PLATFORMS = ['android', 'ios'];
const read = (path: string) => readFileSync(join('app', path), 'utf8');

function checkExport(): void {
  const folder = mkdtempSync(join(tmpdir(), 'quran-audio-export-'));
  // Hermes's compiler has no Linux build for Arm.
  const bytecode = process.platform === 'linux' && process.arch !== 'x64' ? ['--no-bytecode'] : [];
  runExpo([
    'export',
    ...PLATFORMS.flatMap((name) => ['--platform', name]),
    ...bytecode,
    '--output-dir',
    folder,
  ]);
  for (const platform of PLATFORMS) {
    const bundles = join(folder, '_expo/static/js', platform);
    const [bundle] = readdirSync(bundles);
    assert(bundle, `No ${platform} bundle was written`);
    console.log(
      `${platform} bundle: ${(statSync(join(bundles, bundle)).size / 1e6).toFixed(2)} MB`,
    );
  }
  rmSync(folder, { recursive: true });
}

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
  console.log('Native projects: background audio is set, and no needless permission is asked.');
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
checkExport();
