import { differenceBy } from 'es-toolkit';
import { locationOf, type HeldFile } from '../../domain/bin/items';
import { UNDO_MS } from '../../domain/bin/terms';
import { tallyOf } from '../../domain/file';
import type { ServiceEvents, UndoOffer } from '../events';

export interface Deletion {
  files: HeldFile[];
  heldBy: UndoOffer['heldBy'];
}

/** Each delete has its own offer and its own timer, so a second never shortens the first. */
export function createUndoOffers(events: ServiceEvents, onLapse: (deletion: Deletion) => void) {
  const open = new Map<number, Deletion & { timer: ReturnType<typeof setTimeout> }>();
  let lastId = 0;

  const announce = () =>
    events.emit(
      'undoOffers',
      [...open].map(([id, { files, heldBy }]) => ({ id, heldBy, ...tallyOf(files) })),
    );

  /** Ends the offer. Returns nothing if it has ended already. */
  function take(id: number): Deletion | undefined {
    const offer = open.get(id);
    clearTimeout(offer?.timer);
    open.delete(id);
    announce();
    return offer;
  }

  return {
    take,
    filesOf: (id: number) => open.get(id)?.files ?? [],
    make(deletion: Deletion) {
      const id = ++lastId;
      const timer = setTimeout(() => onLapse(take(id) ?? deletion), UNDO_MS);
      open.set(id, { ...deletion, timer });
      announce();
    },
    /** The files have left the bin by another way, so there is nothing of theirs to undo. */
    drop(files: HeldFile[]) {
      for (const [id, offer] of open) {
        offer.files = differenceBy(offer.files, files, locationOf);
        if (offer.files.length === 0) take(id);
      }
      announce();
    },
    withdrawAll: () => [...open.keys()].forEach(take),
  };
}
