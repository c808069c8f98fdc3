import { isEqual } from 'es-toolkit';
import { lockRecordSchema, type LockRecord } from '../../../domain/lock';
import type { ServiceContext } from '../../context';

const KEY = 'lock';

/** The lock's record in the secure store. There is none while the lock is off. */
export function createLockStore({ device: { secureStore }, events }: ServiceContext) {
  let known: { record: LockRecord | null } | undefined;

  function remember(record: LockRecord | null) {
    known = { record };
    events.emit('changed', 'lock');
  }

  async function save(record: LockRecord | null) {
    await (record ? secureStore.setItem(KEY, JSON.stringify(record)) : secureStore.removeItem(KEY));
    remember(record);
  }

  return {
    async read() {
      if (known) return known.record;
      const stored = await secureStore.getItem(KEY);
      known ??= { record: stored === null ? null : lockRecordSchema.parse(JSON.parse(stored)) };
      return known.record;
    },
    save,
    /** For counting tries, which must go on, and let the owner in, on a phone too full to write. */
    async note(record: LockRecord) {
      if (!isEqual(record, known?.record)) await save(record).catch(() => remember(record));
    },
  };
}
