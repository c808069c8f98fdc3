import { appDataBytes, appTotalBytes, sortApps } from '../../domain/apps';
import { memoryPhone } from '../support/memoryPhone';

const APPS = [
  { label: 'Chat', installBytes: 10, dataBytes: 50, cacheBytes: 20, lastUsedAt: 300 },
  { label: 'Game', installBytes: 90, dataBytes: 5, cacheBytes: 1, lastUsedAt: 100 },
  { label: 'Torch', installBytes: 1, dataBytes: 2, cacheBytes: 2, lastUsedAt: null },
];

test('an app’s cache is counted once', () => {
  expect([appTotalBytes(APPS[0]), appDataBytes(APPS[0])]).toEqual([60, 30]);
});

test.each([
  ['largest', ['Game', 'Chat', 'Torch']],
  ['unused', ['Torch', 'Game', 'Chat']],
  ['cache', ['Chat', 'Torch', 'Game']],
])('apps sort by %s', (sort, labels) => {
  expect(sortApps(APPS, sort).map(({ label }) => label)).toEqual(labels);
});

test('Android is asked once until the device changes, and again after a failure', async () => {
  const phone = memoryPhone();
  phone.conditions.apps = APPS;
  const asked = jest
    .spyOn(phone.device.storage, 'getAppUsage')
    .mockRejectedValueOnce(new Error('busy'));
  const { apps, events } = await phone.launch();
  await expect(apps.list()).rejects.toThrow('busy');
  expect(await Promise.all([apps.list(), apps.list()])).toEqual([APPS, APPS]);
  expect(asked).toHaveBeenCalledTimes(2);

  phone.conditions.grants.usage = false;
  events.emit('changed', 'device');
  expect((await apps.list())[0]).toMatchObject({ cacheBytes: null, lastUsedAt: null });
});
