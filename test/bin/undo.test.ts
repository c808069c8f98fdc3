import { realPhone } from '../support/realPhone';
import { AGREEING } from '../support/withApp';
import {
  beforeCall,
  binnedPaths,
  fakeUndoTimer,
  launchAndDelete,
  pathsOf,
  stampAt,
  wait,
  watchOffers,
  writeMany,
} from './support/files';

fakeUndoTimer();

let phone, app, offers;
beforeEach(async () => {
  phone = realPhone();
  app = await phone.launch();
  offers = watchOffers(app);
});

async function remove(path) {
  const file = phone.write(path);
  await app.bin.deleteFiles([file], AGREEING);
  return file;
}

describe.each([30, 'off'])('with retention %s', (retention) => {
  beforeEach(() => {
    phone.preferences.retentionDays = retention;
  });

  test('undo lasts 8 s from the end of the batch', async () => {
    beforeCall(phone, 'moveToTrash', 2, () => jest.advanceTimersByTime(20_000));
    await app.bin.deleteFiles(writeMany(phone, 50), AGREEING);
    await wait(app, 7999);
    expect(offers()).toMatchObject([{ count: 50, heldBy: retention === 'off' ? 'nobody' : 'bin' }]);
    await wait(app, 1);
    expect(offers()).toEqual([]);
    expect(phone.heldOnDisk()).toHaveLength(retention === 'off' ? 0 : 50);
  });

  test('undo at the last moment puts the file back as it was, once', async () => {
    const file = await remove('a.jpg');
    await wait(app, 7999);
    const [{ id }] = offers();
    const taps = Promise.all([app.bin.undo(id), app.bin.undo(id)]);
    await wait(app, 10_000);
    expect(await taps).toMatchObject([{ done: [file] }, { done: [], failed: [] }]);
    expect(stampAt(file.path)).toEqual(file);
  });

  test('a second delete neither shortens nor loses the first one’s undo', async () => {
    const first = await remove('first.jpg');
    await wait(app, 5000);
    const second = await remove('second.jpg');
    await wait(app, 2999);
    expect((await app.bin.undo(offers()[0].id)).done).toMatchObject([first]);
    await wait(app, 5000);
    expect((await app.bin.undo(offers()[0].id)).done).toMatchObject([second]);
  });

  test('an undo tapped during a long second delete still counts', async () => {
    const first = await remove('first.jpg');
    let undone;
    beforeCall(phone, 'moveToTrash', 1, () => {
      undone = app.bin.undo(offers()[0].id);
      jest.advanceTimersByTime(60_000);
      app.bin.stop();
    });
    await app.bin.deleteFiles(writeMany(phone, 50), AGREEING);
    expect((await undone).done).toMatchObject([first]);
  });

  test('opening the bin, or a background job, leaves the offer standing', async () => {
    const file = await remove('a.jpg');
    await Promise.all([app.bin.visit(), app.bin.recover(), app.bin.purgeExpired()]);
    expect(phone.exists(file.path)).toBe(false);
    expect((await app.bin.undo(offers()[0].id)).done).toMatchObject([file]);
  });
});

test('a file that leaves the bin another way leaves its offer too', async () => {
  await app.bin.deleteFiles(writeMany(phone, 2), AGREEING);
  const [one, other] = await app.bin.items();
  await app.bin.purge([one]);
  expect(offers()).toMatchObject([{ count: 1 }]);
  await app.bin.restore([other]);
  expect(offers()).toEqual([]);
});

test('turning retention off purges nothing that is already held', async () => {
  const { files } = await launchAndDelete(phone, 'a.jpg');
  phone.preferences.retentionDays = 'off';
  jest.advanceTimersByTime(8000);
  phone.passDays(29);
  expect(await binnedPaths(await phone.launch())).toEqual(pathsOf(files));
});

describe('with retention off', () => {
  beforeEach(() => {
    phone.preferences.retentionDays = 'off';
  });

  test('the file is held out of sight until the offer ends, and is then gone', async () => {
    await remove('a.jpg');
    expect([phone.heldOnDisk().length, await app.bin.items()]).toEqual([1, []]);
    await wait(app, 8000);
    expect(phone.filesUnder(phone.internal)).toEqual([phone.at('.unstow/.nomedia')]);
    expect(await app.bin.items()).toEqual([]);
  });

  test.each(['quit', 'wipeAppData'])('the next launch puts it back after %s', async (ending) => {
    const file = await remove('a.jpg');
    await phone[ending]();
    phone.passDays(40);
    await phone.launch();
    expect([stampAt(file.path), phone.heldOnDisk()]).toEqual([file, []]);
  });

  test('a file that undo cannot put back shows in the bin, and never expires', async () => {
    const file = await remove('a/1.jpg');
    phone.makeReadOnly('a');
    expect((await app.bin.undo(offers()[0].id)).failed).toMatchObject([{ fault: 'readOnly' }]);
    await wait(app, 8000);
    phone.passDays(100);
    expect(await (await phone.launch()).bin.items()).toMatchObject([
      { originalPath: file.path, daysLeft: null },
    ]);
  });

  test('a delete that breaks off with no undo on offer puts its files back at once', async () => {
    const files = writeMany(phone, 50);
    beforeCall(phone, 'moveToTrash', 2, () => Promise.reject(new Error('The engine stopped.')));
    await expect(app.bin.deleteFiles(files, AGREEING)).rejects.toThrow('The engine stopped.');
    expect(phone.filesUnder('DCIM').sort()).toEqual(pathsOf(files));
  });

  test('an unattended delete is still held for 7 days', async () => {
    await app.bin.deleteFiles([phone.write('a.jpg')], { owner: null });
    await wait(app, 8000);
    expect(await app.bin.items()).toMatchObject([{ daysLeft: 7 }]);
  });
});
