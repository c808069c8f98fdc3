import { realPhone } from '../support/realPhone';
import { AGREEING } from '../support/withApp';

test('the tree follows a delete, and an emptied Download can still be watched', async () => {
  const phone = realPhone();
  phone.write('DCIM/Camera/a.mp4', { size: 2 ** 32 + 1 });
  const download = phone.write('Download/b.zip', { size: 500 });
  const app = await phone.launchAndScan();
  const internalBytes = async () => (await app.folders.tree()).nearest(phone.internal).bytes;
  expect(await internalBytes()).toBe(2 ** 32 + 501);

  await app.bin.deleteFiles([download], AGREEING);
  expect(await internalBytes()).toBe(2 ** 32 + 1);
  const { subfolders } = (await app.folders.watchable()).nearest(phone.internal);
  expect(subfolders.map(({ name }) => name)).toEqual(['DCIM', 'Download']);
});
