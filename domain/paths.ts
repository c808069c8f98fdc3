/** Paths are absolute, use `/`, and have no trailing slash. */

export const folderOf = (path: string) => path.slice(0, Math.max(0, path.lastIndexOf('/')));

export const nameOf = (path: string) => path.slice(path.lastIndexOf('/') + 1);

/** True for the folder itself and for anything beneath it. */
export const isWithin = (path: string, folder: string) =>
  path === folder || path.startsWith(`${folder}/`);

/** Empty for the folder itself. */
export const relativeTo = (path: string, folder: string) => path.slice(folder.length + 1);

/** Lower case, without the dot. A name that only starts with a dot has none. */
export function extensionOf(name: string): string {
  const dot = name.lastIndexOf('.');
  return dot > 0
    ? name
        .slice(dot + 1)
        .trim()
        .toLowerCase()
    : '';
}
