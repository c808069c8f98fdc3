import { MESSENGER_IDS, MESSENGERS, type MessengerId } from './messengers';

export type Source = 'camera' | 'downloads' | MessengerId;

export const SOURCES: readonly Source[] = ['camera', 'downloads', ...MESSENGER_IDS];

/** All that the rules need to know of a folder. Worked out once per folder, not once per file. */
export interface Place {
  /** `appPrivate` is Android/data and Android/obb; `appMedia` is Android/media. */
  area: 'appPrivate' | 'appMedia' | 'download' | 'dcim' | 'general';
  messenger: MessengerId | null;
  source: Source | null;
  hidden: boolean;
  /** A cache, temporary or trash directory, which other software may empty at any time. */
  transient: boolean;
  /** A messenger's GIF or status directory, outside Sent. */
  disposable: boolean;
  /** A messenger's backup or database folder. */
  chatBackup: boolean;
}

const STANDARD_FOLDERS = ['pictures', 'movies', 'dcim', 'download', 'music'];
const TRANSIENT_DIRECTORY = /caches?$|^(te?mp|trash(bin|can)?|\$?recycle[ ._]?bin|lost\.dir)$/;
const DISPOSABLE_DIRECTORY = /^(\.statuses|\.?gifs?|whatsapp( business)? animated gifs)$/;
const BACKUP_FOLDER = /^\.?(backups?|databases)$/;

function areaOf([top, second]: string[]): Place['area'] {
  if (top === 'android' && (second === 'data' || second === 'obb')) return 'appPrivate';
  if (top === 'android' && second === 'media') return 'appMedia';
  return top === 'download' || top === 'dcim' ? top : 'general';
}

function messengerOf([top = '', second = '', third = '']: string[]): MessengerId | null {
  const owns = (id: MessengerId) =>
    top === 'android'
      ? MESSENGERS[id].packages.includes(third)
      : MESSENGERS[id].folders.includes(STANDARD_FOLDERS.includes(top) ? second : top);
  return MESSENGER_IDS.find(owns) ?? null;
}

function plainSourceOf(area: Place['area'], [, second = '']: string[]): Source | null {
  if (area === 'download') return 'downloads';
  // Some makers keep screenshots and screen recordings in DCIM too.
  return area === 'dcim' && !second.startsWith('screen') ? 'camera' : null;
}

/** A GIF directory counts only at the depth where `messenger` creates it. A deeper one is the user's. */
function isDisposableDirectory(segments: string[], messenger: MessengerId) {
  const { folders, packages } = MESSENGERS[messenger];
  const index = segments.findIndex((segment) => DISPOSABLE_DIRECTORY.test(segment));
  const parentName = segments[index - 1] ?? '';
  return ['media', ...folders, ...packages].includes(parentName) && !segments.includes('sent');
}

/** `relativePath` is relative to the directory's volume. */
export function classifyDirectory(relativePath: string): Place {
  const segments = relativePath.toLowerCase().split('/');
  const area = areaOf(segments);
  const messenger = messengerOf(segments);
  const hasSegment = (pattern: RegExp) => segments.some((segment) => pattern.test(segment));
  return {
    area,
    messenger,
    source: messenger ?? plainSourceOf(area, segments),
    hidden: hasSegment(/^\./),
    transient: hasSegment(TRANSIENT_DIRECTORY),
    disposable: messenger !== null && isDisposableDirectory(segments, messenger),
    chatBackup: messenger !== null && hasSegment(BACKUP_FOLDER),
  };
}

export function sourceLabel(source: Source): string {
  if (source === 'camera') return 'Camera';
  return source === 'downloads' ? 'Downloads' : MESSENGERS[source].label;
}
