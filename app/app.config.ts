import type { ExpoConfig } from 'expo/config';

const TEAL = '#009193';

const config: ExpoConfig = {
  name: 'Quran Audio',
  slug: 'quran-audio',
  version: '0.2.0',
  icon: './assets/icon.png',
  scheme: 'quranaudio',
  userInterfaceStyle: 'automatic',
  ios: { bundleIdentifier: 'org.quranaudio.app', supportsTablet: true },
  android: {
    package: 'org.quranaudio.app',
    adaptiveIcon: {
      foregroundImage: './assets/mark.png',
      monochromeImage: './assets/mark.png',
      backgroundColor: TEAL,
    },
    blockedPermissions: [
      'android.permission.SYSTEM_ALERT_WINDOW',
      'android.permission.READ_EXTERNAL_STORAGE',
      'android.permission.WRITE_EXTERNAL_STORAGE',
    ],
  },
  web: { output: 'single', themeColor: TEAL, favicon: './assets/icon.png' },
  plugins: [
    './plugins/withBackgroundAudio',
    './plugins/withoutPush',
    // After withoutPush: a plugin listed later runs earlier.
    ['expo-notifications', { icon: './assets/notification.png', color: TEAL }],
    './plugins/withUnclippedText',
    // The app sets its own direction, which may differ from the device's.
    ['expo-localization', { supportsRTL: false }],
    ['expo-build-properties', { ios: { enableSceneSupport: true } }],
    ['expo-splash-screen', { image: './assets/mark.png', imageWidth: 240, backgroundColor: TEAL }],
    ['expo-secure-store', { faceIDPermission: false, configureAndroidBackup: false }],
    './plugins/withDownloadsOutOfBackup',
    './plugins/withOnlyStudyInBackup',
    [
      'expo-image-picker',
      {
        photosPermission: 'Choose a picture for your community profile.',
        cameraPermission: false,
        microphonePermission: false,
      },
    ],
  ],
};

export default config;
