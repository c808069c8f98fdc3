import { countBy, random, sample } from 'es-toolkit';
import { existsSync, mkdtempSync, realpathSync, rmSync } from 'node:fs';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import type { EngineTransport } from '../../device/engine/call';
import { locationOf } from '../../domain/bin/items';
import type { Services } from '../../services';
import { desktopDevice, launchWithoutScreens } from '../host/desktopDevice';
import { killApp } from './killApp';
import { BATCH_FILES, fillLibrary, isBystander, libraryPaths, survey } from './library';

const ACTIONS = ['delete', 'restore', 'purge'] as const;
type Action = (typeof ACTIONS)[number];

export interface Round {
  action: Action;
  landed: 'before the first file' | 'among the files' | 'after the last file' | 'too late';
  lost: number;
  doubled: number;
  /** On disk but not listed in the bin, or the other way round. */
  mislisted: number;
  /** Anything left over, such as the empty file that reserves a name. */
  stray: number;
}

/** After a relaunch: is the bin's list true, and does restoring it bring every file home intact? */
async function audit({ bin }: Services, volume: string, owed: string[]) {
  const items = await bin.items();
  const listed = new Map(items.map((item) => [locationOf(item), item.originalPath]));
  const held = survey(volume).filter((file) => file.held);
  const agreed = held.filter(({ path, origin }) => listed.get(path) === origin).length;

  await bin.restore(items);
  const found = survey(volume);
  const copies = countBy(found, ({ origin }) => origin);
  const atHome = new Set(
    found.filter(({ path, origin }) => path === origin).map(({ path }) => path),
  );
  return {
    lost: owed.filter((path) => !atHome.has(path)).length,
    doubled: libraryPaths(volume).filter((path) => (copies[path] ?? 0) > 1).length,
    mislisted: items.length + held.length - 2 * agreed,
    stray: found.length - atHome.size,
  };
}

function landingOf(moved: number, killed: boolean): Round['landed'] {
  if (!killed) return 'too late';
  if (moved === 0) return 'before the first file';
  return moved < BATCH_FILES ? 'among the files' : 'after the last file';
}

/**
 * Takes the three actions in turn. Half of the kills come when a file chosen at random moves, which
 * lands among the files on any machine. The others come at a random time, to reach the record and the database.
 */
export async function* killRounds(transport: EngineTransport): AsyncGenerator<Round> {
  const home = realpathSync(mkdtempSync(join(tmpdir(), 'unstow-kill-')));
  const [volume, state] = [join(home, 'volume'), join(home, 'state')];
  const fullMs: Partial<Record<Action, number>> = {};

  async function withApp<Result>(work: (app: Services) => Promise<Result>) {
    const app = await launchWithoutScreens(desktopDevice(transport, [volume], state));
    return work(app).finally(app.close);
  }

  async function play(action: Action, afterMs?: number) {
    fillLibrary(volume);
    if (action !== 'delete') {
      await withApp(async ({ bin, files, scan }) => {
        await scan.run();
        await bin.deleteFiles(await files.all({}), { owner: null });
      });
    }
    const moving = survey(volume).filter(({ origin }) => !isBystander(origin));
    const trigger = sample(moving).path;
    const { ranMs, killed } = await killApp(
      [action, volume, state, sample(['30', 'off'])],
      (elapsedMs) => (afterMs === undefined ? !existsSync(trigger) : elapsedMs >= afterMs),
    );

    const moved = new Set(
      moving.filter(({ path }) => !existsSync(path)).map(({ origin }) => origin),
    );
    const owed = libraryPaths(volume).filter((path) => action !== 'purge' || !moved.has(path));
    // Now and then the app's data goes too, which leaves only the records.
    if (random(5) < 1) rmSync(state, { recursive: true });
    const harm = await withApp((app) => audit(app, volume, owed));
    return { ranMs, round: { action, landed: landingOf(moved.size, killed), ...harm } };
  }

  try {
    for (;;) {
      for (const action of ACTIONS) yield (await play(action)).round;
      for (const action of ACTIONS) {
        const withinMs = (fullMs[action] ??= (await play(action, Infinity)).ranMs);
        const { ranMs, round } = await play(action, random(withinMs));
        if (round.landed === 'too late') fullMs[action] = ranMs;
        yield round;
      }
    }
  } finally {
    rmSync(home, { recursive: true });
  }
}
