// Lets this file and the plugins import TypeScript.
import 'tsx/cjs';
import type { ExpoConfig } from 'expo/config';
import { PACKAGE_ID, PERMISSIONS } from './domain/permissions';
import { version } from './package.json';
import { EMBEDDED_FONTS } from './plugins/embeddedFonts';

const BLUE = '#0061CB';

const config: ExpoConfig = {
  name: 'Unstow',
  slug: 'unstow',
  version,
  platforms: ['android'],
  userInterfaceStyle: 'automatic',
  icon: './assets/icon.png',
  android: {
    package: PACKAGE_ID,
    versionCode: 1,
    allowBackup: false,
    permissions: PERMISSIONS.map(({ name }) => name),
    adaptiveIcon: {
      foregroundImage: './assets/icon-foreground.png',
      monochromeImage: './assets/icon-monochrome.png',
      backgroundColor: BLUE,
    },
  },
  experiments: { reactCompiler: true },
  plugins: [
    ['expo-build-properties', { android: { minSdkVersion: 30 } }],
    ['expo-font', { android: { fonts: EMBEDDED_FONTS } }],
    ['expo-notifications', { icon: './assets/notification-icon.png', color: BLUE }],
    [
      'expo-splash-screen',
      {
        image: './assets/splash.png',
        imageWidth: 128,
        backgroundColor: '#F5F7FA',
        dark: { image: './assets/splash.png', backgroundColor: '#141416' },
      },
    ],
    './plugins/withOfflineRelease.ts',
    './plugins/withNoBackup.ts',
    './plugins/withWorkManagerSetup.ts',
  ],
};

export default config;
