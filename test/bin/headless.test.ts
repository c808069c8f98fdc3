import { execFile } from 'node:child_process';
import { promisify } from 'node:util';
import { PROJECT_ROOT } from '../../dev/projectRoot';
import { FAULT_TEXT } from '../../domain/fault';
import { DAY_MS } from '../../domain/units';
import { realPhone } from '../support/realPhone';
import { binnedPaths, launchAndDelete, pathsOf, stampAt, writeMany } from './support/files';

let phone;
beforeEach(() => {
  phone = realPhone();
});

/** Rejects unless the command exits with 0 and prints one JSON value. */
async function headless(...args) {
  const places = ['--folder', phone.internal, '--folder', phone.card, '--state', phone.state];
  const { stdout } = await promisify(execFile)(
    'npm',
    ['run', '-s', 'headless', '--', ...places, ...args],
    { cwd: PROJECT_ROOT },
  );
  return JSON.parse(stdout);
}

jest.setTimeout(180_000);

test('delete, bin, restore and purge print what was done and what failed', async () => {
  const [photo, film] = [phone.write('DCIM/50% #1 🐊.jpg'), phone.write(`${phone.card}/b.mp4`)];
  const absent = phone.at('absent');
  expect(await headless('delete', photo.path, film.path, absent)).toEqual({
    done: [photo.path, film.path],
    failed: [{ path: absent, reason: FAULT_TEXT.missing }],
  });

  const items = await headless('bin');
  const [heldPhoto, heldFilm] = [photo, film].map(({ path }) =>
    items.find(({ originalPath }) => originalPath === path),
  );
  expect(heldPhoto).toEqual({
    id: expect.any(String),
    originalPath: photo.path,
    sizeBytes: photo.sizeBytes,
    expiresAt: expect.any(String),
  });
  expect((Date.parse(heldPhoto.expiresAt) - Date.now()) / DAY_MS).toBeCloseTo(30, 1);

  await phone.wipeAppData();
  phone.write(photo.path, { content: 'a newer photo' });
  const path = phone.at('DCIM/50% #1 🐊 (restored).jpg');
  expect(await headless('restore', heldPhoto.id)).toEqual({ done: [path], failed: [] });
  expect(await headless('purge', heldFilm.id, heldPhoto.id)).toEqual({
    done: [film.path],
    failed: [{ path: heldPhoto.id, reason: FAULT_TEXT.notInBin }],
  });
  expect([stampAt(path), phone.heldOnDisk(phone.card)]).toEqual([{ ...photo, path }, []]);
});

test('each run first purges what has expired by --days-later', async () => {
  const { files } = await launchAndDelete(phone, 'held for 30 days');
  phone.preferences.retentionDays = 7;
  await launchAndDelete(phone, 'held for 7 days');
  await phone.quit();
  expect(await headless('--days-later', '8', 'bin')).toMatchObject([
    { originalPath: files[0].path },
  ]);
  expect(phone.heldOnDisk().map(phone.read)).toEqual(['held for 30 days']);
});

test('two runs on one state folder take turns', async () => {
  const paths = pathsOf(writeMany(phone, 300));
  const runs = await Promise.all([headless('delete', ...paths), headless('delete', ...paths)]);
  expect(runs.map(({ done }) => done.length).sort()).toEqual([0, 300]);
  expect(await binnedPaths(await phone.launch())).toEqual(paths);
});
