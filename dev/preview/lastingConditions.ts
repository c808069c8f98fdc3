import { defaultConditions, type Conditions } from '../../test/standIn/conditions';
import type { PhoneDescription } from './description';
import type { SavedState } from './savedState';

/** Fired on the window around the phone when it starts, and whenever a condition changes. */
export const PHONE_CHANGED = 'phonechanged';

export const announceChange = () => window.parent.dispatchEvent(new Event(PHONE_CHANGED));

/** Conditions that are saved and announced whenever one is set, by the panel or by a stand-in. */
export function lastingConditions(
  saved: SavedState,
  { start = 'fresh', conditions }: PhoneDescription,
): Conditions {
  const first: Conditions = {
    ...defaultConditions(),
    ...(start === 'fresh' && { grants: { storage: 'none', usage: false, notifications: false } }),
    ...conditions,
  };
  const changed = saved.read<Partial<Conditions>>('conditions') ?? {};
  return new Proxy(
    { ...first, ...changed },
    {
      set(current, name, value) {
        for (const record of [current, changed]) Reflect.set(record, name, value);
        saved.write('conditions', changed);
        announceChange();
        return true;
      },
    },
  );
}
