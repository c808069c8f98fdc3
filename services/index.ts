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

  await core.scan.recover();
  // The screens need not wait: recovery holds the bin's turn, so any delete comes after it.
  const housekept = core.bin
    .recover()
    .then(() => core.bin.purgeExpired())
    .then(() => refillReserve(device.storage))
    .then(() => (saved ? services.background.schedule() : undefined))
    .catch((error: unknown) =>
      events.emit(
        'problem',
        explain(error, 'Unstow could not check its bin. Nothing was removed.'),
      ),
    );

  return {
    ...services,
    /** Resolves when the launch's recovery and expiry are over. */
    housekept,
    async close() {
      await housekept;
      await analysed.analysis.cancel();
      await core.bin.close();
      await database.close();
    },
  };
}
