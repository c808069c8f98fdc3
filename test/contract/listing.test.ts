import { range } from 'es-toolkit';
import { MB } from '../../domain/units';
import { memoryPhone } from '../support/memoryPhone';
import { realPhone } from '../support/realPhone';

async function list(phone, options = {}, onBatch = () => {}) {
  const batches = [];
  const end = await phone.device.storage.listFiles(
    [phone.internal, phone.card],
    async (batch) => onBatch(batches.push(batch)),
    { maxDepth: 100, ...options },
  );
  const runs = batches.flatMap((batch) => batch.runs);
  const files = runs.flatMap(({ folder, names, sizes, modifiedAts }) =>
    names.map((name, at) => ({
      path: `${folder}/${name}`,
      sizeBytes: sizes[at],
      modifiedAt: modifiedAts[at],
    })),
  );
  return { end, batches, runs, files, large: batches.flatMap((batch) => batch.large) };
}

describe.each([
  ['the stand-in', memoryPhone],
  ['the engine', realPhone],
])('listing on %s', (_, newPhone) => {
  test('covers every volume and hidden folders, with exact names, but not the bin', async () => {
    const phone = newPhone();
    const names = [
      'a.txt',
      '.hidden/b',
      'DCIM/🐊.mp4',
      '50% #1.mp4',
      'q"\\\n\t.txt',
      'Ünï/ 名前 ',
      `${phone.card}/c`,
    ];
    const written = names.map((name) => phone.write(name));
    phone.write('.unstow/batch/1-held.mp4');

    const { end, files } = await list(phone);

    expect(new Set(files)).toEqual(new Set(written));
    expect(end).toEqual({ status: 'done', fileCount: 7, skipped: 0, goneDigests: [] });
  });

  test('hands over large files on their own, at or above the size', async () => {
    const phone = newPhone();
    const large = phone.write('large', { size: 10 * MB });
    phone.write('small', { size: 10 * MB - 1 });
    expect((await list(phone, { largeBytes: 10 * MB })).large).toEqual([large]);
  });

  test('hands over only the runs that changed, and names those that have gone', async () => {
    const phone = newPhone();
    for (const name of ['same/a', 'edited/b', 'gone/c']) phone.write(name);
    const { runs } = await list(phone);
    const edited = phone.write('edited/b', { daysOld: 9 });
    phone.remove('gone');

    const { end, files } = await list(phone, { knownDigests: runs.map(({ digest }) => digest) });

    expect(files).toEqual([edited]);
    expect(end.fileCount).toBe(2);
    const outdated = runs.filter(({ folder }) => folder !== phone.at('same'));
    expect(new Set(end.goneDigests)).toEqual(new Set(outdated.map(({ digest }) => digest)));
  });

  test('one new file in a huge folder costs a small part of it', async () => {
    const phone = newPhone();
    for (const number of range(4000)) phone.write(`Camera/IMG_${number}.jpg`);
    const { runs } = await list(phone);
    const added = phone.write('Camera/new.jpg');

    const { files } = await list(phone, { knownDigests: runs.map(({ digest }) => digest) });

    expect(files).toContainEqual(added);
    expect(files.length).toBeLessThan(3100);
  });

  test('skips and counts an unreadable folder', async () => {
    const phone = newPhone();
    const readable = phone.write('open/a');
    phone.write('shut/b');
    phone.makeUnreadable('shut');
    expect(await list(phone)).toMatchObject({ files: [readable], end: { skipped: 1 } });
  });

  test('an unreadable volume is not an empty one', async () => {
    const phone = newPhone();
    phone.makeUnreadable(phone.card);
    expect((await list(phone)).end).toEqual({ status: 'unreadableRoot' });
  });

  test('refuses folders nested past the limit', async () => {
    const phone = newPhone();
    phone.write('a/b/c/file');
    expect((await list(phone, { maxDepth: 3 })).end.status).toBe('done');
    expect((await list(phone, { maxDepth: 2 })).end.status).toBe('tooDeep');
  });

  test('can be cancelled', async () => {
    const phone = newPhone();
    phone.write('a');
    const control = new AbortController();
    const { end } = await list(phone, { signal: control.signal }, () => control.abort());
    expect(end).toEqual({ status: 'cancelled' });
  });

  test('measures a folder with its subfolders, unless it cannot be read', async () => {
    const phone = newPhone();
    phone.write('a/one', { size: 5 });
    phone.write('a/b/two', { size: 7 });
    phone.write('ab/other', { size: 100 });
    const { measureFolder } = phone.device.storage;
    expect(await measureFolder(phone.at('a'))).toBe(12);
    phone.makeUnreadable('a');
    expect(await measureFolder(phone.at('a'))).toBeNull();
  });

  test('stats regular files only', async () => {
    const phone = newPhone();
    const file = phone.write('a/one');
    const paths = [file.path, phone.at('a'), phone.at('none')];
    expect(await phone.device.storage.statFiles(paths)).toEqual([file, null, null]);
  });
});

test('with largeBytes set, the engine reports the end of the walk before any run', async () => {
  const phone = realPhone();
  phone.write('small');
  const { batches } = await list(phone, { largeBytes: 10 * MB });
  const runCounts = batches.filter(({ walked }) => walked).map(({ runs }) => runs.length);
  expect(runCounts).toEqual([0, 1]);
});
