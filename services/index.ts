import { openDatabase } from '../database/open';
import { explain } from '../domain/problem';
import { createAnalysisServices } from './analysis';
import type { ServiceContext } from './context';
import { createCoreServices } from './core';
import { refillReserve, releaseReserve } from './reserve';
import { createUpkeepServices } from './upkeep';

export type Services = Awaited<ReturnType<typeof startServices>>;

const WORKING_IN_MEMORY =
  'The phone is too full for Unstow to save anything. You can still scan and free space.';
const BIN_CHECK_FAILED = 'Unstow could not check its bin. It will try again when you next open it.';

export async function startServices(context: Omit<ServiceContext, 'database'>) {
  const { device, events } = context;
  const { database, saved } = await openDatabase(
    device.openDatabase,
    () => releaseReserve(device.storage),
    () => events.emit('problem', WORKING_IN_MEMORY),
  );

  const core = createCoreServices({ ...context, database });
  const analysed = { ...core, ...createAnalysisServices(core) };
  const services = { ...analysed, ...createUpkeepServices(analysed) };

  const reportBinError = (error: unknown) =>
    events.emit('problem', explain(error, BIN_CHECK_FAILED));

  await core.scan.recover();
  // Not awaited: recovery holds the bin's mutex, so any delete runs after it.
  const startup = core.bin
    .recover()
    .then(() => refillReserve(device.storage))
    .then(() => (saved ? services.background.schedule() : undefined))
    .catch(reportBinError);

  return {
    ...services,
    /** Resolves when the bin's recovery has finished. Never rejects. */
    startup,
    /** Not part of `startup`, because the background job purges only if its `purgeExpired` is set. */
    async purgeBinOnLaunch() {
      await startup;
      await core.bin.purgeExpired().catch(reportBinError);
    },
    async close() {
      await startup;
      await analysed.analysis.cancel();
      await core.bin.close();
      await database.close();
    },
  };
}
