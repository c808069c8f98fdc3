import { range } from 'es-toolkit';
import { MB } from '../../domain/units';
import { expect, test } from './support';
import { ownerOf } from './support/owner';

const PHONE = {
  start: 'scanned',
  files: {
    'DCIM/Camera/a.mp4': { size: 400 * MB },
    'DCIM/Trips/b.mp4': { size: 120 * MB },
    'DCIM/loose.mp4': { size: 80 * MB },
    'Movies/c.mp4': { size: 300 * MB },
    ...Object.fromEntries(range(20).map((at) => [`Tiny ${at}/d.zip`, { size: 5 * MB }])),
  },
};

test('tiles follow bytes; a tap drills down to the files, and the breadcrumb leads back', async ({
  page,
  openPhone,
}) => {
  const { tap, tick, control } = ownerOf(page);
  await openPhone(PHONE);
  await tap(/^Treemap/);
  await expect(control('img', /^Treemap. Largest: DCIM, 600 MB; Movies, 300 MB/)).toBeVisible();
  async function areaOf(name) {
    const { width, height } = await control('button', name).boundingBox();
    return width * height;
  }
  expect((await areaOf('DCIM, 600 MB')) / (await areaOf('Movies, 300 MB'))).toBeCloseTo(2, 0.7);

  await tap('DCIM, 600 MB');
  await tap('Files here, 80 MB');
  await tick('loose.mp4');
  await tap(/^Delete 1 file/);
  await tap('Back');
  await expect(control('button', 'Camera, 400 MB')).toBeVisible();
  await expect(control('button', 'Files here, 80 MB')).toBeHidden();
  await tap('Internal storage');
  await expect(control('button', 'DCIM, 520 MB')).toBeVisible();
});

test('a long press tells a tile’s name and size, and tiny folders share a tile that opens', async ({
  page,
  openPhone,
}) => {
  const { tap, text, control } = ownerOf(page);
  await openPhone(PHONE);
  await tap(/^Treemap/);
  await control('button', 'Movies, 300 MB').click({ delay: 900 });
  await expect(text('Movies, 300 MB')).toBeVisible();
  await tap('20 smaller, 100 MB');
  await expect(control('button', /^Tiny \d+, 5 MB$/)).toHaveCount(20);
});

test('before a scan the treemap offers one', async ({ page, openPhone }) => {
  const { tap, control } = ownerOf(page);
  await openPhone({ ...PHONE, start: 'onboarded' });
  await tap(/^Treemap/);
  await expect(control('heading', 'Run your first scan')).toBeVisible();
  await tap('Scan');
  await expect(control('button', 'DCIM, 600 MB')).toBeVisible();
});
