import { DAY_MS, MB } from '../../domain/units';
import { expect, test } from './support';
import { ownerOf } from './support/owner';

const SAFE = {
  'Download/game.apk': { size: 30 * MB, daysOld: 90 },
  'Movies/copy.mp4': { size: 12 * MB, daysOld: 5, content: 'clip' },
};
const OTHERS = {
  'DCIM/clip.mp4': { size: 12 * MB, daysOld: 9, content: 'clip' },
  'Download/maps.zip': { size: 20 * MB, daysOld: 90 },
  'Movies/film.mkv': { size: 900 * MB, daysOld: 200 },
  'Download/tax.pdf': { size: MB, daysOld: 200 },
};
const PHONE = { start: 'scanned', files: { ...SAFE, ...OTHERS } };

test('acceptance 7: the auto-clean job bins only Safe items, and its last result is updated', async ({
  page,
  openPhone,
}) => {
  const { tap, choose, text, control, row } = ownerOf(page);
  const phone = await openPhone(PHONE);
  await tap('Settings', 'tab');
  await tap(/^Auto-clean/);
  await expect(control('switch', /^Clean on a schedule/)).not.toBeChecked();
  await expect(control('checkbox', /^Safe recommendations only/)).toBeChecked();
  await expect(control('checkbox', /^Safe recommendations only/)).toBeDisabled();
  await tap(/^Clean on a schedule/, 'switch');
  await choose('Daily');
  await tap('Time, 03:00');
  await choose('22:00');
  await expect(text(/, 22:00$/)).toBeVisible();

  await phone.passTime(4 * DAY_MS);
  await phone.runBackgroundJob();
  await expect(text('2 files · 42 MB')).toBeVisible();
  await expect(text('3 days late')).toBeVisible();
  for (const path of Object.keys(PHONE.files))
    expect(await phone.exists(path), path).toBe(path in OTHERS);
  await tap('Open the recycle bin');
  await expect(row('game.apk')).toBeVisible();
});

test('with media access only, Auto-clean says what it needs', async ({ page, openPhone }) => {
  const { tap, text } = ownerOf(page);
  const phone = await openPhone(PHONE);
  await phone.grant({ storage: 'media' });
  await tap('Settings', 'tab');
  await tap(/^Auto-clean/);
  const notice = text('Auto-clean cannot run without all-files access.');
  await expect(notice).toBeVisible();
  await tap('Grant');
  await expect(notice).toBeHidden();
});
