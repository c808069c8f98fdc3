import { isMedia, type FileKind } from './fileKind';
import type { Place } from './place';

/** The order is stored in the database: only append. */
export const CATEGORIES = [
  'photo',
  'video',
  'audio',
  'document',
  'download',
  'appData',
  'other',
] as const;

export type Category = (typeof CATEGORIES)[number];

export const CATEGORY_LABELS: Record<Category, string> = {
  photo: 'Photos',
  video: 'Videos',
  audio: 'Audio',
  document: 'Documents',
  download: 'Downloads',
  appData: 'App data',
  other: 'Other',
};

export function categoryOf(place: Place, kind: FileKind): Category {
  const byType = isMedia(kind) || kind === 'document' ? kind : 'other';
  if (place.area === 'appPrivate') return 'appData';
  if (place.area === 'appMedia' && byType === 'other') return 'appData';
  return place.area === 'download' ? 'download' : byType;
}

/** Documents, app data, chat backups and databases: never taken without asking. */
export const needsCaution = (place: Place, kind: FileKind) =>
  kind === 'document' ||
  kind === 'database' ||
  place.chatBackup ||
  categoryOf(place, kind) === 'appData';
