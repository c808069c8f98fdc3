import * as fs from 'node:fs';
import { MB } from '../../domain/units';
import { memoryPhone } from '../support/memoryPhone';
import { realPhone } from '../support/realPhone';
import { AGREEING } from '../support/withApp';
import {
  binnedPaths,
  emptyBin,
  launchAndDelete,
  pathsOf,
  restoreAll,
  writeMany,
} from './support/files';
import { describeOn, fillVolume, smallVolume } from './support/volumes';

const BIN_ONLY = { owner: { ...AGREEING.owner, confirmPermanent: async () => false } };

const largeFiles = ({ files }) => files.all({ minBytes: 50 * MB });

for (const kind of ['tmpfs', 'ext4']) {
  describeOn(kind)(`on a real, full ${kind} volume`, () => {
    let root, phone, film;
    const freeBytes = async () => (await phone.device.storage.getDiskStats(root)).freeBytes;

    beforeEach(() => {
      root = smallVolume(kind);
      phone = realPhone(root);
      film = phone.write('Movies/film.mp4', { content: Buffer.alloc(60 * MB) });
    });

    test('with 1 MB free, 60 MB go to the bin', async () => {
      fillVolume(root, MB);
      const { ino } = fs.statSync(film.path);
      const app = await phone.launchAndScan();
      expect((await app.bin.deleteFiles([film], BIN_ONLY)).done).toEqual([film]);
      expect(phone.heldOnDisk().map((path) => fs.statSync(path).ino)).toEqual([ino]);
    });

    test.each([0, 8192, 160_000])(
      'a first launch with %d bytes free finds the large file and frees its space',
      async (free) => {
        writeMany(phone, 300);
        fillVolume(root, free);
        const app = await phone.launch();
        await app.scan.run();
        expect(await largeFiles(app)).toMatchObject([film]);

        await app.bin.deleteFiles([film], AGREEING);
        await emptyBin(app);
        expect(await freeBytes()).toBeGreaterThan(50 * MB);
        expect(phone.filesUnder('DCIM')).toHaveLength(300);
      },
    );

    test('the reserve keeps the bin working, though other apps take each byte that comes free', async () => {
      const { files } = await launchAndDelete(phone, 'Trips/a.jpg');
      await phone.quit();
      phone.remove('Trips');
      fillVolume(root);
      const app = await phone.launch();
      await app.scan.run();

      fillVolume(root);
      expect((await restoreAll(app)).done).toMatchObject(files);
      fillVolume(root);
      expect((await app.bin.deleteFiles(await largeFiles(app), BIN_ONLY)).done).toEqual([film]);
      fillVolume(root);
      await emptyBin(app);
      expect(await freeBytes()).toBeGreaterThan(50 * MB);
      expect([fs.statSync(`${phone.state}/reserve`).size, phone.problems]).toEqual([4 * MB, []]);
    });

    test.each(['before the launch', 'while the app runs'])(
      'with no reserve and no space %s, nothing goes for good unasked, and settings and bin stay whole',
      async (when) => {
        let { app, files } = await launchAndDelete(phone, 'a.jpg');
        const keeps = ['Before', 'During'].map((name) => ({
          path: phone.at(name),
          reason: 'folder',
        }));
        await app.keeps.add(keeps[0]);
        if (when === 'before the launch') await phone.quit();
        phone.remove(`${phone.state}/reserve`);
        fillVolume(root);
        if (when === 'before the launch') app = await phone.launch();

        await app.scan.run();
        await app.keeps.add(keeps[1]);
        expect(await binnedPaths(app)).toEqual(pathsOf(files));
        fillVolume(root);
        for (const options of [BIN_ONLY, { owner: null }]) {
          expect((await app.bin.deleteFiles([film], options)).failed).toMatchObject([
            { fault: 'noSpace' },
          ]);
        }
        expect((await app.bin.deleteFiles(await largeFiles(app), AGREEING)).erased).toMatchObject([
          film,
        ]);

        app = await phone.launch();
        // Node's SQLite locks with a folder, so on a full ext4 volume it cannot even read at launch.
        const couldRead = kind === 'tmpfs' || when === 'while the app runs';
        expect(await app.keeps.list()).toEqual(couldRead ? keeps : [keeps[0]]);
        expect((await restoreAll(app)).done).toMatchObject(files);
      },
    );

    test('a bin too long for the database’s room is still listed, and can be emptied', async () => {
      const files = [film, ...writeMany(phone, 600, `DCIM/${'long name '.repeat(20)}`)];
      await (await phone.launch()).bin.deleteFiles(files, BIN_ONLY);
      await phone.wipeAppData();
      fillVolume(root, 200_000);

      const app = await phone.launch();
      expect(await binnedPaths(app)).toEqual(pathsOf(files));
      await emptyBin(app);
      expect(await freeBytes()).toBeGreaterThan(50 * MB);
    });
  });
}

describe('with a full disk injected', () => {
  test.each([
    ['write', 'database or disk is full'],
    ['write', 'unable to open database file'],
    ['open', 'Could not open database /data/unstow.db'],
  ])('the app scans and frees space when SQLite cannot %s: %s', async (step, message) => {
    const phone = memoryPhone({ totalBytes: 60 * MB, unreadableBytes: 0 });
    const film = phone.write('Movies/film.mp4', { size: 60 * MB });
    const fail = () => Promise.reject(new Error(message));
    async function openDatabase(where) {
      const connection = await phone.device.openDatabase(where);
      if (where === 'memory') return connection;
      return step === 'open' ? fail() : { ...connection, exec: fail };
    }
    const app = await phone.launch({ ...phone.device, openDatabase });
    await app.scan.run();

    expect((await app.bin.deleteFiles([film], BIN_ONLY)).failed).toMatchObject([
      { fault: 'noSpace' },
    ]);
    expect((await app.bin.deleteFiles(await largeFiles(app), AGREEING)).erased).toMatchObject([
      film,
    ]);
    expect([phone.exists(film.path), await largeFiles(app)]).toEqual([false, []]);
  });

  test.each([
    ['internal', 1, []],
    ['card', 0, [{ fault: 'noSpace' }]],
  ])(
    'a rename that needs space on %s storage draws %d slices of the reserve',
    async (volume, slices, failed) => {
      const phone = realPhone();
      const app = await phone.launch();
      const release = jest.spyOn(phone.device.storage, 'releaseReserve');
      jest.spyOn(phone.device.storage, 'moveToTrash').mockResolvedValueOnce(['noSpace']);

      expect(
        await app.bin.deleteFiles([phone.write(`${phone[volume]}/a.jpg`)], BIN_ONLY),
      ).toMatchObject({ failed });
      expect(release).toHaveBeenCalledTimes(slices);
    },
  );
});
