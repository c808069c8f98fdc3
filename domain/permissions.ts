export const PACKAGE_ID = 'app.unstow';

export interface DeclaredPermission {
  /** Its full Android name. */
  name: string;
  title: string;
  purpose: string;
  /** The system page where the owner can see or change it. */
  settings: 'allFiles' | 'usage' | 'app';
}

/** Every permission that the release declares. The app config and the audit screen both read it. */
export const PERMISSIONS: readonly DeclaredPermission[] = [
  {
    name: 'android.permission.MANAGE_EXTERNAL_STORAGE',
    title: 'All files',
    purpose: 'Finds what fills your storage, and moves files to the bin and back.',
    settings: 'allFiles',
  },
  {
    name: 'android.permission.PACKAGE_USAGE_STATS',
    title: 'Usage access',
    purpose: 'Shows each app’s data, its cache and when you last used it.',
    settings: 'usage',
  },
  {
    name: 'android.permission.POST_NOTIFICATIONS',
    title: 'Notifications',
    purpose: 'Tells you when a watched folder passes its limit.',
    settings: 'app',
  },
  {
    name: 'android.permission.READ_MEDIA_IMAGES',
    title: 'Photos',
    purpose: 'Scans your photos if you choose not to allow all files.',
    settings: 'app',
  },
  {
    name: 'android.permission.READ_MEDIA_VIDEO',
    title: 'Videos',
    purpose: 'Scans your videos if you choose not to allow all files.',
    settings: 'app',
  },
  {
    name: 'android.permission.READ_MEDIA_AUDIO',
    title: 'Music and audio',
    purpose: 'Scans your audio if you choose not to allow all files.',
    settings: 'app',
  },
  {
    name: 'android.permission.READ_MEDIA_VISUAL_USER_SELECTED',
    title: 'Selected photos',
    purpose: 'Notices when you have shared only some photos, which is too few to scan.',
    settings: 'app',
  },
  {
    name: 'android.permission.READ_EXTERNAL_STORAGE',
    title: 'Media on Android 11 and 12',
    purpose: 'Covers photos, videos and audio on those versions. Later ones ignore it.',
    settings: 'app',
  },
  {
    name: 'android.permission.QUERY_ALL_PACKAGES',
    title: 'Installed apps',
    purpose: 'Lists your apps, so that you can see their sizes.',
    settings: 'app',
  },
  {
    name: 'android.permission.USE_BIOMETRIC',
    title: 'Fingerprint or face',
    purpose: 'Opens the app lock, if you turn that on.',
    settings: 'app',
  },
  {
    name: 'android.permission.RECEIVE_BOOT_COMPLETED',
    title: 'Run after a restart',
    purpose: 'Keeps the watch list and auto-clean scheduled when the phone restarts.',
    settings: 'app',
  },
  {
    name: 'android.permission.WAKE_LOCK',
    title: 'Stay awake',
    purpose: 'Lets a background check finish before the phone sleeps.',
    settings: 'app',
  },
  {
    name: `${PACKAGE_ID}.DYNAMIC_RECEIVER_NOT_EXPORTED_PERMISSION`,
    title: 'Internal messages',
    purpose: 'Stops other apps from sending Unstow its own internal messages.',
    settings: 'app',
  },
];
