import { HOUR_MS, MB } from '../../domain/units';
import { expect, INTERNAL, test } from './support';
import { ownerOf } from './support/owner';

const PHONE = { start: 'scanned', files: { 'Download/small.zip': { size: 2 * MB } } };

async function watchDownload(page, limit) {
  const { tap, type } = ownerOf(page);
  await tap(/^Watch list/);
  await tap('Add folder');
  await tap(/^Download/);
  await type('Limit in MB', limit);
  await tap('Save');
}

test('acceptance 6: 15 MB more in a folder limited to 10 MB gives one alert and the state over', async ({
  page,
  openPhone,
}) => {
  const { tap, text } = ownerOf(page);
  const phone = await openPhone(PHONE);
  await watchDownload(page, ' 10 ');
  await expect(text('OK')).toBeVisible();
  await tap('Back');

  await phone.write('Download/big.zip', { size: 15 * MB });
  for (let check = 0; check < 2; check++) {
    await phone.passTime(6 * HOUR_MS);
    await phone.runBackgroundJob();
  }
  expect(await phone.conditions()).toMatchObject({
    scheduled: true,
    notifications: [{ title: 'Download is over its limit' }],
  });
  await phone.openNotification();
  await expect(text('Over limit')).toBeVisible();
  await expect(text('17 MB · limit 10 MB')).toBeVisible();
});

test('a bad limit gets its reason; a folder can be edited and removed', async ({
  page,
  openPhone,
}) => {
  const { tap, type, text, answer } = ownerOf(page);
  const phone = await openPhone(PHONE);
  await watchDownload(page, '10');
  await tap('Edit Download');
  for (const [typed, reason] of [
    ['0', /more than zero/],
    ['-3', /negative/],
    ['1,000', /thousands or decimals/],
    ['ten', /not a number/],
  ]) {
    await type('Limit in MB', typed);
    await tap('Save');
    await expect(page.getByRole('alert')).toHaveText(reason);
  }
  await type('Limit in MB', '1,5');
  await tap('Save');
  await expect(text('2 MB · limit 1.5 MB')).toBeVisible();

  await tap('Remove Download from the list');
  await answer('Stop watching');
  await expect(text('No folders watched')).toBeVisible();
  expect(await phone.exists('Download/small.zip')).toBe(true);

  await tap('Add folder');
  await expect(text('Choose a folder')).toBeVisible();
  await tap('Back');
  await expect(text('No folders watched')).toBeVisible();
});

test('with notifications refused the state shows in the app, and stays when the folder is unreadable', async ({
  page,
  openPhone,
}) => {
  const { text } = ownerOf(page);
  const phone = await openPhone({ ...PHONE, conditions: { grantsOnRequest: false } });
  await phone.grant({ notifications: false });
  await watchDownload(page, '1');
  await expect(text(/^Notifications are off/)).toBeVisible();
  await phone.set({ unreadableFolders: [`${INTERNAL}/Download`] });
  await phone.runBackgroundJob();
  await expect(text(/cannot be read now/)).toBeVisible();
  await expect(text('Over limit')).toBeVisible();
});
