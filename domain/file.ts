import { categoryOf, needsCaution, type Category } from './category';
import { kindOf, type FileKind } from './fileKind';
import { folderOf, nameOf, relativeTo } from './paths';
import { classifyDirectory, type Place } from './place';

/** One state of one file. The path is its identity; size and time show whether it changed. */
export interface FileStamp {
  path: string;
  sizeBytes: number;
  /** Whole milliseconds since 1970, like every time in the app. */
  modifiedAt: number;
}

export interface FileEntry extends FileStamp {
  name: string;
  /** The root of the volume that it lies on. */
  volume: string;
  place: Place;
  kind: FileKind;
  category: Category;
  caution: boolean;
  lastOpenedAt: number | null;
}

export interface Tally {
  count: number;
  bytes: number;
}

export function describeFile(
  { path, sizeBytes, modifiedAt }: FileStamp,
  volume: string,
): FileEntry {
  const name = nameOf(path);
  const place = classifyDirectory(relativeTo(folderOf(path), volume));
  const kind = kindOf(name);
  return {
    path,
    sizeBytes,
    modifiedAt,
    name,
    volume,
    place,
    kind,
    category: categoryOf(place, kind),
    caution: needsCaution(place, kind),
    // Android does not record when a file was opened.
    lastOpenedAt: null,
  };
}

export function tallyOf(files: Iterable<{ sizeBytes: number }>): Tally {
  const tally = { count: 0, bytes: 0 };
  for (const { sizeBytes } of files) {
    tally.count += 1;
    tally.bytes += sizeBytes;
  }
  return tally;
}

export const isUnchanged = (stamp: FileStamp, found: FileStamp | null | undefined) =>
  found?.sizeBytes === stamp.sizeBytes && found.modifiedAt === stamp.modifiedAt;

/** Changes when the file does, so a modified file drops out of a selection. */
export const getStampKey = ({ path, sizeBytes, modifiedAt }: FileStamp) =>
  `${sizeBytes} ${modifiedAt} ${path}`;
