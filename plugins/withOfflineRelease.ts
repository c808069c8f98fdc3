import { AndroidConfig, withAndroidManifest, type ConfigPlugin } from 'expo/config-plugins';
import { REMOVED_PERMISSIONS } from './removedPermissions';
import { withXmlFile } from './withXmlFile';

const { addMetaDataItemToMainApplication, getMainApplicationOrThrow } = AndroidConfig.Manifest;

/** Firebase comes with expo-notifications, for push messages. Local alerts never touch it. */
const FIREBASE_SWITCHES = [
  'firebase_messaging_auto_init_enabled',
  'firebase_analytics_collection_enabled',
  'firebase_data_collection_default_enabled',
];

const withFirebaseOff: ConfigPlugin = (config) =>
  withAndroidManifest(config, (mod) => {
    const application = getMainApplicationOrThrow(mod.modResults);
    for (const name of FIREBASE_SWITCHES)
      addMetaDataItemToMainApplication(application, name, 'false');
    return mod;
  });

/** Expo's `blockedPermissions` would also cut a debug build off from Metro. */
const withReleaseManifest: ConfigPlugin = (config) =>
  withXmlFile(config, {
    path: 'release/AndroidManifest.xml',
    xml: {
      manifest: {
        $: {
          'xmlns:android': 'http://schemas.android.com/apk/res/android',
          'xmlns:tools': 'http://schemas.android.com/tools',
        },
        'uses-permission': REMOVED_PERMISSIONS.map((name) => ({
          $: { 'android:name': name, 'tools:node': 'remove' },
        })),
      },
    },
  });

const withOfflineRelease: ConfigPlugin = (config) => withReleaseManifest(withFirebaseOff(config));

export default withOfflineRelease;
