import { DAY_MS, MB } from '../../domain/units';
import { expect, test } from './support';
import { ownerOf } from './support/owner';

const app = (label, [install, data, cache], daysUnused) => ({
  packageId: `example.${label.toLowerCase()}`,
  label,
  installBytes: install * MB,
  dataBytes: data * MB,
  cacheBytes: cache * MB,
  lastUsedAt: Date.now() - daysUnused * DAY_MS,
});

const PHONE = {
  start: 'scanned',
  files: { 'Movies/a.mp4': {} },
  conditions: {
    apps: [app('Chat', [10, 50, 20], 3), app('Game', [90, 5, 1], 10), app('Torch', [1, 2, 2], 400)],
  },
};

const rowsOf = (page) => page.getByRole('button', { name: /Last used/ });

test('acceptance 9: without usage access, Apps shows Unknown and a Grant banner', async ({
  page,
  openPhone,
}) => {
  const { tap, text, control } = ownerOf(page);
  const phone = await openPhone(PHONE);
  await phone.grant({ usage: false });
  await tap('Apps', 'tab');
  await expect(text('Last used: Unknown')).toHaveCount(3);
  await expect(rowsOf(page).first()).toHaveAccessibleName(/Data Unknown, Cache Unknown/);

  await tap('Grant');
  await expect(text('Last used: 3 days ago')).toBeVisible();
  await expect(control('button', 'Grant')).toBeHidden();
});

test('a row counts the cache once, and opens the app’s page in Android', async ({
  page,
  openPhone,
}) => {
  const { tap } = ownerOf(page);
  const phone = await openPhone(PHONE);
  await tap('Apps', 'tab');
  await tap('Chat, 60 MB, Last used: 3 days ago, Install 10 MB, Data 30 MB, Cache 20 MB');
  expect((await phone.conditions()).opened).toEqual(['example.chat']);
});

test('the cache card opens Apps by cache, and the other orders follow', async ({
  page,
  openPhone,
}) => {
  const { tap, choose, text } = ownerOf(page);
  // The list recycles its rows, so only their places on screen tell the order.
  const order = () =>
    rowsOf(page).evaluateAll((rows) =>
      rows
        .sort((a, b) => a.getBoundingClientRect().y - b.getBoundingClientRect().y)
        .map((row) => row.ariaLabel.split(',')[0]),
    );
  await openPhone(PHONE);
  await tap('Recommendations', 'tab');
  await expect(text('23 MB').last()).toBeVisible();
  await tap('See apps');
  await expect.poll(order).toEqual(['Chat', 'Torch', 'Game']);
  await choose('Longest unused');
  await expect.poll(order).toEqual(['Torch', 'Game', 'Chat']);
  await choose('Largest');
  await expect.poll(order).toEqual(['Game', 'Chat', 'Torch']);
});
