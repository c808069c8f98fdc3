import { str as crc32 } from 'crc-32';
import * as fc from 'fast-check';
import * as fs from 'node:fs';
import { dirname, posix } from 'node:path';
import { heldNameFor, restorePath } from '../../domain/bin/names';
import { readRecord, writeRecord } from '../../domain/bin/record';
import { termsFor } from '../../domain/bin/terms';
import { nameOf } from '../../domain/paths';
import { RETENTION_CHOICES } from '../../domain/preferences';
import { cleanUp } from '../support/afterTest';
import { realPhone } from '../support/realPhone';
import {
  binnedPaths,
  emptyBin,
  launchAndDelete,
  pathsOf,
  recordsOn,
  restoreAll,
} from './support/files';
import { whereabouts } from './support/whereabouts';

const seed = 20270107;

const name = fc
  .string({ unit: 'binary', minLength: 1, maxLength: 120, size: 'max' })
  .filter((text) => !/[/\0]|^\.\.?$/.test(text) && Buffer.byteLength(text) <= 255);
const entries = fc
  .array(fc.array(name, { minLength: 1, maxLength: 3 }), { maxLength: 5 })
  .map((paths) =>
    paths.map((parts, at) => [heldNameFor(parts.join('/'), at + 1), parts.join('/')]),
  );
const terms = fc
  .tuple(
    fc.constantFrom(...RETENTION_CHOICES),
    fc.integer({ min: 0, max: 4e12 }),
    fc.integer({ min: 0, max: 4e12 }),
  )
  .map(([retention, date, steady]) =>
    termsFor(retention, { date, bootId: '7', uptimeMs: 5000 }, steady),
  );

const placeIn = (bytes, thousandths) => Math.floor((bytes.length * thousandths) / 1000);
const place = fc.noBias(fc.nat(999));
const cutOff = place.map((at) => (bytes) => bytes.subarray(0, placeIn(bytes, at)));
const garbled = fc.tuple(place, fc.nat(8), fc.uint8Array({ minLength: 1, maxLength: 8 })).map(
  ([at, length, noise]) =>
    (bytes) =>
      Buffer.concat([
        bytes.subarray(0, placeIn(bytes, at)),
        noise,
        bytes.subarray(placeIn(bytes, at) + length),
      ]),
);
const damage = fc.oneof(cutOff, garbled);

describe('the record reader', () => {
  test('reads back whatever was written', () => {
    fc.assert(
      fc.property(terms, entries, (written, pairs) => {
        expect(readRecord(writeRecord(written, pairs))).toEqual({
          terms: written,
          paths: new Map(pairs),
        });
      }),
      { seed },
    );
  });

  test('takes from a cut-off or garbled record every whole line, and nothing else', () => {
    fc.assert(
      fc.property(terms, entries, damage, (written, pairs, harm) => {
        const text = writeRecord(written, pairs);
        const damaged = harm(Buffer.from(text)).toString();
        const [hasHeader, ...isWhole] = text
          .split('\n')
          .map((line) => damaged.split('\n').includes(line));
        const read = readRecord(damaged);
        expect([null, hasHeader ? written : null]).toContainEqual(read.terms);
        expect(read.paths).toEqual(new Map(pairs.filter((_, at) => isWhole[at])));
      }),
      { seed, numRuns: 300 },
    );
  });

  test('gives no path that leaves the volume, or enters the bin or an app’s private folder', () => {
    const part = fc.constantFrom(
      '..',
      '.',
      '',
      'a',
      '...',
      '.unstow',
      '.UNSTOW',
      'Android',
      'DATA',
      'obb',
      'a\0',
      '\n',
    );
    fc.assert(
      fc.property(terms, fc.array(part, { maxLength: 4 }), (written, parts) => {
        const path = parts.join('/');
        const isSafe =
          posix.resolve('/volume', path) === `/volume/${path}` &&
          !/\0|^\.unstow(\/|$)|^android\/(data|obb)\//i.test(path);
        expect(readRecord(writeRecord(written, [['1-a', path]])).paths.has('1-a')).toBe(isSafe);
      }),
      { seed, numRuns: 1000 },
    );
  });
});

test('every held or restored name fits a folder, and no two attempts share one', () => {
  fc.assert(
    fc.property(name, fc.integer({ min: 1, max: 999 }), (original, number) => {
      const names = [number, number + 1].flatMap((each) => [
        heldNameFor(`/v/${original}`, each),
        nameOf(restorePath(`/v/${original}`, each)),
      ]);
      expect(names.filter((each) => Buffer.byteLength(each) > 255 || !each.isWellFormed())).toEqual(
        [],
      );
      expect(new Set(names).size).toBe(4);
    }),
    { seed, numRuns: 300 },
  );
});

describe.each(['kept', 'wiped'])('on real files, with the app’s data %s', (data) => {
  const NAMES = ['DCIM/a.jpg', 'Movies/a.jpg', 'Movies/🐊.mp4'];

  /** Deletes the files, lets `tamper` at their record, and launches long after they were to expire. */
  async function afterTampering(tamper) {
    const phone = realPhone();
    const { files } = await launchAndDelete(phone, ...NAMES);
    tamper(recordsOn(phone)[0], phone);
    if (data === 'wiped') await phone.wipeAppData();
    phone.passDays(40);
    return { phone, files, app: await phone.launch() };
  }

  async function expectAllRestorable({ phone, app, files }) {
    if (data === 'kept') expect(await binnedPaths(app)).toEqual(pathsOf(files));
    await restoreAll(app);
    const found = await whereabouts(phone, app);
    expect(Object.keys(found).sort()).toEqual(NAMES);
    expect(
      Object.values(found).filter(({ held, path }) => held || !path.startsWith(phone.internal)),
    ).toEqual([]);
  }

  /** Edits a record as another app might, with checksums that hold. */
  const forge = (pattern, replacement) => (record) => {
    const lines = fs.readFileSync(record, 'utf8').trimEnd().split('\n');
    const edited = lines.map((line) => line.slice(9).replace(pattern, replacement));
    fs.writeFileSync(
      record,
      edited
        .map((json) => `${(crc32(json) >>> 0).toString(16).padStart(8, '0')} ${json}\n`)
        .join(''),
    );
  };

  test('a record that is rewritten unchanged does expire', async () => {
    const { phone } = await afterTampering(forge('', ''));
    expect(phone.heldOnDisk()).toEqual([]);
  });

  test('a cut-off or garbled record gets no file purged or hidden', async () => {
    const property = fc.asyncProperty(damage, async (harm) => {
      await expectAllRestorable(
        await afterTampering((record) => {
          const sound = fs.readFileSync(record);
          const lines = `${harm(sound)}`.split('\n');
          fc.pre(
            `${sound}`
              .trimEnd()
              .split('\n')
              .some((line) => !lines.includes(line)),
          );
          fs.writeFileSync(record, harm(sound));
        }),
      );
    });
    await fc.assert(property.afterEach(cleanUp), { seed, numRuns: 8 });
  });

  test.each([
    ['is missing', (record) => fs.rmSync(record)],
    ['cannot be read', (record) => fs.chmodSync(record, 0)],
    ['is 4 GB long', (record) => fs.truncateSync(record, 2 ** 32)],
    ['is of a later version', forge('"version":1', '"version":2')],
    ['expires before its time', forge(/"expiresAt":\d+/, '"expiresAt":1')],
    ['leads off the volume', forge('"DCIM/', '"../card/')],
    ['leads into the bin', forge('"DCIM/', '".UNSTOW/')],
  ])('a record that %s gets no file purged or hidden', async (_, tamper) => {
    await expectAllRestorable(await afterTampering(tamper));
  });

  test('a file that was put among the held ones never expires with them', async () => {
    const { phone, app } = await afterTampering((record) =>
      fs.writeFileSync(`${dirname(record)}/mine.jpg`, 'mine'),
    );
    await restoreAll(app);
    expect(phone.read('Recovered by Unstow/mine.jpg')).toBe('mine');
  });

  test.each([
    ['a held file', (record) => `${dirname(record)}/1-a.jpg`],
    ['the batch', dirname],
    ['the bin', (record) => dirname(dirname(record))],
  ])('a link in place of %s gets nothing outside the bin purged', async (_, pathFor) => {
    let outside;
    const { phone, app } = await afterTampering((record, { card, filesUnder }) => {
      fs.renameSync(pathFor(record), `${card}/moved`);
      fs.symlinkSync(`${card}/moved`, pathFor(record));
      outside = filesUnder(card);
    });
    await emptyBin(app);
    expect(phone.filesUnder(phone.card)).toEqual(outside);
  });
});

test('a held file that has been written to since does not expire', async () => {
  const phone = realPhone();
  await launchAndDelete(phone, 'Movies/recording.mp4');
  fs.appendFileSync(phone.heldOnDisk()[0], ' and more');
  phone.passDays(40);
  expect(await (await phone.launch()).bin.items()).toMatchObject([
    { sizeBytes: 29, daysLeft: null },
  ]);
});
