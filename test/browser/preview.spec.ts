import { MB } from '../../domain/units';
import { expect, test } from './support';
import { leavesLoopback } from './support/faults';

const button = (within, name) => within.getByRole('button', { name, exact: true });

test('the phone’s files and the database agree after a reload', async ({ page, openPhone }) => {
  const phone = await openPhone({ start: 'scanned', files: { 'Movies/A.mp4': { size: 90 * MB } } });
  const before = await phone.file('Movies/A.mp4');
  await button(page, /Large files/).click();
  await page.getByRole('checkbox').click();
  await button(page, /Delete 1 file/).click();
  await expect(button(page, 'Undo')).toBeVisible();

  await phone.relaunch();
  expect(await phone.exists('Movies/A.mp4')).toBe(false);
  await button(page, /Recycle bin/).click();
  await page.getByRole('checkbox').click();
  await button(page, 'Restore').click();
  await expect(page.getByText('The bin is empty')).toBeVisible();

  await phone.relaunch();
  expect(await phone.file('Movies/A.mp4')).toEqual(before);
  expect(await phone.heldOnDisk()).toEqual([]);
});

test('the rig notices a page error, and knows loopback from elsewhere', async ({
  page,
  faults,
}) => {
  await page.evaluate(() => reportError(new Error('On purpose')));
  await expect.poll(() => faults).toEqual([expect.stringContaining('On purpose')]);
  faults.pop();
  const addresses = [
    'http://127.0.0.1:1/a',
    'data:,a',
    'https://localhost.example/',
    'ws://a.test',
  ];
  expect(addresses.map(leavesLoopback)).toEqual([false, false, true, true]);
});

test.describe('in a wide window', () => {
  test.use({ viewport: { width: 1280, height: 900 } });

  test('the panel drives the phone beside it', async ({ page }) => {
    await page.goto('/');
    const app = page.frameLocator('iframe');
    await expect(page.getByLabel('Storage')).toHaveValue('Denied');
    for (const name of ['Get started', 'Skip', 'Skip']) await button(app, name).click();

    await page.getByLabel('Storage').selectOption('All files');
    await expect(app.getByRole('radio', { name: 'SD card' })).toBeVisible();
    await page.getByLabel('SD card').selectOption('Removed');
    await expect(app.getByRole('radio', { name: 'SD card' })).toBeHidden();

    await page.getByLabel('Its size in MB').fill('7500,5');
    await button(page, 'Add file').click();
    await button(app, 'Scan').click();
    await button(app, /Large files/).click();
    await button(app, /^clip\.mp4, 7\.5/).click();
    expect((await app.getByRole('dialog').first().boundingBox()).width).toBeLessThanOrEqual(390);

    await button(page, 'Leave app').click();
    await button(page, 'Run background job').click();
    await expect(page.getByText('It has run.')).toBeVisible();
    await page
      .frames()[1]
      .evaluate(() => window.phone.controls.set({ notifications: [{ title: 'Hello', body: '' }] }));
    await button(page, 'Hello').click();
    await expect(button(page, 'Leave app')).toBeVisible();

    await button(page, 'Reset phone').click();
    await expect(page.getByLabel('Storage')).toHaveValue('Denied');
    for (const name of ['Get started', 'Skip', 'Skip']) await button(app, name).click();
    await page.getByLabel('Storage').selectOption('All files');
    await expect(app.getByText('Run your first scan')).toBeVisible();
  });
});
