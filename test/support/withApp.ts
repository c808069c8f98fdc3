import { mkdirSync, rmSync } from 'node:fs';
import { launchWithoutScreens } from '../../dev/host/desktopDevice';
import { DEFAULT_PREFERENCES } from '../../domain/preferences';
import { DAY_MS } from '../../domain/units';
import { afterTest } from './afterTest';

/** An owner who says yes to every question. */
export const AGREEING = {
  owner: { confirmCaution: async () => true, confirmPermanent: async () => true },
};

/** Adds the app's life on a phone: launching, relaunching and losing its data. */
export function withApp(hardware) {
  let running;
  async function quit() {
    await running?.close();
    running = undefined;
  }
  afterTest(quit);

  const phone = {
    ...hardware,
    preferences: { ...DEFAULT_PREFERENCES },
    /** What the app has told the owner had gone wrong. */
    problems: [],
    quit,
    async launch(device = hardware.device) {
      await quit();
      running = await launchWithoutScreens(device, phone.preferences, (problem) =>
        phone.problems.push(problem),
      );
      return running;
    },
    async launchAndScan() {
      const app = await phone.launch();
      expect(await app.scan.run()).toEqual({ status: 'done' });
      return app;
    },
    async wipeAppData() {
      await quit();
      rmSync(hardware.state, { recursive: true });
      mkdirSync(hardware.state);
    },
    passDays(days) {
      hardware.conditions.passedMs += days * DAY_MS;
    },
    /** The files that the bin holds on disk, without its records. */
    heldOnDisk: (volume = hardware.internal) =>
      hardware.filesUnder(`${volume}/.unstow`).filter((path) => !/\/\.[a-z]+$/.test(path)),
  };
  return phone;
}
