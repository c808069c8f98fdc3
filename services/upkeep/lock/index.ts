import { Mutex } from 'async-mutex';
import {
  afterWrongPin,
  blockLeftMs,
  isPin,
  MAX_PIN_DIGITS,
  MIN_PIN_DIGITS,
  NO_FAILURES,
  PIN_TRIES,
} from '../../../domain/lock';
import { Problem } from '../../../domain/problem';
import type { ServiceContext } from '../../context';
import { createGate } from './gate';
import { createLockStore } from './store';

export type LockService = ReturnType<typeof createLockService>;

export function createLockService(context: ServiceContext) {
  const { biometrics, clock, hashing, screen } = context.device;
  const store = createLockStore(context);
  const gate = createGate(context.device);
  const turn = new Mutex();

  const moment = () => ({ date: clock.now(), bootId: clock.bootId(), uptimeMs: clock.uptimeMs() });
  const hashOf = (pin: string, salt: string) => hashing.sha256Hex(`${salt}:${pin}`);
  const isEnabled = async () => (await store.read()) !== null;

  async function status() {
    const record = await store.read();
    return {
      enabled: record !== null,
      biometric: record?.biometric ?? false,
      biometricsEnrolled: await biometrics.isEnrolled().catch(() => false),
      triesLeft: PIN_TRIES - (record?.failedAttempts ?? 0),
      blockLeftMs: record ? blockLeftMs(record, moment()) : 0,
    };
  }

  /** Every use of the PIN comes through here, so that all share the five tries. False if it was refused. */
  const withPin = (pin: string, act?: () => unknown) =>
    turn.runExclusive(async () => {
      const record = await store.read();
      if (!record || blockLeftMs(record, moment()) > 0) return false;
      const right = (await hashOf(pin, record.pinSalt)) === record.pinHash;
      await store.note(right ? { ...record, ...NO_FAILURES } : afterWrongPin(record, moment()));
      if (right) await act?.();
      return right;
    });

  async function savePin(pin: string) {
    if (!isPin(pin)) throw new Problem(`A PIN is ${MIN_PIN_DIGITS} to ${MAX_PIN_DIGITS} digits.`);
    const pinSalt = await hashing.randomHex(16);
    const pinHash = await hashOf(pin, pinSalt);
    const biometric = (await store.read())?.biometric ?? false;
    await store.save({ version: 1, pinHash, pinSalt, biometric, ...NO_FAILURES });
  }

  async function arm(armed: boolean) {
    gate.setArmed(armed);
    await screen.setConcealed(armed);
  }

  return {
    isEnabled,
    status,
    gate: { state: gate.state, subscribe: gate.subscribe, attend: gate.attend },
    /** Settles the gate as the screens open. It rejects, and leaves it shut, if the store cannot be read. */
    load: async () => arm(await isEnabled()),

    checkPin: (pin: string) => withPin(pin),
    unlock: (pin: string) => withPin(pin, gate.open),
    async unlockWithBiometrics() {
      const record = await store.read();
      if (!record?.biometric || blockLeftMs(record, moment()) > 0) return false;
      if (!(await biometrics.authenticate().catch(() => false))) return false;
      await store.note({ ...record, ...NO_FAILURES });
      gate.open();
      return true;
    },

    turnOn: (pin: string) =>
      turn.runExclusive(async () => {
        if (await isEnabled()) throw new Problem('The lock is on already. Change its PIN instead.');
        await savePin(pin);
        await arm(true);
      }),
    changePin: (pin: string, newPin: string) => withPin(pin, () => savePin(newPin)),
    setBiometric: (pin: string, biometric: boolean) =>
      withPin(pin, async () => {
        const record = await store.read();
        if (record) await store.save({ ...record, biometric });
      }),
    turnOff: (pin: string) =>
      withPin(pin, async () => {
        await store.save(null);
        await arm(false);
      }),
  };
}
