import type { Category } from './category';
import type { Source } from './place';

/** A file matches when it meets every field that is set. */
export interface FileFilter {
  minBytes?: number;
  category?: Category;
  olderThanDays?: number;
  source?: Source;
  volume?: string;
  /** The folder's own files, not those of its subfolders. */
  folder?: string;
  search?: string;
  kept?: 'hide' | 'only';
}

export const FILE_SORTS = ['largest', 'smallest', 'oldest', 'newest', 'name'] as const;

export type FileSort = (typeof FILE_SORTS)[number];
