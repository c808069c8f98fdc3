import { GB } from '../../domain/units';
import { INTERNAL, type PhoneContents } from '../preview/description';
import { sampleApps } from './apps';
import { belongings } from './belongings';
import { cameraFiles } from './camera';
import { chatFiles } from './chats';
import { workshop } from './workshop';

/** A nearly full phone with something for every screen. One date always makes the same phone. */
export const samplePhone = (madeAt: number): PhoneContents => ({
  internal: { totalBytes: 128 * GB, freeBytes: 12.6 * GB },
  card: { totalBytes: 32 * GB },
  files: Object.fromEntries(
    Object.entries({ cameraFiles, chatFiles, belongings })
      .flatMap(([part, filesOf]) => filesOf(workshop(part, madeAt)))
      .map(({ path, ...file }) => [path, file]),
  ),
  conditions: { apps: sampleApps(madeAt), unreadableFolders: [`${INTERNAL}/Android/data`] },
});
