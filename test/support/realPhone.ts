import { execFileSync } from 'node:child_process';
import * as fs from 'node:fs';
import { tmpdir } from 'node:os';
import { dirname, join } from 'node:path';
import { desktopDevice } from '../../dev/host/desktopDevice';
import { startEngine } from '../../dev/host/engineProcess';
import { DAY_MS } from '../../domain/units';
import { defaultConditions } from '../standIn/conditions';
import { afterTest } from './afterTest';
import { withApp } from './withApp';

// Root ignores file modes. Without those powers, a read-only folder is read-only to the engine too.
const POWERS = '-dac_override,-dac_read_search';
const AS_A_USER =
  process.getuid() === 0 ? ['setpriv', `--bounding-set=${POWERS}`, `--inh-caps=${POWERS}`] : [];

let engine;
afterAll(() => engine?.stop());

/** One JVM serves a whole test file. */
export const engineTransport = () => (engine ??= startEngine(AS_A_USER)).transport;

export function temporaryFolder() {
  const folder = fs.realpathSync(fs.mkdtempSync(join(tmpdir(), 'unstow-')));
  afterTest(() => {
    execFileSync('chmod', ['-R', 'u+rwx', folder]);
    fs.rmSync(folder, { recursive: true });
  });
  return folder;
}

/** The real engine and real SQLite on temporary folders. Relative paths are on internal storage. */
export function realPhone(home = temporaryFolder()) {
  const [internal, card, state] = ['internal', 'card', 'state'].map((name) => join(home, name));
  for (const folder of [internal, card]) fs.mkdirSync(folder);
  const conditions = defaultConditions();
  const device = desktopDevice(engineTransport(), [internal, card], state, conditions);
  const { getVolumes } = device.storage;
  device.storage.getVolumes = async () =>
    (await getVolumes()).filter(({ root }) => !conditions.ejectedVolumes.includes(root));
  const at = (path) => (path.startsWith('/') ? path : join(internal, path));

  return withApp({
    internal,
    card,
    state,
    device,
    conditions,
    at,
    /** `size` pads the content with a hole, so a large file takes no room. Returns its stamp. */
    write(path, { content = path, size, daysOld = 1 } = {}) {
      fs.mkdirSync(dirname(at(path)), { recursive: true });
      fs.writeFileSync(at(path), content);
      if (size !== undefined) fs.truncateSync(at(path), size);
      const seconds = Math.floor((Date.now() - daysOld * DAY_MS) / 1000);
      fs.utimesSync(at(path), seconds, seconds);
      return { path: at(path), sizeBytes: fs.statSync(at(path)).size, modifiedAt: seconds * 1000 };
    },
    read: (path) => fs.readFileSync(at(path), 'utf8'),
    exists: (path) => fs.existsSync(at(path)),
    remove: (path) => fs.rmSync(at(path), { recursive: true }),
    makeReadOnly: (folder) => fs.chmodSync(at(folder), 0o555),
    makeUnreadable: (folder) => fs.chmodSync(at(folder), 0o000),
    /** Every file in and under the folder. */
    filesUnder: (folder) =>
      fs.existsSync(at(folder))
        ? fs
            .readdirSync(at(folder), { recursive: true, withFileTypes: true })
            .filter((entry) => entry.isFile())
            .map((entry) => join(entry.parentPath, entry.name))
        : [],
  });
}
