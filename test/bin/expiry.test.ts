import { DAY_MS } from '../../domain/units';
import { realPhone } from '../support/realPhone';
import { launchAndDelete } from './support/files';

let phone;
beforeEach(() => {
  phone = realPhone();
  phone.preferences.retentionDays = 7;
});

const setDateWrongBy = (days) => (phone.conditions.dateErrorMs = days * DAY_MS);
const restartPhone = () => phone.conditions.boots++;

/** Launches the app, and checks that the disk holds just what the bin lists. */
async function daysLeftAfter(days) {
  phone.passDays(days);
  const items = await (await phone.launch()).bin.items();
  expect(phone.heldOnDisk()).toHaveLength(items.length);
  return items.map(({ daysLeft }) => daysLeft);
}

test.each([
  ['in one boot', () => {}],
  ['across a restart', restartPhone],
  ['after the app’s data was wiped', () => phone.wipeAppData()],
])('the bytes leave the disk after the retention, and no sooner, %s', async (_, meanwhile) => {
  await launchAndDelete(phone, 'a.jpg');
  expect(await daysLeftAfter(0)).toEqual([7]);
  await meanwhile();
  expect(await daysLeftAfter(6.75)).toEqual([1]);
  expect(await daysLeftAfter(1.25)).toEqual([]);
  expect(phone.filesUnder(phone.internal)).toEqual([phone.at('.unstow/.nomedia')]);
});

test('a change of retention applies to later deletes only', async () => {
  phone.preferences.retentionDays = 30;
  await launchAndDelete(phone, 'earlier.jpg');
  phone.preferences.retentionDays = 7;
  await launchAndDelete(phone, 'later.jpg');
  expect(await daysLeftAfter(8)).toEqual([22]);
});

test('a date that ran ahead of the uptime clock counts for nothing, also after a restart', async () => {
  await launchAndDelete(phone, 'a.jpg');
  setDateWrongBy(60);
  expect(await daysLeftAfter(1.5)).toEqual([6]);
  restartPhone();
  expect(await daysLeftAfter(1)).toEqual([5]);
  expect(await daysLeftAfter(5)).toEqual([]);
});

test('the uptime clock is trusted for a file that was deleted in an earlier boot too', async () => {
  await launchAndDelete(phone, 'a.jpg');
  restartPhone();
  await phone.launch();
  setDateWrongBy(60);
  expect(await daysLeftAfter(1.5)).toEqual([6]);
});

test('a date that goes backwards and returns does not shorten a stay', async () => {
  await launchAndDelete(phone, 'a.jpg');
  setDateWrongBy(-60);
  restartPhone();
  expect(await daysLeftAfter(1)).toEqual([7]);
  setDateWrongBy(0);
  restartPhone();
  expect(await daysLeftAfter(5)).toEqual([7]);
  restartPhone();
  expect(await daysLeftAfter(8)).toEqual([]);
});

test('an uptime reading that decreases within one boot does not shorten the retention', async () => {
  await launchAndDelete(phone, 'a.jpg');
  await daysLeftAfter(-40);
  expect(await daysLeftAfter(40)).toEqual([7]);
});

test('a file deleted while the date was behind keeps its stay when the date is put right', async () => {
  await phone.launch();
  phone.passDays(20);
  setDateWrongBy(-60);
  restartPhone();
  await launchAndDelete(phone, 'a.jpg');
  setDateWrongBy(0);
  restartPhone();
  expect(await daysLeftAfter(1)).toEqual([7]);
});

test('a date that was once far ahead does not stop later deletes from expiring', async () => {
  setDateWrongBy(3000);
  await phone.launch();
  setDateWrongBy(0);
  await launchAndDelete(phone, 'a.jpg');
  restartPhone();
  expect(await daysLeftAfter(1)).toEqual([7]);
  expect(await daysLeftAfter(8)).toEqual([]);
});

test.each([
  ['', () => {}],
  [', even with the app’s data wiped', () => phone.wipeAppData()],
  [
    ', even if the first launch after a wipe had no access',
    async () => {
      await phone.wipeAppData();
      phone.conditions.grants.storage = 'none';
      await phone.launch();
      phone.conditions.grants.storage = 'all';
    },
  ],
])(
  'a leap of over a year purges nothing until the owner has seen the bin%s',
  async (_, meanwhile) => {
    await launchAndDelete(phone, 'a.jpg');
    setDateWrongBy(400);
    restartPhone();
    await meanwhile();
    expect(await daysLeftAfter(0)).toEqual([0]);
    expect(await daysLeftAfter(1)).toEqual([0]);

    await (await phone.launch()).bin.visit();
    expect(phone.heldOnDisk()).toHaveLength(1);
    expect(await daysLeftAfter(0)).toEqual([]);
  },
);
