import { ActivityAction } from 'expo-intent-launcher';
import { getPermissionsAsync, requestPermissionsAsync } from 'expo-notifications';
import { Platform } from 'react-native';
import { PACKAGE_ID } from '../../domain/permissions';
import type { Permissions } from '../device';
import { native, type AskingState } from './nativeModule';
import { visit, visitSettingsOf } from './visit';

const android = (name: string) => `android.permission.${name}`;
const ALL_FILES = android('MANAGE_EXTERNAL_STORAGE');
const USAGE = android('PACKAGE_USAGE_STATS');
const NOTIFICATIONS = android('POST_NOTIFICATIONS');

const ANDROID_13 = 33;
const ANDROID_14 = 34;

/**
 * Media access means every photo and video. "Selected photos" is no access, since a scan would
 * report a handful of files as the whole phone. Android tells it apart only if it is asked for.
 */
function mediaPermissions() {
  const level = Number(Platform.Version);
  if (level < ANDROID_13) return { needed: [android('READ_EXTERNAL_STORAGE')], optional: [] };
  return {
    needed: [android('READ_MEDIA_IMAGES'), android('READ_MEDIA_VIDEO')],
    optional: [
      android('READ_MEDIA_AUDIO'),
      ...(level < ANDROID_14 ? [] : [android('READ_MEDIA_VISUAL_USER_SELECTED')]),
    ],
  };
}

const openOwnSettings = () => visitSettingsOf(PACKAGE_ID);

/** After two refusals Android shows no dialog, and only its settings can grant the permission. */
async function askOrOpenSettings({ canAskAgain }: AskingState, ask: () => Promise<unknown>) {
  await (canAskAgain ? ask() : openOwnSettings());
}

/** Some phones have no page for one app's switch, only the list of all apps. */
const openSwitch = (ownPage: ActivityAction, list: ActivityAction) =>
  visitSettingsOf(PACKAGE_ID, ownPage).catch(() => visit(list));

export const permissions: Permissions = {
  async read() {
    const { needed } = mediaPermissions();
    const granted = await native.checkPermissions([ALL_FILES, USAGE, NOTIFICATIONS, ...needed]);
    const has = (name: string) => granted[name] === true;
    return {
      storage: has(ALL_FILES) ? 'all' : needed.every(has) ? 'media' : 'none',
      usage: has(USAGE),
      notifications: has(NOTIFICATIONS),
    };
  },
  check: (names) => native.checkPermissions([...names]),
  requestAllFiles: () =>
    openSwitch(
      ActivityAction.MANAGE_APP_ALL_FILES_ACCESS_PERMISSION,
      ActivityAction.MANAGE_ALL_FILES_ACCESS_PERMISSION,
    ),
  async requestMedia() {
    const { needed, optional } = mediaPermissions();
    await askOrOpenSettings(await native.askingState(needed), () =>
      native.askPermissions([...needed, ...optional]),
    );
  },
  requestUsage: () =>
    openSwitch(ActivityAction.USAGE_ACCESS_SETTINGS, ActivityAction.USAGE_ACCESS_SETTINGS),
  requestNotifications: async () =>
    askOrOpenSettings(await getPermissionsAsync(), requestPermissionsAsync),
  openOwnSettings,
};
