import { PACKAGE_ID } from '../../domain/permissions';
import { BADGE_PERMISSIONS } from '../../plugins/removedPermissions';

const android = (...names: string[]) => names.map((name) => `android.permission.${name}`);

/**
 * The permissions that the linked libraries' Gradle dependencies add, with their own dependencies.
 * Only Gradle can fetch those manifests, so the list is kept here, by exact version: the release
 * check fails when an upgrade moves one.
 */
export const GRADLE_PERMISSIONS: Record<string, string[]> = {
  'androidx.biometric:biometric:1.2.0-alpha04': android('USE_BIOMETRIC', 'USE_FINGERPRINT'),
  'androidx.core:core:1.17.0': [`${PACKAGE_ID}.DYNAMIC_RECEIVER_NOT_EXPORTED_PERMISSION`],
  'androidx.work:work-runtime-ktx:2.9.1': android(
    'ACCESS_NETWORK_STATE',
    'FOREGROUND_SERVICE',
    'RECEIVE_BOOT_COMPLETED',
    'WAKE_LOCK',
  ),
  'com.android.installreferrer:installreferrer:2.2': [
    'com.google.android.finsky.permission.BIND_GET_INSTALL_REFERRER_SERVICE',
  ],
  'com.google.firebase:firebase-messaging:25.0.1': [
    ...android('ACCESS_NETWORK_STATE', 'INTERNET', 'POST_NOTIFICATIONS', 'WAKE_LOCK'),
    'com.google.android.c2dm.permission.RECEIVE',
  ],
  'me.leolin:ShortcutBadger:1.1.22': BADGE_PERMISSIONS,
};
