import { DAY_MS, GB } from '../../domain/units';
import { expect, test } from './support';
import { ownerOf } from './support/owner';

const TOO_EARLY = 'Scan again later to see a trend.';

/** Scanned 20 days ago, 3 days ago and today. */
async function growingPhone(openPhone) {
  const phone = await openPhone({ start: 'scanned', files: {} });
  for (const [days, size] of [
    [17, 2 * GB],
    [3, GB],
  ]) {
    await phone.passTime(days * DAY_MS);
    await phone.write(`Movies/${days}.mp4`, { size });
    await phone.scan();
  }
  return phone;
}

/** Opens the Timeline, and counts the different looks that its drawn chart has in its first frames. */
async function looksWhileOpening(page) {
  const counting = page.evaluate(async () => {
    const looks = [];
    while (looks.length < 30) {
      await new Promise(requestAnimationFrame);
      const chart = document.querySelector('[aria-label^="Line chart"] svg');
      if (!chart?.clientWidth) continue;
      let look = chart.innerHTML;
      for (let box = chart; box; box = box.parentElement) {
        const { opacity, transform } = getComputedStyle(box);
        look += opacity + transform;
      }
      looks.push(look);
    }
    return new Set(looks).size;
  });
  await ownerOf(page).tap(/^Timeline/);
  return counting;
}

test('acceptance 12: on a fresh install the Timeline says to scan again later', async ({
  page,
  openPhone,
}) => {
  const { tap, text } = ownerOf(page);
  await openPhone({ files: {} });
  await tap('Get started');
  await tap('Skip');
  await expect(text('Usage access')).toBeVisible();
  await tap('Skip');
  await tap('Grant');
  await tap(/^Timeline/);
  await expect(text(TOO_EARLY)).toBeVisible();
});

test('acceptance 11: under reduced motion the chart renders without animation', async ({
  page,
  openPhone,
}) => {
  await page.emulateMedia({ reducedMotion: 'reduce' });
  const phone = await growingPhone(openPhone);
  expect(await looksWhileOpening(page)).toBe(1);

  await page.emulateMedia({ reducedMotion: 'no-preference' });
  await phone.relaunch();
  expect(await looksWhileOpening(page)).toBeGreaterThan(1);
});

test('each period shows and speaks its own growth, until Settings clears the history', async ({
  page,
  openPhone,
}) => {
  const { tap, choose, text, control, answer } = ownerOf(page);
  await growingPhone(openPhone);
  await tap(/^Timeline/);
  await expect(control('img', /past month: from 4 GB on .* to 7 GB on .* Up 3 GB/)).toContainText(
    '5 GB',
  );
  await choose('Week');
  await expect(text('Up 1 GB')).toBeVisible();

  await tap('Back');
  await tap('Settings', 'tab');
  await tap(/^Clear snapshot history 3 snapshots/);
  await answer('Clear history');
  await tap('Dashboard', 'tab');
  await tap(/^Timeline/);
  await expect(text(TOO_EARLY)).toBeVisible();
});
