import { Platform } from 'react-native';
import { permissions } from '../../device/expo/permissions';
import { PERMISSIONS } from '../../domain/permissions';
import { alertPermission, android, launcher } from './nativeModules';

const short = (name) => name.replace('android.permission.', '');
const OWN_SETTINGS = [
  'android.settings.APPLICATION_DETAILS_SETTINGS',
  { data: 'package:app.unstow' },
];

function onAndroid(level, granted = []) {
  jest.spyOn(Platform, 'Version', 'get').mockReturnValue(level);
  android.checkPermissions.mockImplementation(async (names) =>
    Object.fromEntries(names.map((name) => [name, granted.includes(short(name))])),
  );
}

beforeEach(() => jest.clearAllMocks());

test.each([
  [30, ['MANAGE_EXTERNAL_STORAGE'], 'all'],
  [32, ['READ_EXTERNAL_STORAGE'], 'media'],
  [33, ['READ_MEDIA_IMAGES', 'READ_MEDIA_VIDEO'], 'media'],
  [33, ['READ_MEDIA_AUDIO'], 'none'],
  [34, ['READ_MEDIA_VISUAL_USER_SELECTED', 'READ_MEDIA_AUDIO'], 'none'],
  [36, [], 'none'],
])('at API level %i, %j is storage access "%s"', async (level, granted, storage) => {
  onAndroid(level, [...granted, 'PACKAGE_USAGE_STATS']);
  expect(await permissions.read()).toEqual({ storage, usage: true, notifications: false });
});

test.each([
  [30, 1],
  [33, 3],
  [36, 4],
])(
  'at API level %i the media dialog asks for %i of the declared permissions',
  async (level, count) => {
    onAndroid(level);
    android.askingState.mockResolvedValue({ canAskAgain: true });
    await permissions.requestMedia();
    const [[asked]] = android.askPermissions.mock.calls;
    expect(asked).toHaveLength(count);
    expect(PERMISSIONS.map(({ name }) => name)).toEqual(expect.arrayContaining(asked));
    expect(launcher.startActivity).not.toHaveBeenCalled();
  },
);

test('a request leads to settings once Android will no longer ask', async () => {
  onAndroid(34);
  android.askingState.mockResolvedValue({ canAskAgain: false });
  alertPermission.getPermissionsAsync.mockResolvedValue({ canAskAgain: false });
  await permissions.requestMedia();
  await permissions.requestNotifications();
  expect(launcher.startActivity.mock.calls).toEqual([OWN_SETTINGS, OWN_SETTINGS]);
  expect(android.askPermissions).not.toHaveBeenCalled();
});

test('a phone with no all-files page for one app gets the list of apps', async () => {
  launcher.startActivity.mockRejectedValueOnce(new Error('No Activity found to handle Intent'));
  await permissions.requestAllFiles();
  expect(launcher.startActivity.mock.calls.map(([action]) => action)).toEqual([
    'android.settings.MANAGE_APP_ALL_FILES_ACCESS_PERMISSION',
    'android.settings.MANAGE_ALL_FILES_ACCESS_PERMISSION',
  ]);
});

test('a double tap opens settings once', async () => {
  await Promise.all([permissions.openOwnSettings(), permissions.openOwnSettings()]);
  expect(launcher.startActivity.mock.calls).toEqual([OWN_SETTINGS]);
});
