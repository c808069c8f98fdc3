import type { Tally } from './file';
import { folderOf, nameOf } from './paths';
import type { Volume } from './volume';

/** Its count and bytes cover everything beneath it. */
export interface FolderNode extends Tally {
  path: string;
  name: string;
  parent: FolderNode | null;
  subfolders: FolderNode[];
  ownFiles: Tally;
}

export interface FolderTree {
  has(path: string): boolean;
  /** The folder, or what is left above it once its files have gone. */
  nearest(path: string): FolderNode;
}

export type FolderRow = [path: string, volume: string, count: number, bytes: number];

/** The path of the top: a folder that stands for all volumes, or else the only one. */
export const ALL_STORAGE = '';

/** Rows are the folders that hold files. Those on a volume that is not mounted are left out. */
export function folderTreeOf(rows: FolderRow[], volumes: Volume[]): FolderTree {
  const byPath = new Map<string, FolderNode>();
  function add(path: string, name: string, parent: FolderNode | null) {
    const ownFiles = { count: 0, bytes: 0 };
    const node: FolderNode = { path, name, parent, subfolders: [], ownFiles, count: 0, bytes: 0 };
    parent?.subfolders.push(node);
    byPath.set(path, node);
    return node;
  }
  const nodeAt = (path: string): FolderNode =>
    byPath.get(path) ?? add(path, nameOf(path), nodeAt(folderOf(path)));

  const all = volumes.length === 1 ? null : add(ALL_STORAGE, 'All storage', null);
  const [firstVolume] = volumes.map(({ root, label }) => add(root, label, all));
  for (const [path, volume, count, bytes] of rows) {
    if (byPath.has(volume)) nodeAt(path).ownFiles = { count, bytes };
  }
  // A folder was added after its parent, so going backwards finds its subfolders summed already.
  for (const node of [...byPath.values()].reverse()) {
    for (const { count, bytes } of [node.ownFiles, ...node.subfolders]) {
      node.count += count;
      node.bytes += bytes;
    }
  }
  const nearest = (path: string): FolderNode =>
    byPath.get(path) ?? (path ? nearest(folderOf(path)) : (firstVolume as FolderNode));
  return { nearest, has: (path) => byPath.has(path) };
}

/** From the top down to the folder itself. */
export const trailTo = (folder: FolderNode): FolderNode[] =>
  folder.parent ? [...trailTo(folder.parent), folder] : [folder];

/** Goes down through folders that hold nothing but one other, such as Android above Android/media. */
export function firstFork(folder: FolderNode): FolderNode {
  const [only, second] = folder.subfolders;
  return only && !second && folder.ownFiles.count === 0 ? firstFork(only) : folder;
}
