import { readFileSync } from 'node:fs';
import { join } from 'node:path';
import { ENGINE_SOURCES } from '../../dev/host/buildEngine';
import { PROJECT_ROOT } from '../../dev/projectRoot';

// jest-expo poses as Expo Go, where the libraries turn features off.
jest.mock('expo', () => ({ ...jest.requireActual('expo'), isRunningInExpoGo: () => false }));

/** Puts mock functions where `requireNativeModule` looks, so that all the JavaScript above is real. */
function standIn(name: string, functions: string[], constants = {}) {
  const module = Object.fromEntries(functions.map((key) => [key, jest.fn()]));
  globalThis.expo.modules[name] = { ...module, ...constants, __expo_module_name__: name };
  return module;
}

const definition = readFileSync(
  join(PROJECT_ROOT, ENGINE_SOURCES, '../binding/DeviceStorageModule.kt'),
  'utf8',
);

/** Has exactly the functions that Kotlin declares. */
export const android = standIn(
  'DeviceStorage',
  Array.from(definition.matchAll(/Function\("(\w+)"/g), ([, name]) => name),
);
for (const [, name] of definition.matchAll(/AsyncFunction\("(\w+)"/g)) {
  android[name].mockResolvedValue(null);
}

export const launcher = standIn('ExpoIntentLauncher', ['startActivity', 'getApplicationIcon']);
export const biometricPrompt = standIn('ExpoLocalAuthentication', [
  'isEnrolledAsync',
  'authenticateAsync',
]);
export const workManager = standIn('ExpoBackgroundTask', [
  'getStatusAsync',
  'registerTaskAsync',
  'unregisterTaskAsync',
]);
export const taskManager = standIn(
  'ExpoTaskManager',
  ['addListener', 'isTaskRegisteredAsync', 'notifyTaskFinishedAsync'],
  { EVENT_NAME: 'TaskManager.executeTask' },
);
export const alerts = standIn('ExpoNotificationScheduler', ['scheduleNotificationAsync']);
export const alertChannels = standIn('ExpoNotificationChannelManager', [
  'setNotificationChannelAsync',
]);
export const alertTaps = standIn('ExpoNotificationsEmitter', [
  'getLastNotificationResponse',
  'clearLastNotificationResponse',
]);
export const alertPermission = standIn('ExpoNotificationPermissionsModule', [
  'getPermissionsAsync',
  'requestPermissionsAsync',
]);
export const pushTokens = standIn('ExpoPushTokenManager', ['getDevicePushTokenAsync']);
standIn('ExpoNotificationChannelGroupManager', []);
export const keystore = standIn('ExpoSecureStore', ['getValueWithKeyAsync']);
