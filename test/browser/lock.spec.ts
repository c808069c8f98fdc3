import { DAY_MS, SECOND_MS } from '../../domain/units';
import { expect, test, TEST_PIN } from './support';
import { ownerOf } from './support/owner';

const WRONG_PIN = '1111';
const LOCKED = 'Unstow is locked';

async function withLockOn(page, openPhone) {
  const owner = ownerOf(page);
  const phone = await openPhone({ start: 'scanned', files: { 'Movies/a.mp4': {} } });
  async function enter(pin, submit) {
    for (const key of [...pin, submit]) await owner.tap(key);
  }
  await owner.tap('Settings', 'tab');
  await owner.tap(/^App lock/);
  await owner.tap(/^Lock with a PIN/, 'switch');
  await enter(TEST_PIN, 'Continue');
  await enter(TEST_PIN, 'Save PIN');
  await expect(owner.text('Change PIN')).toBeVisible();
  return { ...owner, phone, enter };
}

test('acceptance 8: after a relaunch, five wrong PINs block input for 30 s', async ({
  page,
  openPhone,
}) => {
  const { phone, enter, text, control } = await withLockOn(page, openPhone);
  await phone.relaunch();
  for (const left of ['4 tries', '3 tries', '2 tries', '1 try']) {
    await enter(WRONG_PIN, 'Unlock');
    await expect(text(`Wrong PIN. ${left} left.`)).toBeVisible();
  }
  // From here only the test moves the clock, however slow the machine is.
  await page.clock.setFixedTime(Date.now());
  await enter(WRONG_PIN, 'Unlock');
  await expect(text('Try again in 30 seconds')).toBeVisible();

  await phone.set({ dateErrorMs: DAY_MS });
  await phone.passTime(29 * SECOND_MS);
  await phone.relaunch();
  await expect(text('Try again in 1 second')).toBeVisible();
  await expect(control('button', '1')).toBeDisabled();

  await phone.passTime(SECOND_MS);
  await enter(TEST_PIN, 'Unlock');
  await expect(control('tab', 'Dashboard')).toBeVisible();
});

test('after 60 s away nothing shows but the lock, also from a notification', async ({
  page,
  openPhone,
}) => {
  const { phone, enter, tap, text, control } = await withLockOn(page, openPhone);
  async function awayFor(seconds) {
    await phone.setForeground(false);
    await expect(page.getByRole('button')).toHaveCount(0);
    await phone.passTime(seconds * SECOND_MS);
    await phone.setForeground(true);
  }
  await tap('Change PIN');
  await awayFor(30);
  await expect(text('Enter your current PIN')).toBeVisible();

  await awayFor(60);
  await phone.openNotification();
  await expect(page.getByRole('heading')).toHaveText([LOCKED]);
  await expect(page.locator('body')).not.toContainText(/Watch list|Change PIN|App lock/, {
    useInnerText: true,
  });
  expect((await phone.conditions()).concealed).toBe(true);
  await enter(TEST_PIN, 'Unlock');
  await tap('Cancel');
  await expect(control('heading', 'Watch list')).toBeVisible();
});

test('biometrics open the lock, and fall back to the PIN', async ({ page, openPhone }) => {
  const { phone, enter, tap, text, control } = await withLockOn(page, openPhone);
  await tap(/^Fingerprint or face/, 'switch');
  await enter(TEST_PIN, 'Continue');
  await expect(control('switch', /^Fingerprint or face/)).toBeChecked();
  await phone.relaunch();
  await expect(control('tab', 'Dashboard')).toBeVisible();

  await phone.set({ biometrics: 'fails' });
  await phone.relaunch();
  await tap('Use fingerprint or face');
  await expect(text(LOCKED)).toBeVisible();
  await enter(TEST_PIN, 'Unlock');
  await expect(control('tab', 'Dashboard')).toBeVisible();
});

test('a new PIN needs the old one and is entered twice; removing it needs it too', async ({
  page,
  openPhone,
}) => {
  const { phone, enter, tap, text, control } = await withLockOn(page, openPhone);
  const newPin = '90817263';
  await tap('Change PIN');
  await enter(TEST_PIN, 'Continue');
  await expect(text(/^Choose a PIN/)).toBeVisible();
  await enter(newPin, 'Continue');
  await enter(WRONG_PIN, 'Save PIN');
  await expect(text('The PINs did not match. Start again.')).toBeVisible();
  await enter(newPin, 'Continue');
  await enter(newPin, 'Save PIN');

  await tap(/^Lock with a PIN/, 'switch');
  await enter(TEST_PIN, 'Continue');
  await expect(text('Wrong PIN. 4 tries left.')).toBeVisible();
  await enter(newPin, 'Continue');
  await expect(text('App lock is off')).toBeVisible();
  await phone.relaunch();
  await expect(control('tab', 'Dashboard')).toBeVisible();
});
