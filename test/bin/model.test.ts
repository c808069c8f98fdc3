import { mapValues, pick } from 'es-toolkit';
import * as fc from 'fast-check';
import { locationOf } from '../../domain/bin/items';
import { RETENTION_CHOICES } from '../../domain/preferences';
import { cleanUp } from '../support/afterTest';
import { realPhone } from '../support/realPhone';
import { AGREEING } from '../support/withApp';
import { fakeUndoTimer, pathsOf, wait, watchOffers } from './support/files';
import { whereabouts } from './support/whereabouts';

fakeUndoTimer();

const NAMES = ['DCIM/a.jpg', 'DCIM/a (restored).jpg', 'DCIM/Trip/🐊.mp4', 'notes'];

/** Does each thing to the real app, and to a plain model of where every file should be. */
class World {
  phone = realPhone();
  paths = [...NAMES.map(this.phone.at), `${this.phone.card}/DCIM/a.jpg`];
  /** By content. A held file has `until`: the day on which it expires, or 'undo'. */
  files = {};
  written = 0;
  day = 0;

  where = (matches) => Object.values(this.files).filter(matches);
  atHome = (path) => this.where((file) => !file.held && file.path === path);
  lose = (files) => files.forEach(({ content }) => delete this.files[content]);
  expire = () => this.lose(this.where(({ held, until }) => held && until < this.day));
  modelsOf = (items) => items.map((item) => this.files[this.phone.read(locationOf(item))]);

  async start() {
    this.write(-1);
    await this.relaunch();
    await this.scan();
  }

  write(choice) {
    for (const path of some(this.paths, choice)) {
      this.lose(this.atHome(path));
      const content = `file ${++this.written}`;
      const stamp = this.phone.write(path, { content, daysOld: this.written });
      this.files[content] = { ...stamp, content, held: false };
    }
  }

  removeFolder() {
    if (this.phone.exists('DCIM')) this.phone.remove('DCIM');
    this.lose(this.where(({ held, path }) => !held && path.startsWith(this.phone.at('DCIM'))));
  }

  async scan() {
    await this.app.scan.run();
    expect(pathsOf(await this.app.files.all({}))).toEqual(pathsOf(this.where(({ held }) => !held)));
  }

  /** Picks from the app's lists, which an outside change may have made stale. */
  async delete(choice) {
    const chosen = some(await this.app.files.all({}), choice);
    await this.app.bin.deleteFiles(chosen, AGREEING);
    const { retentionDays } = this.phone.preferences;
    const until = retentionDays === 'off' ? 'undo' : this.day + retentionDays;
    for (const { path, modifiedAt } of chosen) {
      const [file] = this.atHome(path);
      if (file?.modifiedAt === modifiedAt) Object.assign(file, { held: true, until });
    }
  }

  /** Each returns to its own path, or beside it only if another file has that path. */
  async cameBack(files) {
    const found = await whereabouts(this.phone, this.app, this.offers());
    const displaced = files
      .filter(({ content, path }) => found[content].path !== path)
      .map((file) => ({ ...file }));
    for (const file of files) Object.assign(file, { held: false, path: found[file.content].path });
    for (const { content, path } of displaced) {
      expect(this.atHome(path)).toHaveLength(1);
      expect(found[content].path.replace(/ \(restored( \d+)?\)(?=(\.\w+)?$)/, '')).toBe(path);
    }
  }

  async undo(choice) {
    for (const { id } of some(this.offers(), choice)) {
      const files = this.modelsOf(this.app.bin.offeredFiles(id));
      await this.app.bin.undo(id);
      await this.cameBack(files);
    }
  }

  async letOffersEnd() {
    await wait(this.app, 8000);
    this.lose(this.where(({ held, until }) => held && until === 'undo'));
  }

  async restore(choice) {
    const items = some(await this.app.bin.items(), choice);
    const files = this.modelsOf(items);
    await this.app.bin.restore(items);
    await this.cameBack(files);
  }

  async purge(choice) {
    const items = some(await this.app.bin.items(), choice);
    this.lose(this.modelsOf(items));
    await this.app.bin.purge(items);
  }

  /** In fours, so that no day falls exactly on an expiry. */
  async passDays(choice) {
    const days = 4 * (1 + (choice % 5));
    this.phone.passDays(days);
    this.day += days;
    await this.app.bin.purgeExpired();
    this.expire();
  }

  setRetention(choice) {
    this.phone.preferences.retentionDays = [...RETENTION_CHOICES, 'off', 'off'][choice % 6];
  }

  visitBin = () => this.app.bin.visit();

  async relaunch() {
    this.app = await this.phone.launch();
    this.offers = watchOffers(this.app);
    await this.cameBack(this.where(({ held, until }) => held && until === 'undo'));
  }

  async restartPhone() {
    this.phone.conditions.boots++;
    await this.relaunch();
  }

  async wipeAppData() {
    await this.phone.wipeAppData();
    await this.relaunch();
    await this.scan();
  }

  async checkPromise() {
    expect(await whereabouts(this.phone, this.app, this.offers())).toEqual(
      mapValues(this.files, (file) => pick(file, ['path', 'held', 'modifiedAt'])),
    );
    expect(this.phone.problems).toEqual([]);
  }
}

const some = (items, bits) => items.filter((_, at) => (bits >> (at % 8)) & 1);

const step = fc.tuple(
  fc.oneof(
    fc.constantFrom('delete', 'delete', 'delete', 'write', 'undo', 'restore'),
    fc.constantFrom(
      'purge',
      'letOffersEnd',
      'passDays',
      'setRetention',
      'visitBin',
      'scan',
      'removeFolder',
      'relaunch',
      'restartPhone',
      'wipeAppData',
    ),
  ),
  fc.noBias(fc.integer({ min: 1, max: 255 })),
);

test('after any series of steps, every file is at its path or restorable, until it expires or is purged', async () => {
  const property = fc.asyncProperty(
    fc.nat(5),
    fc.array(step, { maxLength: 40, size: 'max' }),
    async (retention, steps) => {
      const world = new World();
      world.setRetention(retention);
      await world.start();
      for (const [name, choice] of [...steps, ['undo', -1], ['restore', -1]]) {
        await world[name](choice);
        await world.checkPromise();
      }
      expect(world.where(({ held }) => held)).toEqual([]);
    },
  );
  await fc.assert(property.afterEach(cleanUp), { seed: 20270107, numRuns: 20 });
}, 300_000);
