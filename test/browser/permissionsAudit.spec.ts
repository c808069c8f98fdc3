import { PERMISSIONS } from '../../domain/permissions';
import { expect, test } from './support';
import { ownerOf } from './support/owner';

test('acceptance 10: the audit lists every permission as granted or denied, and no network permission', async ({
  page,
  openPhone,
}) => {
  const { tap, text, control } = ownerOf(page);
  const phone = await openPhone({ start: 'onboarded', files: {} });
  await tap('Settings', 'tab');
  await tap(/^Permissions audit/);
  await expect(text('Unstow has no network permission')).toBeVisible();
  await expect(control('group', /, (Granted|Denied)\. /)).toContainText(
    PERMISSIONS.map(({ purpose }) => purpose),
  );

  await expect(control('group', /^Notifications, Granted/)).toBeVisible();
  await tap('Open settings for Notifications');
  expect((await phone.conditions()).opened).toEqual(['settings']);
  await phone.grant({ notifications: false });
  await expect(control('group', /^Notifications, Denied/)).toBeVisible();
});
