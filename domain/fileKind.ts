import { memoize } from 'es-toolkit';
import mime from 'mime';
import { extensionOf } from './paths';

/** The order is stored in the database: only append. */
export const FILE_KINDS = [
  'photo',
  'video',
  'audio',
  'document',
  'database',
  'installer',
  'unfinished',
  'archive',
  'other',
] as const;

/** What a file is by its name alone, wherever it lies. */
export type FileKind = (typeof FILE_KINDS)[number];

export const KIND_LABELS: Record<FileKind, string> = {
  photo: 'Photo',
  video: 'Video',
  audio: 'Audio',
  document: 'Document',
  database: 'Database or backup',
  installer: 'App installer',
  unfinished: 'Unfinished download',
  archive: 'Archive',
  other: 'File',
};

/** Endings that the MIME table lacks, or that mean something else on a phone. */
const BY_EXTENSION: [FileKind, RegExp][] = [
  ['installer', /^(apk|apks|apkm|xapk)$/],
  ['unfinished', /^(crdownload|part)$/],
  ['database', /^(db3?|db-wal|db-shm|sqlite(3|db)?|mdb|accdb|realm|kdbx?|backup|crypt\d*)$/],
  ['archive', /^(zip|rar|7z|tar|gz|tgz|bz2|xz|zst|iso)$/],
  ['photo', /^(arw|cr2|cr3|nef|orf|raf|rw2)$/],
  ['document', /^(azw[34]|kfx|fb2|chm|djvu?|cbz|cbr|hwpx?|wps|wpd|oxps|tex|msg)$/],
];

const BY_MIME_TYPE: [FileKind, RegExp][] = [
  ['photo', /^image\//],
  ['video', /^video\//],
  ['audio', /^audio\//],
  [
    'document',
    /^text\/|pdf|rtf|msword|ms-(word|excel|powerpoint|xps)|(office|open)document|onenote|epub|ebook|apple\.(pages|numbers|keynote)|rfc822/,
  ],
];

const firstMatch = (table: [FileKind, RegExp][], text: string) =>
  table.find(([, pattern]) => pattern.test(text))?.[0];

const kindOfExtension = memoize(
  (extension: string): FileKind =>
    firstMatch(BY_EXTENSION, extension) ??
    firstMatch(BY_MIME_TYPE, mime.getType(extension) ?? '') ??
    'other',
);

export const kindOf = (name: string): FileKind => kindOfExtension(extensionOf(name));

export const mimeTypeOf = (name: string) =>
  mime.getType(extensionOf(name)) ?? 'application/octet-stream';

export const isMedia = (kind: FileKind): kind is 'photo' | 'video' | 'audio' =>
  kind === 'photo' || kind === 'video' || kind === 'audio';
