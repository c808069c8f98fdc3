import mitt from 'mitt';
import type { Device } from '../../../device/device';
import { RELOCK_MS } from '../../../domain/lock';

/**
 * Only `open` shows the app. It is covered while `away`, because on return Android draws the
 * last frame again before any code can lock it.
 */
export type GateState = 'unknown' | 'open' | 'away' | 'locked';

/** Whether the screens may show. It answers without waiting, so that no frame slips through. */
export function createGate({ clock, screen }: Device) {
  const changes = mitt<{ moved: undefined }>();
  let state: GateState = 'unknown';
  let armed = false;
  let leftAt: number | null = null;

  function moveTo(next: GateState) {
    state = next;
    changes.emit('moved');
  }

  const open = () => moveTo(armed && leftAt !== null ? 'away' : 'open');

  function follow(inForeground: boolean) {
    const awayMs = leftAt === null ? 0 : clock.uptimeMs() - leftAt;
    leftAt = inForeground ? null : (leftAt ?? clock.uptimeMs());
    if (state === 'away' && awayMs >= RELOCK_MS) moveTo('locked');
    else if (state === 'away' || state === 'open') open();
  }

  return {
    state: () => state,
    subscribe(listener: () => void) {
      changes.on('moved', listener);
      return () => changes.off('moved', listener);
    },
    /** For as long as there are screens. The process can outlive them, and their return is a launch. */
    attend() {
      const stop = screen.onForegroundChange(follow);
      return () => {
        stop();
        leftAt = null;
        moveTo('unknown');
      };
    },
    setArmed(on: boolean) {
      armed = on;
      if (!armed) open();
      else if (state === 'unknown') moveTo('locked');
    },
    open,
  };
}
