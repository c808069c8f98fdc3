import mitt from 'mitt';
import { execFileSync } from 'node:child_process';
import { DAY_MS, MB } from '../../domain/units';
import { startServices } from '../../services';
import { JOB_BUDGET_MS } from '../../services/upkeep/background';
import { afterTest } from '../support/afterTest';
import { realPhone } from '../support/realPhone';
import { AGREEING } from '../support/withApp';

const [INSTALLER, COPY, ORIGINAL] = ['Download/game.apk', 'Movies/copy.mp4', 'DCIM/clip.mp4'];
const NOT_SAFE = [
  ORIGINAL,
  'Download/maps.zip',
  'Movies/film.mkv',
  'Download/tax.pdf',
  'Books/tax.pdf',
];

function untidyPhone() {
  const phone = realPhone();
  phone.write(INSTALLER, { size: 3 * MB, daysOld: 90 });
  phone.write(ORIGINAL, { content: 'clip', size: MB, daysOld: 20 });
  phone.write(COPY, { content: 'clip', size: MB, daysOld: 10 });
  phone.write('Download/maps.zip', { size: 2 * MB, daysOld: 90 });
  phone.write('Movies/film.mkv', { size: 60 * MB, daysOld: 200 });
  phone.write('Books/tax.pdf', { content: 'tax', daysOld: 200 });
  phone.write('Download/tax.pdf', { content: 'tax', daysOld: 100 });
  return phone;
}

async function turnedOn(choices = {}) {
  const phone = untidyPhone();
  const app = await phone.launch();
  await app.autoClean.choose({ enabled: true, frequency: 'daily', ...choices });
  async function runAfter(days) {
    phone.passDays(days);
    await app.background.run();
    return app.autoClean.lastRun();
  }
  return { phone, app, runAfter };
}

const binned = async (app) =>
  (await app.bin.items()).map(({ originalPath }) => originalPath).sort();

/** Runs `act` once, just before the job calls the method. */
function before(service, method, act) {
  const original = service[method];
  jest.spyOn(service, method).mockImplementationOnce(async (...args) => {
    await act();
    return original(...args);
  });
}

test('it is off by default, and does not run before its time', async () => {
  const phone = untidyPhone();
  const app = await phone.launch();
  phone.passDays(30);
  await app.background.run();
  await app.autoClean.choose({ enabled: true });
  await app.background.run();
  expect([await app.autoClean.lastRun(), await binned(app)]).toEqual([null, []]);
});

test('the job bins only Safe files, holds them 7 days with retention Off, and records the bytes', async () => {
  const { phone, app, runAfter } = await turnedOn();
  phone.preferences.retentionDays = 'off';
  expect(await runAfter(1)).toMatchObject({ lastFreedBytes: 4 * MB, movedCount: 2, problem: null });
  expect(await binned(app)).toEqual([INSTALLER, COPY].map(phone.at));
  expect(NOT_SAFE.filter(phone.exists)).toEqual(NOT_SAFE);
  expect(await app.bin.items()).toMatchObject([{ daysLeft: 7 }, { daysLeft: 7 }]);
  expect(await app.timeline.list()).toHaveLength(1);
});

test.each([
  [true, 4 * MB, 0],
  [false, 0, 2],
])('with purging set to %s, it frees %d expired bytes', async (purgeExpired, purgedBytes, held) => {
  const { phone, runAfter } = await turnedOn({ purgeExpired });
  await runAfter(1);
  expect(await runAfter(31)).toMatchObject({ purgedBytes, lastFreedBytes: 0 });
  expect(phone.heldOnDisk()).toHaveLength(held);
});

test('what was Safe at the last scan but is not now stays', async () => {
  const { phone, app, runAfter } = await turnedOn();
  await app.checkup.run();
  expect(await app.recommendations.safeRequests()).toHaveLength(2);
  phone.remove(ORIGINAL);
  phone.write(INSTALLER, { size: 3 * MB, daysOld: 0 });
  expect(await runAfter(1)).toMatchObject({ movedCount: 0, problem: null });
  expect([INSTALLER, COPY].map(phone.exists)).toEqual([true, true]);
});

test('a file that the owner kept or restored is not taken', async () => {
  const { phone, app, runAfter } = await turnedOn();
  await app.keeps.add({ path: phone.at('Download'), reason: 'folder' });
  await runAfter(1);
  expect(await binned(app)).toEqual([phone.at(COPY)]);
  await app.bin.restore(await app.bin.items());
  expect(await runAfter(1)).toMatchObject({ movedCount: 0 });
});

test('a job that is weeks late runs once, and records its delay', async () => {
  const { app, runAfter } = await turnedOn({ frequency: 'weekly' });
  const { dueAt } = await app.autoClean.config();
  const late = await runAfter(24);
  expect(late.delayMs).toBe(late.lastRunAt - dueAt);
  expect(late.delayMs).toBeGreaterThan(22 * DAY_MS);
  expect(await runAfter(2)).toEqual(late);
  expect((await runAfter(4)).lastRunAt).toBeGreaterThan(late.lastRunAt);
});

test('a date put back by a year does not put off the next run', async () => {
  const { phone, runAfter } = await turnedOn();
  phone.conditions.dateErrorMs = -365 * DAY_MS;
  expect(await runAfter(0)).toBeNull();
  expect(await runAfter(1.1)).toMatchObject({ problem: null });
});

test('without all-files access it takes nothing, and says why', async () => {
  const { phone, runAfter } = await turnedOn();
  phone.conditions.grants.storage = 'media';
  expect(await runAfter(1)).toMatchObject({
    movedCount: 0,
    problem: expect.stringContaining('all-files access'),
  });
});

test('turning it off while it scans calls the cleaning off', async () => {
  const { app, runAfter } = await turnedOn();
  before(app.analysis, 'run', () => app.autoClean.choose({ enabled: false }));
  await runAfter(1);
  expect([await binned(app), (await app.autoClean.config()).dueAt]).toEqual([[], null]);
});

test('out of time it stops cleanly, and the next job finishes the work', async () => {
  const { app, runAfter } = await turnedOn();
  const timers = jest.spyOn(globalThis, 'setTimeout');
  afterTest(() => timers.mockRestore());
  before(app.analysis, 'run', () => timers.mock.calls.find(([, ms]) => ms === JOB_BUDGET_MS)[0]());
  expect(await runAfter(1)).toMatchObject({
    movedCount: 0,
    problem: expect.stringContaining('ran out'),
  });
  expect(await runAfter(0)).toMatchObject({ movedCount: 2, problem: null });
});

test('an original that the owner deletes during the job keeps its copy', async () => {
  const { phone, app, runAfter } = await turnedOn();
  before(app.bin, 'deleteFiles', async () =>
    app.bin.deleteFiles(await app.files.find([phone.at(ORIGINAL)]), AGREEING),
  );
  expect(await runAfter(1)).toMatchObject({ movedCount: 1, leftCount: 1 });
  expect(phone.exists(COPY)).toBe(true);
});

test('`headless auto-clean` bins the Safe files of a real folder, and only those', () => {
  const phone = untidyPhone();
  const args = ['run', '-s', 'headless', '--', '--folder', phone.internal, '--state', phone.state];
  const { done, failed } = JSON.parse(execFileSync('npm', [...args, 'auto-clean']));
  expect([done.sort(), failed]).toEqual([[INSTALLER, COPY].map(phone.at), []]);
  expect([INSTALLER, COPY, ...NOT_SAFE].filter(phone.exists)).toEqual(NOT_SAFE);
  expect(phone.heldOnDisk()).toHaveLength(2);
});

test.each([
  { purgeExpired: true, expectedHeldCount: 0 },
  { purgeExpired: false, expectedHeldCount: 2 },
])(
  'a cold start for the job honours purgeExpired = $purgeExpired',
  async ({ purgeExpired, expectedHeldCount }) => {
    const { phone, runAfter } = await turnedOn({ purgeExpired });
    await runAfter(1);
    await phone.quit();
    phone.passDays(31);

    const services = await startServices({
      device: phone.device,
      events: mitt(),
      preferences: () => phone.preferences,
    });
    afterTest(services.close);
    await services.background.run(services.startup);

    expect(phone.heldOnDisk()).toHaveLength(expectedHeldCount);
  },
);
