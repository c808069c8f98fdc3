import * as fc from 'fast-check';
import { createHash } from 'node:crypto';
import { PHOTO_SCALE } from '../../domain/photos';
import { GB } from '../../domain/units';
import { memoryPhone } from '../support/memoryPhone';
import { realPhone } from '../support/realPhone';

const hex = (...hashes) => hashes.map((hash) => hash.toString(16).padStart(16, '0')).join('');

describe.each([
  ['the stand-in', memoryPhone],
  ['the engine', realPhone],
])('reading content on %s', (_, newPhone) => {
  let phone, storage, first, copy, other;

  beforeEach(() => {
    phone = newPhone();
    storage = phone.device.storage;
    first = phone.write('🐊.mp4', { content: 'film' });
    copy = phone.write('50% #1.mp4', { content: 'film' });
    other = phone.write('other.mp4', { content: 'song' });
  });

  test('copies have one sample and one hash, but an identity each', async () => {
    const samples = await storage.sampleFiles([first, copy, other]);
    const hashes = await storage.hashFiles([first, copy, other]);
    expect(samples.map((sample) => sample === samples[0])).toEqual([true, true, false]);
    expect(hashes.map(({ hash }) => hash === hashes[0].hash)).toEqual([true, true, false]);
    expect(new Set(hashes.map(({ identity }) => identity)).size).toBe(3);
  });

  test('a file that has gone, has changed or cannot be read answers null', async () => {
    const locked = phone.write('locked/file');
    phone.makeUnreadable('locked');
    phone.remove(first.path);
    const files = [first, { ...copy, modifiedAt: 5 }, { ...other, sizeBytes: 3 }, locked];
    const nulls = files.map(() => null);
    expect(await storage.sampleFiles(files)).toEqual(nulls);
    expect(await storage.hashFiles(files)).toEqual(nulls);
    expect(await storage.measurePhotos(files, PHOTO_SCALE)).toEqual(nulls);
  });

  test('a missing file does not prevent hashing its copy', async () => {
    const [expectedHash] = await storage.hashFiles([copy]);
    phone.remove(first.path);
    expect(await storage.hashFiles([first, copy])).toEqual([null, expectedHash]);
  });

  test('a file that is no picture has no measures', async () => {
    expect(await storage.measurePhotos([first], PHOTO_SCALE)).toMatchObject([
      { hash: null, sharpness: null },
    ]);
  });

  test('nothing is read after the signal', async () => {
    expect(await storage.hashFiles([first], AbortSignal.abort())).toEqual([null]);
  });

  test('only two distinct files with the same bytes compare equal', async () => {
    const gone = phone.at('gone');
    const pairs = [copy.path, other.path, first.path, gone].map((path) => [first.path, path]);
    expect(await storage.compareFiles([...pairs, [gone, gone]])).toEqual([
      true,
      false,
      false,
      false,
      false,
    ]);
  });

  test('a cluster reaches as far as the distance from its keeper, and makes no chain', async () => {
    const [six, seven, eight] = [0b111111, 0b1111111, 0b11111111];
    expect(await storage.clusterPhotos(hex(0, six, seven, eight), 6)).toEqual([
      [0, 1],
      [2, 3],
    ]);
    expect(await storage.clusterPhotos(hex(0, seven, six), 6)).toEqual([[1, 2]]);
    expect(await storage.clusterPhotos('', 6)).toEqual([]);
  });
});

test('the engine’s index finds the same clusters as comparing every pair', async () => {
  const [engine, reference] = [realPhone(), memoryPhone()].map(({ device }) => device.storage);
  const flips = fc.array(fc.nat(63), { maxLength: 8 });
  await fc.assert(
    fc.asyncProperty(
      fc.bigInt(0n, 2n ** 64n - 1n),
      fc.array(flips, { minLength: 40 }),
      async (base, photos) => {
        const hashes = hex(
          ...photos.map((bits) => bits.reduce((hash, bit) => hash ^ (1n << BigInt(bit)), base)),
        );
        expect((await engine.clusterPhotos(hashes, 6)).sort()).toEqual(
          (await reference.clusterPhotos(hashes, 6)).sort(),
        );
      },
    ),
    { seed: 5, numRuns: 100 },
  );
});

test('the engine hashes and compares every byte, also where it takes no sample', async () => {
  const phone = realPhone();
  const { storage } = phone.device;
  const contents = [Buffer.alloc(1_000_001), Buffer.alloc(1_000_001).fill(1, 990_000, 990_001)];
  const files = contents.map((content, at) => phone.write(`${at}`, { content }));
  expect(new Set(await storage.sampleFiles(files)).size).toBe(1);
  expect((await storage.hashFiles(files)).map(({ hash }) => hash)).toEqual(
    contents.map((content) => createHash('sha256').update(content).digest('base64')),
  );
  expect(await storage.compareFiles([files.map(({ path }) => path)])).toEqual([false]);
});

test('the engine returns each file’s SHA-256, for any mix of copies and sizes', async () => {
  const phone = realPhone();
  const contentPool = [
    Buffer.alloc(200_000),
    Buffer.alloc(200_000).fill(1, 199_999),
    Buffer.alloc(70_000),
  ];
  const property = fc.asyncProperty(fc.array(fc.constantFrom(...contentPool)), async (contents) => {
    const files = contents.map((content, index) => phone.write(`${index}`, { content }));
    const expectedHashes = contents.map((content) =>
      createHash('sha256').update(content).digest('base64'),
    );
    const results = await phone.device.storage.hashFiles(files);
    expect(results.map(({ hash }) => hash)).toEqual(expectedHashes);
  });
  await fc.assert(property, { seed: 5, numRuns: 50 });
});

test('the engine stops in the middle of a huge file', async () => {
  const phone = realPhone();
  const huge = phone.write('huge', { size: 500 * GB });
  expect(await phone.device.storage.hashFiles([huge], AbortSignal.timeout(200))).toEqual([null]);
});
