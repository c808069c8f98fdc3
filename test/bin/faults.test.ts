import { mapValues } from 'es-toolkit';
import { spawnSync } from 'node:child_process';
import { createEngineStorage } from '../../device/engine';
import { startEngine } from '../../dev/host/engineProcess';
import { afterTest } from '../support/afterTest';
import { realPhone } from '../support/realPhone';
import { AGREEING } from '../support/withApp';
import { restoreAll, stampAt } from './support/files';
import { whereabouts } from './support/whereabouts';

const PATHS = ['DCIM/a.jpg', 'Movies/b.mp4', 'DCIM/bystander.jpg'];

/** Each sets its scene, and returns the work that is to meet a fault. The last file is never asked for. */
const ACTIONS = {
  delete: async (app, files) => () => app.bin.deleteFiles(files.slice(0, -1), AGREEING),
  restore: (app, files) => fromBin(app, files, app.bin.restore),
  purge: (app, files) => fromBin(app, files, app.bin.purge),
};

async function fromBin({ bin }, files, act) {
  await bin.deleteFiles(files, { owner: null });
  const items = (await bin.items()).filter(
    ({ originalPath }) => originalPath !== files.at(-1).path,
  );
  return () => act(items);
}

/** The bin's list is true, and restoring it brings home every file but those that were purged. */
async function expectPromiseKept(phone, app, action, files) {
  await app.bin.visit();
  await whereabouts(phone, app);
  await restoreAll(app);
  const owed = files.filter(
    (file) => action !== 'purge' || file === files.at(-1) || phone.exists(file.path),
  );
  expect(owed.map(({ path }) => stampAt(path))).toEqual(owed);
  expect(
    Object.entries(await whereabouts(phone, app))
      .map(([content, { path }]) => [phone.at(content), path])
      .sort(),
  ).toEqual(owed.map(({ path }) => [path, path]).sort());
}

/** Sends every call to storage and to the database on disk through `intercept`. */
function intercepted(device, intercept) {
  const wrap = (calls) =>
    mapValues(
      calls,
      (call) =>
        (...args) =>
          intercept(() => call(...args)),
    );
  return {
    ...device,
    storage: wrap(device.storage),
    async openDatabase(where) {
      const connection = await device.openDatabase(where);
      return { ...wrap(connection), close: connection.close };
    },
  };
}

const fail = (message = 'Input/output error') => Promise.reject(new Error(message));

/** What becomes of the chosen step, and whether the app dies of it. */
const FAULTS = [
  ['fails', () => fail(), false],
  ['works, but reports failure', (call) => call().then(() => fail()), false],
  ['finds the disk full', () => fail('database or disk is full'), false],
  ['is the app’s last', (call) => call(), true],
];

describe.each(Object.keys(ACTIONS))('a %s', (action) => {
  test.each(FAULTS)('keeps the promise whichever of its steps %s', async (_, fault, isFatal) => {
    const phone = realPhone();
    let stepsLeft = Infinity;
    const device = intercepted(phone.device, (call) => {
      if (--stepsLeft === 0) return fault(call);
      return stepsLeft < 0 && isFatal ? fail() : call();
    });

    let app = await phone.launch(device);
    let step = 0;
    for (let struck = true; struck;) {
      const files = PATHS.map((path) => phone.write(path));
      const work = await ACTIONS[action](app, files);
      stepsLeft = ++step;
      await work().catch((error) =>
        expect(`${error} ${error.cause}`).toMatch(/output error|disk is full/),
      );
      struck = stepsLeft <= 0;
      stepsLeft = Infinity;
      if (isFatal) app = await phone.launch(device);
      await expectPromiseKept(phone, app, action, files);
    }
    expect(step).toBeGreaterThan(8);
  });
});

const canTrace =
  spawnSync('strace', ['--seccomp-bpf', '-f', '-e', 'trace=fsync', 'true']).status === 0;

(canTrace ? test : test.skip).each(['mkdir', 'fsync', 'rename', 'unlink'])(
  'the promise is kept when the kernel fails every %s inside the engine',
  async (name) => {
    const phone = realPhone();
    const log = `${phone.state}/strace.log`;
    const engine = startEngine([
      'strace',
      '--seccomp-bpf',
      '-f',
      '-o',
      log,
      '-e',
      `trace=/^${name}`,
      '-e',
      `inject=/^${name}:error=EIO`,
    ]);
    afterTest(engine.stop);
    const healthy = { ...phone.device.storage };
    const app = await phone.launch();

    for (const [action, prepare] of Object.entries(ACTIONS)) {
      const files = PATHS.map((path) => phone.write(path));
      const work = await prepare(app, files);
      if (action === 'restore') phone.remove('Movies');
      Object.assign(phone.device.storage, createEngineStorage(engine.transport));
      const { done, failed } = await work();
      Object.assign(phone.device.storage, healthy);
      expect(done.length + failed.length).toBe(2);
      await expectPromiseKept(phone, app, action, files);
    }
    await engine.stop();
    expect(phone.read(log)).toContain('(INJECTED)');
  },
);
