import { DAY_MS, MB } from '../../domain/units';
import { memoryPhone } from '../support/memoryPhone';
import { realPhone } from '../support/realPhone';

async function watching(phone, folder = phone.at('Download')) {
  phone.write(`${folder}/small.zip`, { size: MB });
  const app = await phone.launch();
  await app.watch.save(folder, 10 * MB);
  phone.write(`${folder}/big.zip`, { size: 15 * MB });
  return app;
}

async function checkLater(phone, app, hours = 6) {
  phone.passDays(hours / 24);
  await app.background.run();
  return (await app.watch.list())[0];
}

test('a folder alerts once for each crossing of its limit, also across a relaunch', async () => {
  const phone = realPhone();
  let app = await watching(phone);
  expect(await checkLater(phone, app, 0)).toMatchObject({ state: 'over', lastBytes: 16 * MB });
  app = await phone.launch();
  phone.write('Download/more.zip', { size: MB });
  expect(await checkLater(phone, app)).toMatchObject({ state: 'over', lastBytes: 17 * MB });
  expect(phone.conditions.notifications).toEqual([
    {
      title: 'Download is over its limit',
      body: 'Internal storage/Download holds 16 MB. Your limit is 10 MB.',
    },
  ]);

  phone.remove('Download/big.zip');
  expect(await checkLater(phone, app)).toMatchObject({ state: 'ok' });
  phone.write('Download/deep/again.zip', { size: 9 * MB });
  expect(await checkLater(phone, app)).toMatchObject({ state: 'over' });
  expect(phone.conditions.notifications).toHaveLength(2);
});

test('the job checks at most every six hours, and a date put back does not stall it', async () => {
  const phone = memoryPhone();
  const app = await watching(phone);
  await app.background.run();
  phone.remove('Download/big.zip');
  expect((await checkLater(phone, app, 5.9)).state).toBe('over');
  expect((await checkLater(phone, app, 0.1)).state).toBe('ok');
  phone.conditions.dateErrorMs = -365 * DAY_MS;
  phone.write('Download/big.zip', { size: 15 * MB });
  expect((await checkLater(phone, app)).state).toBe('over');
});

test('the screen and the job checking at once give one alert', async () => {
  const phone = memoryPhone();
  const app = await watching(phone);
  await Promise.all([app.watch.check(), app.background.run(), app.watch.check()]);
  expect(phone.conditions.notifications).toHaveLength(1);
});

test.each([
  ['it is unreadable', (phone) => phone.makeUnreadable(`${phone.card}/Films`)],
  ['it is gone', (phone) => phone.remove(`${phone.card}/Films`)],
  ['its card is out', (phone) => phone.conditions.ejectedVolumes.push(phone.card)],
  ['access is withdrawn', (phone) => (phone.conditions.grants.storage = 'none')],
])('a folder keeps its last size and state when %s', async (_, hide) => {
  const phone = realPhone();
  const app = await watching(phone, `${phone.card}/Films`);
  const before = await checkLater(phone, app);
  hide(phone);
  expect(await checkLater(phone, app)).toEqual({ ...before, state: 'over', readable: false });
  await app.watch.save(before.path, 20 * MB);
  expect(await app.watch.list()).toMatchObject([{ state: 'ok', readable: false }]);
});

test('a folder that cannot be read is not added', async () => {
  const phone = realPhone();
  const app = await phone.launch();
  await expect(app.watch.save(phone.at('Nowhere'), MB)).rejects.toThrow('cannot be read');
  expect(await app.watch.list()).toEqual([]);
});

test('notifications are asked for with the first folder only; denied, the state still shows', async () => {
  const phone = memoryPhone();
  phone.conditions.grants.notifications = false;
  phone.conditions.grantsOnRequest = false;
  const request = jest.spyOn(phone.device.permissions, 'requestNotifications');
  const app = await watching(phone);
  await app.watch.save(phone.at('Movies'), MB);
  expect(request).toHaveBeenCalledTimes(1);
  expect((await checkLater(phone, app)).state).toBe('over');
  expect(phone.conditions.notifications).toEqual([]);
});

test('with the lock on, an alert names no folder', async () => {
  const phone = memoryPhone();
  const app = await watching(phone, phone.at('Diary'));
  await app.lock.turnOn('2580');
  await app.background.run();
  expect(phone.conditions.notifications).toHaveLength(1);
  expect(JSON.stringify(phone.conditions.notifications)).not.toMatch(/Diary|MB/);
});

test('the job is scheduled only while there is something to do', async () => {
  const phone = memoryPhone();
  const app = await phone.launch();
  const seen = [phone.conditions.scheduled];
  for (const step of [
    () => app.watch.save(phone.at('Download'), MB),
    () => app.autoClean.choose({ enabled: true }),
    () => app.watch.remove(phone.at('Download')),
    () => app.autoClean.choose({ enabled: false }),
  ]) {
    await step();
    seen.push(phone.conditions.scheduled);
  }
  expect(seen).toEqual([false, true, true, true, false]);
});
