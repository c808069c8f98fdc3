import { attempt, memoize } from 'es-toolkit';
import { lstatSync, realpathSync } from 'node:fs';
import { folderOf, isWithin } from '../../domain/paths';

/** The one argument that is text to store, and never a path. */
const FREE_TEXT = 'record';

function textsIn(value: unknown): string[] {
  if (typeof value === 'string') return [value];
  if (Array.isArray(value)) return value.flatMap(textsIn);
  return Object.entries(value ?? {}).flatMap(([key, inner]) =>
    key === FREE_TEXT && typeof inner === 'string' ? [] : [key, ...textsIn(inner)],
  );
}

/**
 * The first text in a call's arguments that could lead out of `root`, which is a real path.
 * Every text is taken for a path, so a call that is added later is confined too.
 */
export function findEscape(root: string, args: unknown): string | undefined {
  const leadsInside: (path: string) => boolean = memoize((path: string) => {
    if (path === root) return true;
    if (!leadsInside(folderOf(path))) return false;
    const [, found] = attempt(() => lstatSync(path, { throwIfNoEntry: false }));
    if (!found?.isSymbolicLink()) return true;
    const [, target] = attempt(() => realpathSync.native(path));
    return target !== null && isWithin(target, root);
  });

  return textsIn(args).find((text) => {
    // The engine runs in `root`, so that is where it would look for a bare name.
    const path = text.includes('/') ? text : `${root}/${text}`;
    return !isWithin(path, root) || path.split('/').includes('..') || !leadsInside(path);
  });
}
