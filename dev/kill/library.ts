import { range } from 'es-toolkit';
import * as fs from 'node:fs';
import { dirname, join } from 'node:path';
import { BIN_FOLDER } from '../../domain/bin/names';
import { isWithin } from '../../domain/paths';

export const BATCH_FILES = 1000;
const BYSTANDERS = 20;
const TAKEN_AT = new Date('2021-06-05T10:00:00Z');

/** In the same folders, and the same batch of the bin, but never asked for. */
export const isBystander = (path: string) => path.includes('/bystander ');

export const libraryPaths = (volume: string) =>
  range(BATCH_FILES + BYSTANDERS).map((at) =>
    join(
      volume,
      'DCIM',
      `Album ${at % 10}`,
      `${at < BATCH_FILES ? 'photo' : 'bystander'} ${at}.jpg`,
    ),
  );

/** Each file holds its own path, so it can be told wherever it ends up. */
export function fillLibrary(volume: string) {
  for (const path of libraryPaths(volume).filter((wanted) => !fs.existsSync(wanted))) {
    fs.mkdirSync(dirname(path), { recursive: true });
    fs.writeFileSync(path, path);
    fs.utimesSync(path, TAKEN_AT, TAKEN_AT);
  }
}

/** Every file but the bin's own, read without the app. `origin` is empty unless bytes and time are intact. */
export const survey = (volume: string) =>
  fs
    .readdirSync(volume, { recursive: true, withFileTypes: true })
    .filter((entry) => entry.isFile() && !entry.name.startsWith('.'))
    .map(({ parentPath, name }) => {
      const path = join(parentPath, name);
      return {
        path,
        origin:
          fs.statSync(path).mtimeMs === TAKEN_AT.getTime() ? fs.readFileSync(path, 'utf8') : '',
        held: isWithin(path, join(volume, BIN_FOLDER)),
      };
    });
