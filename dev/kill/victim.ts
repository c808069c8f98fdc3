/** The app, as the process that gets killed. It prints a line when its batch begins, and one when it ends. */
import { DEFAULT_PREFERENCES } from '../../domain/preferences';
import { desktopDevice, launchWithoutScreens } from '../host/desktopDevice';
import { startEngine } from '../host/engineProcess';
import { isBystander } from './library';

const owner = { confirmCaution: async () => true, confirmPermanent: async () => false };

async function work([action, volume = '', state = '', retention]: string[]) {
  const engine = startEngine();
  const { bin, files, scan, close } = await launchWithoutScreens(
    desktopDevice(engine.transport, [volume], state),
    { ...DEFAULT_PREFERENCES, retentionDays: retention === 'off' ? 'off' : 30 },
  );
  await scan.run();
  const scanned = (await files.all({})).filter(({ path }) => !isBystander(path));
  const held = (await bin.items()).filter(({ originalPath }) => !isBystander(originalPath));

  console.log('began');
  if (action === 'delete') await bin.deleteFiles(scanned, { owner });
  if (action === 'restore') await bin.restore(held);
  if (action === 'purge') await bin.purge(held);
  console.log('ended');
  await close();
  await engine.stop();
}

work(process.argv.slice(2));
