import * as fc from 'fast-check';
import { requestsFor } from '../../domain/photos';
import { MB } from '../../domain/units';
import { cleanUp } from '../support/afterTest';
import { memoryPhone } from '../support/memoryPhone';
import { AGREEING } from '../support/withApp';
import { launchAndAnalyse, picture, WHATSAPP } from './support';

const FOLDERS = [
  'Download',
  'DCIM',
  'Pictures',
  `${WHATSAPP}/WhatsApp Animated Gifs`,
  '/storage/1A2B-3C4D/Download',
];

/** Two that look alike, a blurry one and a large one. */
const CONTENTS = [
  { content: 'soft', picture: picture('0f0f0f0f0f0f0f0f', 100) },
  { content: 'best', picture: picture('0f0f0f0f0f0f0f0e', 300) },
  { content: 'blur', picture: picture('3333333333333333', 10) },
  { content: 'film', size: 60 * MB },
];

const anyPath = fc
  .tuple(fc.constantFrom(...FOLDERS), fc.constantFrom('a.jpg', 'b.jpg', 'c.apk', 'd.mp4'))
  .map((parts) => parts.join('/'));
const anyChoice = fc.record({
  path: anyPath,
  file: fc.constantFrom(...CONTENTS),
  daysOld: fc.integer({ min: 50, max: 400 }),
  index: fc.nat(),
});

const visibleFiles = ({ disk }) =>
  disk
    .foldersUnder('/storage')
    .flat()
    .filter(({ path }) => !path.includes('/.unstow/'));
const pick = (items, { index }) => items.slice(index % items.length).slice(0, 1);

const HAPPENINGS = {
  write: (phone, _, { path, file, daysOld }) => phone.write(path, { ...file, daysOld }),
  remove: (phone, _, choice) =>
    pick(visibleFiles(phone), choice).map(({ path }) => phone.remove(path)),
  rename: (phone, _, choice) =>
    pick(visibleFiles(phone), choice).map((file) =>
      phone.disk.move(file, phone.at(choice.path.replace(/\.\w+$/, `${choice.index}$&`))),
    ),
  rewriteUnseen: (phone, _, choice) =>
    pick(visibleFiles(phone), choice).map((file) =>
      phone.disk.put({ ...file, content: file.path }),
    ),
  scan: (_, app) => app.scan.run(),
  scanAndAnalyse: (_, app) => app.checkup.run(),
  restore: async (_, app, choice) => app.bin.restore(pick(await app.bin.items(), choice)),
  keepAnother: async (_, { duplicates }, choice) =>
    Promise.all(pick(await duplicates.copies(), choice).map(duplicates.keepInstead)),
};

const acceptPhotos =
  (kind) =>
  async ({ photos, bin }) =>
    (await photos.tally()) &&
    bin.deleteFiles(
      requestsFor(await photos.suggested(kind), await photos.all('similar')).requests,
      AGREEING,
    );

const ACCEPTANCES = {
  duplicates: async ({ duplicates, bin }) =>
    bin.deleteFiles(await duplicates.suggested(), AGREEING),
  similar: acceptPhotos('similar'),
  blurry: acceptPhotos('blurry'),
  async cards({ recommendations, bin }) {
    for (const { id } of (await recommendations.cards()) ?? [])
      await bin.deleteFiles(await recommendations.files(id), AGREEING);
  },
  autoClean: ({ autoClean }) => autoClean.runNow(),
};

test('accepting every suggestion, in any order, never removes the last copy of duplicated content', async () => {
  const anyStep = fc.tuple(
    fc.constantFrom(...Object.keys({ ...HAPPENINGS, ...ACCEPTANCES })),
    anyChoice,
  );
  let deleted = 0;

  async function play(files, steps) {
    const phone = memoryPhone();
    const contents = () =>
      visibleFiles(phone).map(({ sizeBytes, content }) => `${sizeBytes} ${content}`);
    for (const choice of files) HAPPENINGS.write(phone, null, choice);
    const app = await launchAndAnalyse(phone);
    const duplicated = new Set();

    for (const [name, choice] of steps) {
      for (const { contentHash } of await app.duplicates.copies()) duplicated.add(contentHash);
      await HAPPENINGS[name]?.(phone, app, choice);
      const before = contents();
      await ACCEPTANCES[name]?.(app);
      expect(contents()).toEqual(
        expect.arrayContaining(before.filter((hash) => duplicated.has(hash))),
      );
      deleted += duplicated.size > 0 ? before.length - contents().length : 0;
    }
    expect(phone.problems).toEqual([]);
  }

  await fc.assert(
    fc
      .asyncProperty(
        fc.array(anyChoice, { minLength: 5, maxLength: 10 }),
        fc.array(anyStep, { maxLength: 24, size: 'max' }),
        play,
      )
      .afterEach(cleanUp),
    { seed: 5, numRuns: 40 },
  );
  expect(deleted).toBeGreaterThan(40);
});

test('when A equals B and C resembles both, accepting everything leaves A', async () => {
  const phone = memoryPhone();
  phone.write('Download/a.jpg', { ...CONTENTS[1], daysOld: 300 });
  phone.write('Download/b.jpg', { ...CONTENTS[1], daysOld: 200 });
  phone.write('Download/c.jpg', { ...CONTENTS[0], daysOld: 100 });
  const app = await launchAndAnalyse(phone);
  for (const accept of [...Object.values(ACCEPTANCES), ...Object.values(ACCEPTANCES)])
    await accept(app);
  expect(phone.filesUnder('Download')).toEqual([phone.at('Download/a.jpg')]);
});
