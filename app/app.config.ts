import type { ExpoConfig } from 'expo/config';

const config: ExpoConfig = {
  name: 'Quran Audio',
  slug: 'quran-audio',
  version: '0.1.0',
  scheme: 'quranaudio',
  userInterfaceStyle: 'automatic',
  ios: { bundleIdentifier: 'org.quranaudio.app', supportsTablet: true },
  android: { package: 'org.quranaudio.app' },
  web: { output: 'single', themeColor: '#009193' },
  plugins: [
    './plugins/withDownloadsOutOfBackup',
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
