import { folderOf, nameOf, relativeTo } from '../paths';

export const BIN_FOLDER = '.unstow';

/** Where a file returns to when its record is too damaged to say where it came from. */
const RECOVERED_FOLDER = 'Recovered by Unstow';

const MAX_NAME_BYTES = 255;
const MAX_EXTENSION_LENGTH = 32;
const MAX_BYTES_PER_UNIT = 3;

const fits = (name: string) =>
  name.length * MAX_BYTES_PER_UNIT <= MAX_NAME_BYTES ||
  new TextEncoder().encode(name).length <= MAX_NAME_BYTES;

/** Puts `suffix` before the extension, and drops whole characters from the stem until the name fits. */
function fitName(name: string, suffix: string): string {
  const dot = name.lastIndexOf('.');
  const stemEnd = dot > 0 && name.length - dot <= MAX_EXTENSION_LENGTH ? dot : name.length;
  const ending = suffix + name.slice(stemEnd);
  let stem = name.slice(0, stemEnd);
  while (!fits(stem + ending)) stem = [...stem].slice(0, -1).join('');
  return stem + ending;
}

/** A phone can have names with these characters from before Android 11, which refuses to make new ones. */
const plainly = (path: string) => path.replace(/["*:<>?\\|\0-\x1f\x7f]/g, '_');

/** Where a file returns to when Android forbids its own path. */
export const permittedPath = (path: string, volume: string) =>
  `${volume}/${plainly(relativeTo(path, volume))}`;

/** Keeps the file's own name, so that it can be told and opened even without its record. */
export const heldNameFor = (path: string, number: number) =>
  // An SD card drops dots from the end of a name, which would then no longer match its record.
  fitName(`${number}-${plainly(nameOf(path))}`, '').replace(/[. ]+$/, '');

export const recoveredPath = (volume: string, heldName: string) =>
  `${volume}/${RECOVERED_FOLDER}/${heldName.replace(/^\d+-(?!\.{0,2}$)/, '')}`;

export const heldPath = (volume: string, batch: string, heldName: string) =>
  `${volume}/${BIN_FOLDER}/${batch}/${heldName}`;

export const MAX_RESTORE_ATTEMPTS = 1000;

/** The path itself, then "name (restored)", then "name (restored 2)" and so on. */
export function restorePath(path: string, attempt: number): string {
  if (attempt === 0) return path;
  const suffix = attempt === 1 ? ' (restored)' : ` (restored ${attempt})`;
  return `${folderOf(path)}/${fitName(nameOf(path), suffix)}`;
}
