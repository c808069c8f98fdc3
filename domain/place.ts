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
  /** A messenger's GIF or status folder, outside Sent. */
  throwaway: boolean;
  /** A messenger's backup or database folder. */
  chatBackup: boolean;
}

const STANDARD_FOLDERS = ['pictures', 'movies', 'dcim', 'download', 'music', 'documents'];
const THROWAWAY_FOLDER = /^(\.statuses|\.?gifs?|whatsapp( business)? animated gifs)$/;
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

/** Takes a folder's path relative to its volume. */
export function placeOf(relativeFolder: string): Place {
  const parts = relativeFolder.toLowerCase().split('/');
  const area = areaOf(parts);
  const messenger = messengerOf(parts);
  const inMessenger = (folder: RegExp) =>
    messenger !== null && parts.some((part) => folder.test(part));
  return {
    area,
    messenger,
    source: messenger ?? plainSourceOf(area, parts),
    hidden: parts.some((part) => part.startsWith('.')),
    throwaway: inMessenger(THROWAWAY_FOLDER) && !parts.includes('sent'),
    chatBackup: inMessenger(BACKUP_FOLDER),
  };
}

export function sourceLabel(source: Source): string {
  if (source === 'camera') return 'Camera';
  return source === 'downloads' ? 'Downloads' : MESSENGERS[source].label;
}
