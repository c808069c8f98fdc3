import { uniq } from 'es-toolkit';
import { sqliteIn } from '../../dev/host/desktopDevice';
import { describedDisk } from '../../dev/preview/describedDisk';
import { CARD, INTERNAL } from '../../dev/preview/description';
import { samplePhone } from '../../dev/samplePhone';
import { GB } from '../../domain/units';
import { standInDevice } from '../standIn';
import { defaultConditions } from '../standIn/conditions';
import { temporaryFolder } from '../support/realPhone';
import { withApp } from '../support/withApp';

test('one date always makes the same phone, with nothing from the future', () => {
  const justAfterMidnight = new Date(2027, 0, 1, 0, 1).getTime();
  const phone = samplePhone(justAfterMidnight);
  expect(phone).toEqual(samplePhone(justAfterMidnight));
  expect(Object.values(phone.files).filter(({ daysOld }) => daysOld < 0)).toEqual([]);
});

test('it has something for every category and rule', async () => {
  const contents = samplePhone(Date.now());
  const disk = describedDisk(contents, Date.now());
  const conditions = { ...defaultConditions(), ...contents.conditions };
  const phone = withApp(standInDevice({ disk, conditions }, sqliteIn(temporaryFolder())));
  const app = await phone.launch();
  await app.checkup.run();

  expect(disk.statsOf(INTERNAL).freeBytes).toBeLessThan(0.1 * 128 * GB);
  expect(await app.scan.last()).toMatchObject({ skipped: 1 });
  for (const { count } of Object.values(await app.files.categories({})))
    expect(count).toBeGreaterThan(0);
  expect(await app.files.page({}, 'largest', 0, 1)).toMatchObject([
    { volume: CARD, sizeBytes: 4.6 * GB },
  ]);
  const { similar, blurry } = await app.photos.tally();
  expect(Math.min(similar.count, blurry.count)).toBeGreaterThan(10);
  const cards = await app.recommendations.cards();
  expect(uniq(cards.map(({ kind, safety }) => `${kind} ${safety}`))).toEqual(
    expect.arrayContaining([
      ...['duplicates safe', 'duplicates caution', 'downloads safe', 'downloads review'],
      ...['oldMedia safe', 'oldMedia review', 'blurry review', 'largeUnused review'],
    ]),
  );
});
