import * as fs from 'node:fs';
import { dirname } from 'node:path';
import { desktopDevice } from '../../dev/host/desktopDevice';
import { engineTransport, realPhone } from '../support/realPhone';
import { AGREEING } from '../support/withApp';
import {
  beforeCall,
  binnedPaths,
  ejectCard,
  emptyBin,
  indexedPaths,
  launchAndDelete,
  pathsOf,
  recordsOn,
  restoreAll,
  writeMany,
} from './support/files';

let phone;
beforeEach(() => {
  phone = realPhone();
});

/** Really shuts the engine out. Returns the way to let it back in. */
function revokeAccess() {
  const set = (storage, mode) => {
    phone.conditions.grants.storage = storage;
    for (const volume of [phone.internal, phone.card]) fs.chmodSync(volume, mode);
  };
  set('none', 0o000);
  return () => set('all', 0o755);
}

const faultsOf = ({ failed }) => [...new Set(failed.map(({ fault }) => fault))];

describe.each([
  ['the SD card is out', 'unavailable', ejectCard],
  ['access is revoked', 'noAccess', revokeAccess],
])('when %s', (_, fault, loseReach) => {
  test('held files are neither forgotten nor purged, and return with it', async () => {
    const { files } = await launchAndDelete(phone, `${phone.card}/a.jpg`);
    const regain = loseReach(phone);
    phone.passDays(40);
    const app = await phone.launch();
    await app.bin.visit();

    expect([faultsOf(await restoreAll(app)), faultsOf(await emptyBin(app))]).toEqual([
      [fault],
      [fault],
    ]);
    expect(await app.bin.items()).toMatchObject([{ available: fault !== 'unavailable' }]);
    regain();
    expect((await restoreAll(app)).done).toMatchObject(files);
  });

  test('midway through a delete, the rest fail with that reason and stay in the lists', async () => {
    const files = writeMany(phone, 50, `${phone.card}/DCIM`);
    const app = await phone.launchAndScan();
    beforeCall(phone, 'moveToTrash', 2, () => loseReach(phone));

    const outcome = await app.bin.deleteFiles(files, AGREEING);
    expect(faultsOf(outcome)).toEqual([fault]);
    expect(pathsOf([...outcome.done, ...outcome.failed])).toEqual(pathsOf(files));
    expect(await binnedPaths(app)).toEqual(pathsOf(outcome.done));
    expect(await indexedPaths(app)).toEqual(pathsOf(outcome.failed));
  });

  test.each([
    ['restore', restoreAll],
    ['purge', emptyBin],
  ])(
    'midway through a %s, the rest fail with that reason and stay in the bin',
    async (method, act) => {
      const app = await phone.launch();
      await app.bin.deleteFiles(writeMany(phone, 50, `${phone.card}/DCIM`), AGREEING);
      let regain;
      beforeCall(phone, method, 2, () => (regain = loseReach(phone)));

      const outcome = await act(app);
      expect(faultsOf(outcome)).toEqual([fault]);
      regain();
      expect(pathsOf((await restoreAll(app)).done)).toEqual(pathsOf(outcome.failed));
    },
  );
});

test('a card that returns under another path is listed once, and restores there', async () => {
  await launchAndDelete(phone, `${phone.card}/a.jpg`);
  const elsewhere = `${phone.card} in a reader`;
  fs.renameSync(phone.card, elsewhere);
  const app = await phone.launch(
    desktopDevice(engineTransport(), [phone.internal, elsewhere], phone.state),
  );
  expect(await restoreAll(app)).toMatchObject({
    done: [{ path: `${elsewhere}/a.jpg` }],
    failed: [],
  });
});

test.each([0o000, 0o444])(
  'a batch that cannot be read (%#) is not forgotten, and hides no other',
  async (mode) => {
    await launchAndDelete(phone, 'unreadable.jpg');
    const folder = dirname(recordsOn(phone)[0]);
    await launchAndDelete(phone, 'readable.jpg');
    const both = [phone.at('readable.jpg'), phone.at('unreadable.jpg')];
    fs.chmodSync(folder, mode);

    expect(await binnedPaths(await phone.launch())).toEqual(both);
    await phone.wipeAppData();
    expect(await binnedPaths(await phone.launch())).toEqual([phone.at('readable.jpg')]);
    fs.chmodSync(folder, 0o755);
    expect(await binnedPaths(await phone.launch())).toEqual(both);
  },
);
