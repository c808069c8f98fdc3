import { AndroidConfig, withAndroidManifest, type ConfigPlugin } from 'expo/config-plugins';

const { ensureToolsAvailable, getMainApplicationOrThrow } = AndroidConfig.Manifest;

const STARTUP_PROVIDER = {
  $: {
    'android:name': 'androidx.startup.InitializationProvider',
    'android:authorities': '${applicationId}.androidx-startup',
    'android:exported': 'false',
    'tools:node': 'merge',
  },
  'meta-data': [
    { $: { 'android:name': 'androidx.work.WorkManagerInitializer', 'tools:node': 'remove' } },
    {
      $: {
        'android:name': 'app.unstow.storage.binding.WorkManagerSetup',
        'android:value': 'androidx.startup',
      },
    },
  ],
};

/**
 * Replaces WorkManager's default initializer with WorkManagerSetup.kt. A second initialization
 * throws, so the removal is in the app's manifest, which has the highest merge priority.
 */
const withWorkManagerSetup: ConfigPlugin = (config) =>
  withAndroidManifest(config, (mod) => {
    ensureToolsAvailable(mod.modResults);
    // Expo's type for <application> has no `provider` property.
    Object.assign(getMainApplicationOrThrow(mod.modResults), { provider: [STARTUP_PROVIDER] });
    return mod;
  });

export default withWorkManagerSetup;
