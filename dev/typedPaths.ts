import { statSync } from 'node:fs';
import { resolve } from 'node:path';

/** npm runs a script from the project's root, wherever it was typed. */
export const asTyped = (path: string) => resolve(process.env.INIT_CWD ?? '.', path);

export function existingFolder(typed: string): string {
  const path = asTyped(typed);
  if (!statSync(path, { throwIfNoEntry: false })?.isDirectory())
    throw new Error(`${path} is not a folder.`);
  return path;
}
