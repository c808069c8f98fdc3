import { memoryPhone } from '../support/memoryPhone';
import { realPhone } from '../support/realPhone';

describe.each([
  ['the stand-in', memoryPhone],
  ['the engine', realPhone],
])('moving on %s', (_, newPhone) => {
  let phone, storage, address, file;
  const hold = (stamp) => storage.moveToTrash(address, [{ ...stamp, heldName: '1-held' }]);
  const restoreTo = (path) => storage.restore(address, [{ heldName: '1-held', path }]);

  beforeEach(async () => {
    phone = newPhone();
    storage = phone.device.storage;
    address = { volume: phone.internal, batch: 'batch' };
    file = phone.write('Movies/🐊.mp4', { content: 'film' });
    expect(await storage.createBatch(address, 'the record 🐊')).toBeNull();
  });

  test('a file goes into the bin and comes back with its bytes and time', async () => {
    expect(await hold(file)).toEqual([null]);
    expect(phone.exists(file.path)).toBe(false);
    expect(await storage.listBatches(phone.internal)).toEqual([
      { id: 'batch', fileCount: 1, restoringSince: null },
    ]);
    expect(await storage.readBatch(address)).toEqual({
      record: 'the record 🐊',
      files: [{ ...file, path: phone.at('.unstow/batch/1-held') }],
    });

    phone.remove('Movies');
    expect(await restoreTo(file.path)).toEqual([null]);
    expect(await storage.statFiles([file.path])).toEqual([file]);
    expect(phone.read(file.path)).toBe('film');
  });

  test.each([
    ['changed', () => ({ ...file, sizeBytes: 5 })],
    ['changed', () => ({ ...file, modifiedAt: file.modifiedAt + 1 })],
    ['missing', () => ({ ...file, path: phone.at('Movies/none') })],
    ['outside', () => phone.write(`${phone.card}/other`)],
    ['outside', () => phone.write('.unstow/batch/2-held')],
    ['readOnly', () => (phone.makeReadOnly('Movies'), file)],
  ])('neither bins nor deletes a file that is %s', async (fault, arrange) => {
    const stamp = arrange();
    expect(await hold(stamp)).toEqual([fault]);
    expect(await storage.deleteNow(phone.internal, [stamp])).toEqual([fault]);
    expect(phone.read(file.path)).toBe('film');
  });

  test.each([
    ['taken', () => phone.write('Movies/new.mp4', { content: '' }).path],
    ['blocked', () => `${phone.write('notes').path}/film.mp4`],
    ['outside', () => `${phone.internal}/../card/film.mp4`],
    ['outside', () => `${phone.card}/film.mp4`],
    ['readOnly', () => (phone.makeReadOnly('Movies'), file.path)],
  ])('keeps holding a file whose way back is %s', async (fault, arrange) => {
    await hold(file);
    expect(await restoreTo(arrange())).toEqual([fault]);
    expect(phone.heldOnDisk().map(phone.read)).toEqual(['film']);
  });

  test('a batch is never made twice, and is removed only once it is empty', async () => {
    expect(await storage.createBatch(address, 'another')).toBe('taken');
    await hold(file);
    await storage.tidyBatch(address);
    expect((await storage.readBatch(address)).record).toBe('the record 🐊');

    expect(await storage.purge(address, ['1-held', '2-none'])).toEqual([null, 'missing']);
    await storage.tidyBatch(address);
    expect(await storage.listBatches(phone.internal)).toEqual([]);
  });

  test('purges nothing outside the batch', async () => {
    expect(await storage.purge(address, ['../../Movies/🐊.mp4'])).toEqual(['outside']);
    expect(phone.exists(file.path)).toBe(true);
  });

  test('an unreadable bin is not an empty one', async () => {
    expect(await storage.listBatches(phone.card)).toEqual([]);
    phone.makeUnreadable(phone.card);
    expect(await storage.listBatches(phone.card)).toBeNull();
  });

  test('deletes for good when told to', async () => {
    expect(await storage.deleteNow(phone.internal, [file])).toEqual([null]);
    expect(phone.exists(file.path)).toBe(false);
  });

  test('gives up the reserve a slice at a time, and never shrinks it by filling', async () => {
    const folder = await storage.getPrivateFolder();
    const release = () => storage.releaseReserve(folder, 600);
    await storage.fillReserve(folder, 1000);
    await storage.fillReserve(folder, 10);
    expect([await release(), await release(), await release()]).toEqual([true, true, false]);
  });
});
