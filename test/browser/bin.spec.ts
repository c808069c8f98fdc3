import { DAY_MS, GB, MB } from '../../domain/units';
import { CARD, expect, INTERNAL, test } from './support';
import { ownerOf } from './support/owner';

const picture = { scene: 1, width: 1920, height: 1080 };
const FILES = {
  'Movies/🐊.mp4': { size: 3 * GB, picture },
  'Movies/50% #1.mp4': { size: 2 * GB, picture },
  'Locked/stuck.mp4': { size: GB },
  [`${CARD}/Films/card.mp4`]: { size: 500 * MB },
};

async function openLargeFiles({ page, openPhone }, description = {}) {
  const phone = await openPhone({ start: 'scanned', files: FILES, ...description });
  const owner = ownerOf(page);
  await owner.tap(/^Large files/);
  async function remove(...names) {
    for (const name of names) await owner.tick(name);
    await owner.tap(/^Delete \d/);
  }
  async function openBin() {
    await owner.tap('Back');
    await owner.tap(/^Recycle bin/);
  }
  return { ...owner, phone, remove, openBin };
}

/** Holds back the page's long timers, so that the test says when their time has passed, however slow the machine. */
async function holdLongTimers(page) {
  await page.evaluate(() => {
    const { setTimeout, clearTimeout } = window;
    const held = new Map();
    window.setTimeout = (run, ms, ...rest) => {
      if (!(ms >= 4000)) return setTimeout(run, ms, ...rest);
      const id = setTimeout(() => {});
      held.set(id, { run, ms });
      return id;
    };
    window.clearTimeout = (id) => held.delete(id) || clearTimeout(id);
    window.elapse = (ms) =>
      held.forEach((timer, id) => (timer.ms -= ms) <= 0 && held.delete(id) && timer.run());
  });
  return (ms) => page.evaluate((passed) => window.elapse(passed), ms);
}

test('acceptance 3: the snackbar shows for 8 s, and Undo restores the file at its path', async ({
  page,
  openPhone,
}) => {
  const { phone, remove, tap, text, row } = await openLargeFiles({ page, openPhone });
  const elapse = await holdLongTimers(page);
  const before = await phone.file('Movies/🐊.mp4');
  await remove('🐊.mp4');
  await expect(text('1 item deleted')).toBeVisible();
  expect(await phone.exists('Movies/🐊.mp4')).toBe(false);

  await elapse(7999);
  await tap('Undo');
  await expect(row('🐊.mp4')).toBeVisible();
  expect(await phone.file('Movies/🐊.mp4')).toEqual(before);

  await remove('🐊.mp4');
  await expect(text('1 item deleted')).toBeVisible();
  await elapse(8000);
  await expect(text('1 item deleted')).toBeHidden();
});

test('each delete keeps its own Undo, on whatever screen', async ({ page, openPhone }) => {
  const { phone, remove, tap, control } = await openLargeFiles({ page, openPhone });
  await holdLongTimers(page);
  await remove('🐊.mp4');
  await expect(control('button', 'Undo')).toHaveCount(1);
  await remove('50% #1.mp4');
  await expect(control('button', 'Undo')).toHaveCount(2);
  await tap('Back');
  await control('button', 'Undo').first().click();
  await expect.poll(() => phone.filesUnder('Movies')).toEqual([`${INTERNAL}/Movies/🐊.mp4`]);
  await expect(control('button', 'Undo')).toHaveCount(1);
});

test('acceptance 4: with 7 days’ retention the bin shows 7 days left, and Restore returns the file', async ({
  page,
  openPhone,
}) => {
  const { phone, remove, openBin, tap, tick, text, row } = await openLargeFiles(
    { page, openPhone },
    { preferences: { retentionDays: 7 } },
  );
  await remove('50% #1.mp4');
  await openBin();
  await expect(row('50% #1.mp4')).toHaveAccessibleName('50% #1.mp4, 2 GB, Movies, 7 days left');
  await expect(row('50% #1.mp4').locator('img')).toHaveJSProperty('complete', true);

  await tick('50% #1.mp4');
  await tap('Restore');

  await expect(text('Now at Internal storage/Movies/50% #1.mp4')).toBeVisible();
  await expect(text('The bin is empty')).toBeVisible();
  expect(await phone.exists('Movies/50% #1.mp4')).toBe(true);
});

test('acceptance 5: with retention Off the file goes when the snackbar does, and the bin stays empty', async ({
  page,
  openPhone,
}) => {
  const { phone, remove, openBin, text } = await openLargeFiles(
    { page, openPhone },
    { preferences: { retentionDays: 'off' } },
  );
  const elapse = await holdLongTimers(page);
  await remove('🐊.mp4');
  await expect(text('3 GB goes for good when this closes')).toBeVisible();
  await openBin();
  await expect(text('The bin is empty')).toBeVisible();
  await expect(text(/deletes are permanent/)).toBeVisible();
  expect(await phone.heldOnDisk()).toHaveLength(1);

  await elapse(8000);

  await expect.poll(() => phone.heldOnDisk()).toEqual([]);
  expect(await phone.exists('Movies/🐊.mp4')).toBe(false);
  await expect(text('The bin is empty')).toBeVisible();
});

test('a partial failure says how many moved, and why the rest did not', async ({
  page,
  openPhone,
}) => {
  const { phone, remove } = await openLargeFiles(
    { page, openPhone },
    { conditions: { readOnlyFolders: [`${INTERNAL}/Locked`] } },
  );
  await remove('🐊.mp4', 'stuck.mp4');
  await expect(page.getByRole('dialog')).toContainText(
    /1 of 2 deleted.*stuck\.mp4Its folder is read-only/,
  );
  expect(await phone.exists('Locked/stuck.mp4')).toBe(true);
});

test('the bin searches, says where a renamed file went, and asks before it empties', async ({
  page,
  openPhone,
}) => {
  const { phone, remove, openBin, tap, type, text, row, answer } = await openLargeFiles({
    page,
    openPhone,
  });
  await remove('🐊.mp4', '50% #1.mp4', 'stuck.mp4');
  await openBin();
  await expect(text('6 GB in the bin')).toBeVisible();
  await phone.write('Movies/50% #1.mp4', { content: 'a newer file' });
  await tap('Search');
  await type('Search names and folders', '%');
  await expect(text('1 item · kept for 30 days')).toBeVisible();
  await row('50% #1.mp4').click();
  await answer('Restore');
  await expect(text('Now at Internal storage/Movies/50% #1 (restored).mp4')).toBeVisible();
  await tap('Close search');

  await tap('Empty bin');
  await expect(page.getByRole('dialog')).toContainText(/Delete 2 items forever\?.*4 GB/);
  await answer('Cancel');
  expect(await phone.heldOnDisk()).toHaveLength(2);
  await tap('Empty bin');
  await answer('Delete forever');
  await expect(text('4 GB freed')).toBeVisible();
  expect(await phone.heldOnDisk()).toEqual([]);
});

test('an absent card’s item shows as unavailable, while an expired one goes at launch', async ({
  page,
  openPhone,
}) => {
  const { phone, remove, tap, text, row } = await openLargeFiles({ page, openPhone });
  await remove('🐊.mp4', 'card.mp4');
  await expect(text('2 items deleted')).toBeVisible();
  await phone.set({ ejectedVolumes: [CARD] });
  await phone.passTime(31 * DAY_MS);
  await phone.relaunch();

  await tap(/^Recycle bin/);
  await expect(row('card.mp4')).toContainText('Unavailable');
  await expect.poll(() => phone.heldOnDisk()).toEqual([]);
  expect(await phone.heldOnDisk(CARD)).toHaveLength(1);
});

test('with media-only access, a declined dialog removes nothing and an accepted one can be restored', async ({
  page,
  openPhone,
}) => {
  const conditions = {
    grants: { storage: 'media', usage: false, notifications: false },
    acceptsDialogs: false,
  };
  const { phone, remove, openBin, tap, tick, text, row } = await openLargeFiles(
    { page, openPhone },
    { conditions },
  );
  await remove('🐊.mp4');
  await expect(text('Nothing was deleted')).toBeVisible();
  expect(await phone.exists('Movies/🐊.mp4')).toBe(true);

  await phone.set({ acceptsDialogs: true });
  await remove();
  await openBin();
  await expect(row('🐊.mp4')).toContainText('Held by Android');
  expect(await phone.exists('Movies/🐊.mp4')).toBe(false);
  await tick('🐊.mp4');
  await tap('Restore');
  await expect.poll(() => phone.exists('Movies/🐊.mp4')).toBe(true);
});

test('with no room even for a record, a delete is permanent only once the owner confirms it', async ({
  page,
  openPhone,
}) => {
  const { phone, remove, answer, text } = await openLargeFiles(
    { page, openPhone },
    { internal: { freeBytes: 0 } },
  );
  await remove('🐊.mp4');
  await expect(text(/^Storage is too full to use the bin/)).toBeVisible();
  await answer('Cancel');
  await answer('OK');
  expect(await phone.exists('Movies/🐊.mp4')).toBe(true);

  await remove();
  await answer('Delete forever');
  await expect(text('3 GB freed')).toBeVisible();
  expect(await phone.exists('Movies/🐊.mp4')).toBe(false);
});
