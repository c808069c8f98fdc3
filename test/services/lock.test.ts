import { DAY_MS, SECOND_MS } from '../../domain/units';
import { memoryPhone } from '../support/memoryPhone';

const [PIN, WRONG] = ['73915468', '0000'];

async function openScreens(phone) {
  const { lock } = await phone.launch();
  const closeScreens = lock.gate.attend();
  await lock.load();
  return { ...lock, closeScreens };
}

async function lockedPhone() {
  const phone = memoryPhone();
  await (await openScreens(phone)).turnOn(PIN);
  return { phone, lock: await openScreens(phone) };
}

async function miss(lock, times) {
  for (let tried = 0; tried < times; tried++) expect(await lock.unlock(WRONG)).toBe(false);
}

test('the PIN is stored only as a hash, salted afresh each time', async () => {
  const { phone, lock } = await lockedPhone();
  const first = await phone.device.secureStore.getItem('lock');
  await lock.changePin(PIN, PIN);
  const second = await phone.device.secureStore.getItem('lock');
  expect(first + second).not.toContain(PIN);
  expect(JSON.parse(first).pinHash).not.toBe(JSON.parse(second).pinHash);
});

test.each(['123', '123456789', '12a4', '', '1234\n'])('%j is no PIN', async (pin) => {
  const lock = await openScreens(memoryPhone());
  await expect(lock.turnOn(pin)).rejects.toThrow('4 to 8 digits');
  expect(await lock.isEnabled()).toBe(false);
});

test('it locks on launch, after 60 s away, and when the screens reopen in a living process', async () => {
  const { phone, lock } = await lockedPhone();
  function backAfter(seconds) {
    phone.happenings.emit('foreground', false);
    expect(lock.gate.state()).not.toBe('open');
    phone.conditions.passedMs += seconds * SECOND_MS;
    phone.conditions.dateErrorMs -= DAY_MS;
    phone.happenings.emit('foreground', true);
    return lock.gate.state();
  }
  expect([backAfter(1), phone.conditions.concealed]).toEqual(['locked', true]);
  await lock.unlock(PIN);
  expect([backAfter(58), backAfter(60)]).toEqual(['open', 'locked']);
  await lock.unlock(PIN);
  lock.closeScreens();
  await lock.load();
  expect(lock.gate.state()).toBe('locked');
});

test.each([
  ['a relaunch', {}],
  ['a later date', { dateErrorMs: DAY_MS }],
  ['an earlier date', { dateErrorMs: -DAY_MS }],
  ['a restart', { boots: 1 }],
])('five wrong PINs block for 30 s, which %s does not change', async (_, change) => {
  const { phone, lock: first } = await lockedPhone();
  await miss(first, 3);
  await miss(await openScreens(phone), 2);
  Object.assign(phone.conditions, change);
  const lock = await openScreens(phone);
  phone.conditions.passedMs += 25 * SECOND_MS;
  expect([await lock.unlock(PIN), lock.gate.state()]).toEqual([false, 'locked']);
  phone.conditions.passedMs += 5 * SECOND_MS;
  expect([await lock.unlock(PIN), lock.gate.state()]).toEqual([true, 'open']);
});

test('a restart together with a later date does not shorten the block', async () => {
  const { phone, lock } = await lockedPhone();
  await miss(lock, 5);
  Object.assign(phone.conditions, { boots: 1, dateErrorMs: DAY_MS });
  phone.device.clock.uptimeMs = () => 12 * SECOND_MS;
  expect((await (await openScreens(phone)).status()).blockLeftMs).toBe(18 * SECOND_MS);
});

test('an unlock that ends after the owner has left does not leave it open', async () => {
  const { phone, lock } = await lockedPhone();
  const unlocking = lock.unlock(PIN);
  phone.happenings.emit('foreground', false);
  await unlocking;
  phone.passDays(1);
  phone.happenings.emit('foreground', true);
  expect(lock.gate.state()).toBe('locked');
});

test('tries made at once are each counted', async () => {
  const { lock } = await lockedPhone();
  const tries = [WRONG, WRONG, WRONG, WRONG, WRONG, PIN].map(lock.unlock);
  expect(await Promise.all(tries)).not.toContain(true);
});

test('changing or removing the lock needs the PIN', async () => {
  const { phone, lock } = await lockedPhone();
  await Promise.all([
    lock.turnOff(WRONG),
    lock.changePin(WRONG, '1111'),
    lock.setBiometric(WRONG, true),
  ]);
  await expect(lock.turnOn('1111')).rejects.toThrow('on already');
  expect(await lock.status()).toMatchObject({ enabled: true, biometric: false, triesLeft: 2 });

  await lock.changePin(PIN, '1111');
  expect([await lock.turnOff(PIN), await lock.turnOff('1111')]).toEqual([false, true]);
  expect([(await openScreens(phone)).gate.state(), phone.conditions.concealed]).toEqual([
    'open',
    false,
  ]);
});

test('biometrics open it only when chosen, recognised and not blocked', async () => {
  const { phone, lock } = await lockedPhone();
  expect(await lock.unlockWithBiometrics()).toBe(false);
  await lock.setBiometric(PIN, true);
  phone.conditions.biometrics = 'fails';
  expect(await lock.unlockWithBiometrics()).toBe(false);
  phone.conditions.biometrics = 'recognises';
  await miss(lock, 5);
  expect([await lock.unlockWithBiometrics(), lock.gate.state()]).toEqual([false, 'locked']);
  phone.conditions.passedMs += 30 * SECOND_MS;
  expect([await lock.unlockWithBiometrics(), lock.gate.state()]).toEqual([true, 'open']);
});

test('on a phone too full to write, tries still count and the owner still gets in', async () => {
  const { phone, lock } = await lockedPhone();
  phone.device.secureStore.setItem = () => Promise.reject(new Error('ENOSPC'));
  await miss(lock, 5);
  expect(await lock.unlock(PIN)).toBe(false);
  phone.conditions.passedMs += 30 * SECOND_MS;
  expect(await lock.unlock(PIN)).toBe(true);
});

test('a secure store that cannot be read leaves the gate shut', async () => {
  const { phone } = await lockedPhone();
  jest.spyOn(phone.device.secureStore, 'getItem').mockRejectedValueOnce(new Error('keystore'));
  const { lock } = await phone.launch();
  await expect(lock.load()).rejects.toThrow('keystore');
  expect(lock.gate.state()).toBe('unknown');
  await lock.load();
  expect(lock.gate.state()).toBe('locked');
});
