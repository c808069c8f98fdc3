import { snapshotsIn } from '../../domain/timeline';
import { DAY_MS, GB } from '../../domain/units';
import { memoryPhone } from '../support/memoryPhone';

async function scannedAfter(phone, gapsInDays) {
  const app = await phone.launch();
  for (const days of gapsInDays) {
    phone.passDays(days);
    phone.write(`Movies/${phone.filesUnder('Movies').length}.mp4`, { size: GB });
    await app.checkup.run();
  }
  return app;
}

const usedGB = (snapshots) => snapshots.map(({ usedBytes }) => Math.round(usedBytes / GB));

test('each day keeps one snapshot, that of its last scan', async () => {
  const app = await scannedAfter(memoryPhone(), [0, 0, 1]);
  expect(usedGB(await app.timeline.list())).toEqual([6, 7]);
  await app.timeline.purge();
  expect(await app.timeline.list()).toEqual([]);
});

test('snapshots are kept for 400 days, and each period shows its own', async () => {
  const phone = memoryPhone();
  const app = await scannedAfter(phone, [0, 1, 200, 180, 15, 5]);
  const kept = await app.timeline.list();
  expect(usedGB(kept)).toEqual([6, 7, 8, 9, 10]);
  const shown = (period) => usedGB(snapshotsIn(period, kept, phone.device.clock.now()));
  expect(['week', 'month', 'year'].map(shown)).toEqual([
    [9, 10],
    [8, 9, 10],
    [7, 8, 9, 10],
  ]);
});

test('scans under a date set years ahead wipe no history', async () => {
  const phone = memoryPhone();
  await scannedAfter(phone, [0, 1]);
  phone.conditions.dateErrorMs = 2000 * DAY_MS;
  const app = await scannedAfter(phone, [0, 0]);
  expect(usedGB(await app.timeline.list())).toEqual([5, 6, 8]);
});

test('a scan that fails writes no snapshot, and does not reject', async () => {
  const phone = memoryPhone();
  phone.conditions.grants.storage = 'none';
  const app = await phone.launch();
  expect((await app.checkup.run()).status).toBe('failed');
  expect(await app.timeline.list()).toEqual([]);
});
