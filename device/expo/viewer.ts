import { getApplicationIconAsync } from 'expo-intent-launcher';
import { Problem } from '../../domain/problem';
import type { Viewer } from '../device';
import { mediaDetails } from './mediaDetails';
import { native } from './nativeModule';
import { visitSettingsOf } from './visit';

const INSTALLER = 'application/vnd.android.package-archive';

/** The ASCII that an address cannot hold as it is. Other letters can, and a broken one cannot be encoded. */
const NEEDS_ESCAPE = /[^\w/.\u0080-\uffff-]/g;

/** An item that Android holds is known by its MediaStore address instead. */
const isPath = (location: string) => location.startsWith('/');

const uriOf = (location: string) =>
  isPath(location) ? `file://${location.replace(NEEDS_ESCAPE, encodeURIComponent)}` : location;

export const viewer: Viewer = {
  previewUri: uriOf,

  mediaDetails: (location, mimeType) => mediaDetails(uriOf(location), mimeType),

  async openFile(location, mimeType) {
    // Android's installer ignores, without a word, an app that lacks the permission to install.
    if (mimeType === INSTALLER) {
      throw new Problem(
        'Unstow has no permission to install apps. Open this installer from your Files app.',
      );
    }
    const uri = isPath(location) ? await native.shareableUri(location) : location;
    try {
      await native.openInOtherApp(uri, mimeType);
    } catch (cause) {
      throw new Problem('No app on this phone can open this file.', { cause });
    }
  },

  appIconUri: (packageId) =>
    getApplicationIconAsync(packageId).then(
      (uri) => uri || null,
      // The app has been removed since it was listed.
      () => null,
    ),

  openAppInfo: (packageId) => visitSettingsOf(packageId),
};
