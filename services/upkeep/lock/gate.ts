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
  let leftAt = 0;

  function moveTo(next: GateState) {
    state = next;
    changes.emit('moved');
  }

  function follow(inForeground: boolean) {
    if (inForeground && state === 'away') {
      moveTo(clock.uptimeMs() - leftAt >= RELOCK_MS ? 'locked' : 'open');
    } else if (!inForeground && state === 'open' && armed) {
      leftAt = clock.uptimeMs();
      moveTo('away');
    }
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
        moveTo('unknown');
      };
    },
    setArmed(on: boolean) {
      armed = on;
      if (!armed) moveTo('open');
      else if (state === 'unknown') moveTo('locked');
    },
    open: () => moveTo('open'),
  };
}
