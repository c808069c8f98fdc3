import { InvalidArgumentError, program } from 'commander';
import { uniqBy } from 'es-toolkit';
import { realpathSync } from 'node:fs';
import { DAY_MS } from '../../domain/units';
import type { Services } from '../../services';
import { defaultConditions } from '../../test/standIn/conditions';
import { autoCleanOnce } from '../headless/autoClean';
import { deletePaths, listBin, purgeIds, restoreIds } from '../headless/bin';
import { scanReport, warmUp } from '../headless/scan';
import { desktopDevice, launchWithoutScreens } from '../host/desktopDevice';
import { startEngine } from '../host/engineProcess';
import { asTyped, existingFolder } from '../typedPaths';

function parseDays(typed: string): number {
  const days = Number(typed.replace(',', '.'));
  if (!Number.isFinite(days)) throw new InvalidArgumentError('It must be a number of days.');
  return days;
}

async function print(verb: (services: Services) => Promise<unknown>, { warm = false } = {}) {
  const { folder, state, daysLater } = program.opts<{
    folder: string[];
    state: string;
    daysLater: number;
  }>();
  // One folder given twice, under whatever name, is one volume.
  const folders = uniqBy(folder, (path) => realpathSync(path));
  const conditions = { ...defaultConditions(), passedMs: Math.round(daysLater * DAY_MS) };
  const engine = startEngine();
  const deviceWith = (stateFolder: string) =>
    desktopDevice(engine.transport, folders, stateFolder, conditions);
  try {
    if (warm) await warmUp(deviceWith);
    const services = await launchWithoutScreens(deviceWith(state));
    console.log(JSON.stringify(await verb(services).finally(services.close)));
  } finally {
    await engine.stop();
  }
}

program
  .name('npm run -s headless --')
  .description(
    'Runs the app’s services, SQLite and engine with no screens, and prints one JSON value.',
  )
  .requiredOption(
    '--folder <dir>',
    'a volume: internal storage first, then SD cards',
    (typed, earlier: string[] = []) => [...earlier, existingFolder(typed)],
  )
  .requiredOption('--state <dir>', 'where the app keeps its own data', asTyped)
  .option('--days-later <n>', 'moves every clock on', parseDays, 0);

program
  .command('scan')
  .description('scan and analyse')
  .option('--warm', 'warm the JVM up first')
  .action((options) => print(scanReport, options));
program
  .command('delete <path...>')
  .description('move files to the bin')
  .action((paths: string[]) => print((services) => deletePaths(services, paths.map(asTyped))));
program
  .command('restore <id...>')
  .description('restore items from the bin')
  .action((ids: string[]) => print((services) => restoreIds(services, ids)));
program
  .command('purge <id...>')
  .description('delete items for good')
  .action((ids: string[]) => print((services) => purgeIds(services, ids)));
program
  .command('auto-clean')
  .description('run auto-clean once, as if it were on and due')
  .action(() => print(autoCleanOnce));
program
  .command('bin')
  .description('list the bin')
  .action(() => print(listBin));

program.parseAsync().catch((error: Error) => program.error(error.message));
