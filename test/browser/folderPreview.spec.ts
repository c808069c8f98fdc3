import { randomBytes } from 'node:crypto';
import * as fs from 'node:fs';
import { dirname, join } from 'node:path';
import { MB } from '../../domain/units';
import { expect, test } from './support';

function folderWith(name, files) {
  const folder = test.info().outputPath(name);
  for (const [path, content] of Object.entries(files)) {
    fs.mkdirSync(dirname(join(folder, path)), { recursive: true });
    fs.writeFileSync(join(folder, path), content);
  }
  return folder;
}

const button = (page, name) => page.getByRole('button', { name, exact: true });

test('on a real folder, the largest file is found, deleted, undone, deleted and restored', async ({
  page,
  openFolder,
}) => {
  const name = '50% #1 🐊.mp4';
  const bytes = Buffer.concat([randomBytes(MB)], 70 * MB);
  const folder = folderWith('phone', {
    [`Movies/${name}`]: bytes,
    'Download/maps.zip': Buffer.alloc(55 * MB),
    'Documents/note.txt': 'small',
  });
  const path = join(folder, 'Movies', name);
  const { mtimeMs } = fs.statSync(path);
  const placesOfIt = () =>
    fs.readdirSync(folder, { recursive: true }).filter((found) => found.endsWith(name));

  async function expectOnlyAt(place) {
    await expect(() => {
      expect(placesOfIt()).toEqual([expect.stringMatching(place)]);
      const found = join(folder, placesOfIt()[0]);
      expect(fs.readFileSync(found).equals(bytes)).toBe(true);
      expect(fs.statSync(found).mtimeMs).toBe(mtimeMs);
    }).toPass({ timeout: 15_000 });
  }
  const tick = page.getByRole('checkbox', { name: `Select ${name}` });
  async function deleteIt() {
    await tick.click();
    await button(page, /Delete 1 file/).click();
    await expect(button(page, 'Undo')).toBeVisible();
    await expectOnlyAt(/^\.unstow\//);
  }

  await openFolder(folder);
  await button(page, 'Get started').click();
  await button(page, 'Grant').click();
  await expect(page.getByRole('img', { name: /Step 3/ })).toBeVisible();
  await button(page, 'Skip').click();
  await button(page, 'Scan').click();
  await expect(page.getByText('3 files scanned')).toBeVisible();
  await button(page, /Large files/).click();
  await expect(page.getByRole('checkbox').first()).toHaveAccessibleName(`Select ${name}`);
  await expectOnlyAt(/^Movies\//);

  await deleteIt();
  await button(page, 'Undo').click();
  await expectOnlyAt(/^Movies\//);

  await deleteIt();
  await button(page, 'Back').click();
  await button(page, /Recycle bin/).click();
  await tick.click();
  await button(page, 'Restore').click();
  await expect(page.getByText('The bin is empty')).toBeVisible();
  await expectOnlyAt(/^Movies\//);
  expect(fs.statSync(join(folder, 'Download/maps.zip')).size).toBe(55 * MB);
});

test('a real photo is its own thumbnail', async ({ page, openFolder }) => {
  const photo = fs.readFileSync('assets/icon.png');
  await openFolder(folderWith('phone', { 'DCIM/50% #1 🐊.png': photo }), { start: 'scanned' });
  await button(page, /^Photos/).click();
  await expect(page.locator('img[src*="/file?"]')).toHaveJSProperty(
    'naturalWidth',
    photo.readUInt32BE(16),
  );
});

test('each folder has its own database', async ({ page, openFolder }) => {
  const first = folderWith('first', { 'a.txt': 'a', 'b.txt': 'b' });
  await openFolder(first, { start: 'scanned' });
  await openFolder(folderWith('second', { 'c.txt': 'c' }), { start: 'onboarded' });
  await expect(page.getByText('Run your first scan')).toBeVisible();
  await openFolder(first, { start: 'onboarded' });
  await expect(page.getByText('2 files scanned')).toBeVisible();
});
