import { range } from 'es-toolkit';
import { FAULT_TEXT } from '../../domain/fault';
import { DAY_MS, MB } from '../../domain/units';
import { picture, WHATSAPP } from '../analysis/support';
import { expect, test } from './support';
import { ownerOf } from './support/owner';

const COPIES = {
  'Movies/newer.mp4': { content: 'film', size: 30 * MB, daysOld: 2 },
  'Movies/Trips/older.mp4': { content: 'film', size: 30 * MB, daysOld: 20 },
};

const CLUTTER = {
  ...COPIES,
  'Download/game.apk': { size: 80 * MB, daysOld: 70 },
  'Download/lease.pdf': { size: 2 * MB, daysOld: 70 },
  [`${WHATSAPP}/WhatsApp Video/Sent/party.mp4`]: { size: 9 * MB, daysOld: 90 },
  [`${WHATSAPP}/WhatsApp Video/joke.mp4`]: { size: 8 * MB, daysOld: 100 },
};

const cardOn = (page, name) => page.getByRole('group', { name, exact: true });
const press = (card, name) => card.getByRole('button', { name, exact: true }).click();

test('acceptance 2: two identical files form one group, and the older is the Original and unselected', async ({
  page,
  openPhone,
}) => {
  const { tap, text, row, control } = ownerOf(page);
  const phone = await openPhone({ start: 'onboarded', files: COPIES });
  await tap('Scan');
  await tap(/^Duplicates/);
  await expect(text('1 group · 30 MB reclaimable')).toBeVisible();
  await expect(row('older.mp4')).toContainText('Original');
  await expect(page.getByRole('checkbox', { checked: true })).toHaveCount(1);
  await expect(control('checkbox', 'Select newer.mp4')).toBeChecked();

  await tap('Delete 1 file · 30 MB');
  await expect(text('No duplicates found')).toBeVisible();
  expect(await phone.filesUnder('Movies')).toEqual([expect.stringMatching(/older\.mp4$/)]);
  await tap('Undo');
  await expect(text('1 group · 30 MB reclaimable')).toBeVisible();
});

test('the owner keeps another copy instead, and can never select a whole group', async ({
  page,
  openPhone,
}) => {
  const { tap, answer, row } = ownerOf(page);
  const phone = await openPhone({ start: 'scanned', files: COPIES });
  await tap(/^Duplicates/);
  await tap('Keep another copy of older.mp4');
  await answer(/^newer\.mp4/);
  await expect(row('newer.mp4')).toContainText('Stays');
  await expect(page.getByRole('checkbox')).toHaveCount(1);
  await tap('Delete 1 file · 30 MB');
  await expect
    .poll(() => phone.filesUnder('Movies'))
    .toEqual([expect.stringMatching(/newer\.mp4$/)]);
});

test('copies beyond the first page are preselected too, and one that is kept drops out', async ({
  page,
  openPhone,
}) => {
  const { tap, answer, row, control } = ownerOf(page);
  const files = range(200).map((at) => [
    `Music/${at}.mp3`,
    { content: 'song', size: MB, daysOld: 300 - at },
  ]);
  await openPhone({ start: 'scanned', files: Object.fromEntries(files) });
  await tap(/^Duplicates/);
  await expect(control('button', 'Delete 199 files · 199 MB')).toBeVisible();
  await row('1.mp3').click();
  await answer('Keep');
  await expect(control('button', 'Delete 198 files · 198 MB')).toBeVisible();
});

test('similar photos start unselected, and the sharpest stays unless the owner insists', async ({
  page,
  openPhone,
}) => {
  const { tap, choose, answer, text, control } = ownerOf(page);
  const phone = await openPhone({
    start: 'scanned',
    files: {
      'DCIM/soft.jpg': { size: 3 * MB, picture: picture('0f0f0f0f0f0f0f0f', 100) },
      'DCIM/best.jpg': { size: 2 * MB, picture: picture('0f0f0f0f0f0f0f00', 300) },
      'DCIM/shaken.jpg': { size: MB, picture: picture('0f0f0f0f0f0f0f0f', 20) },
    },
  });
  await tap(/^Similar photos/);
  await expect(control('button', 'best.jpg, Sharpest')).toBeVisible();
  await expect(page.getByRole('checkbox', { checked: false })).toHaveCount(2);

  await tap('Select others');
  await tap('Select best.jpg, 2 MB', 'checkbox');
  await tap('Delete 2 files · 5 MB');
  await expect(text('Delete 1 whole set?')).toBeVisible();
  await answer('Cancel');
  await tap('Select best.jpg, 2 MB', 'checkbox');
  await tap('Delete 1 file · 3 MB');
  await expect(text('No similar photos found')).toBeVisible();

  await choose('Blurry · 1');
  await tap('shaken.jpg');
  await answer('Delete');
  await expect(text('No blurry photos found')).toBeVisible();
  expect(await phone.filesUnder('DCIM')).toEqual([expect.stringMatching(/best\.jpg$/)]);
});

test('the Dashboard shows the top three, and Clean now takes only its own Safe card', async ({
  page,
  openPhone,
}) => {
  const { text } = ownerOf(page);
  const phone = await openPhone({ start: 'scanned', files: CLUTTER });
  const chat = cardOn(page, 'Old chat media, Review');
  await expect(chat).toContainText(
    'WhatsApp videos, modified at least 90 days ago, last opened unknown',
  );
  await expect(chat).not.toContainText('Clean now');
  await expect(page.getByRole('group', { name: /, (Safe|Review|Caution)$/ })).toHaveCount(3);

  await press(cardOn(page, 'Old downloads, Safe'), 'Clean now');
  await expect(text('1 item deleted')).toBeVisible();
  await expect(cardOn(page, 'Old downloads, Caution')).toBeVisible();
  expect(await phone.heldOnDisk()).toEqual([expect.stringMatching(/game\.apk$/)]);
});

test('Review is a checklist, and a dismissed card can be brought back', async ({
  page,
  openPhone,
}) => {
  const { tap, tick, text } = ownerOf(page);
  const phone = await openPhone({ start: 'scanned', files: CLUTTER });
  const chat = cardOn(page, 'Old chat media, Review');
  await tap('Recommendations', 'tab');
  await press(chat, 'Review');
  await tick('joke.mp4');
  await tap('Delete 1 file · 8 MB');
  await expect(text('1 file · 9 MB')).toBeVisible();
  expect(await phone.heldOnDisk()).toEqual([expect.stringMatching(/joke\.mp4$/)]);

  await tap('Back');
  await press(chat, 'Dismiss');
  await expect(chat).toBeHidden();
  await phone.relaunch();
  await tap('Recommendations', 'tab');
  await tap('Bring back');
  await expect(chat).toContainText('9 MB');
});

test('the check can be cancelled and resumed, and claims nothing in between', async ({
  page,
  openPhone,
}) => {
  const { tap, text, control } = ownerOf(page);
  const files = range(5000).map((at) => [`Music/${at}.mp3`, { size: 1000 }]);
  await openPhone({ start: 'onboarded', files: Object.fromEntries(files) });
  await tap(/^Duplicates/);
  await expect(text('Run your first scan')).toBeVisible();
  // Pressed from inside the page, the moment it shows, since a quick machine would finish first.
  await page.evaluate(() => {
    new MutationObserver((_, observer) => {
      const cancel = document.querySelector('[aria-label="Cancel the check"]');
      cancel?.click();
      if (cancel) observer.disconnect();
    }).observe(document.body, { childList: true, subtree: true });
  });
  await tap('Scan');
  await expect(control('button', 'Check now')).toBeVisible();
  await tap('Back');
  await tap('Resume');
  await expect(control('button', /^Duplicates/)).toContainText('None found');
});

test('Delete in file details is refused if the copy that it lists is missing', async ({
  page,
  openPhone,
}) => {
  const { tap, row, text, answer } = ownerOf(page);
  const phone = await openPhone({ start: 'scanned', files: COPIES });
  await phone.remove('Movies/Trips/older.mp4');
  await tap(/^Videos, /);
  await row('newer.mp4').click();
  await text('1 other copy').waitFor();

  await answer('Delete');

  await expect(text(FAULT_TEXT.survivorGone)).toBeVisible();
  expect(await phone.exists('Movies/newer.mp4')).toBe(true);
});

test('Clean now opens Review if more files qualify than the card shows', async ({
  page,
  openPhone,
}) => {
  const { tap, row, control } = ownerOf(page);
  const files = { 'Download/old.apk': { daysOld: 100 }, 'Download/newer.apk': { daysOld: 59.5 } };
  const phone = await openPhone({ start: 'scanned', files });
  await control('button', 'Clean now').waitFor();
  await expect.poll(phone.databaseIdleMs).toBeGreaterThan(500);
  await phone.passTime(DAY_MS);

  await tap('Clean now');

  await expect(row('newer.apk')).toBeVisible();
  expect(await phone.heldOnDisk()).toEqual([]);
});
