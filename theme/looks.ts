import type MaterialCommunityIcons from '@expo/vector-icons/MaterialCommunityIcons';
import type { Category } from '../domain/category';
import type { FileKind } from '../domain/fileKind';
import type { Safety } from '../domain/rating';
import type { Tone } from './tokens';

export type IconName = keyof typeof MaterialCommunityIcons.glyphMap;

export interface Look {
  icon: IconName;
  tone: Tone;
}

export const CATEGORY_TONES: Record<Category, Tone> = {
  photo: 'green',
  video: 'pink',
  audio: 'purple',
  document: 'teal',
  download: 'amber',
  appData: 'olive',
  other: 'orange',
};

export const KIND_LOOKS: Record<FileKind, Look> = {
  photo: { icon: 'image-outline', tone: 'green' },
  video: { icon: 'movie-open-outline', tone: 'pink' },
  audio: { icon: 'music-note', tone: 'purple' },
  document: { icon: 'file-document-outline', tone: 'teal' },
  database: { icon: 'database-outline', tone: 'blue' },
  installer: { icon: 'android', tone: 'amber' },
  unfinished: { icon: 'progress-download', tone: 'amber' },
  archive: { icon: 'folder-zip-outline', tone: 'amber' },
  other: { icon: 'file-outline', tone: 'orange' },
};

export const SAFETY_TONES: Record<Safety, Tone> = {
  safe: 'green',
  review: 'amber',
  caution: 'red',
};

export const FOLDER_LOOK: Look = { icon: 'folder-outline', tone: 'blue' };
