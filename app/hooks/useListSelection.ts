import { differenceBy } from 'es-toolkit';
import { useEffect, useEffectEvent } from 'react';
import { useMessages } from './useMessages';
import { useSelection } from './useSelection';

/**
 * A selection that lets go of whatever leaves its list, through a filter, a Keep or a delete.
 * `listed` answers with at least those of the items that the list still has, and `version` changes with the list.
 */
export function useListSelection<Item extends { sizeBytes: number }>(
  keyOf: (item: Item) => string,
  listed: (items: Item[]) => Promise<Item[]>,
  version: unknown,
) {
  const selection = useSelection(keyOf);
  const { attempt } = useMessages();

  async function prune() {
    const { items } = selection;
    const hidden = items.length > 0 ? differenceBy(items, await listed(items), keyOf) : [];
    selection.remove(hidden);
    return differenceBy(items, hidden, keyOf);
  }
  const onListChanged = useEffectEvent(() => attempt(prune));
  useEffect(() => void onListChanged(), [version]);

  return {
    ...selection,
    /** Checks once more, so that a tap that beats the list's refresh still takes nothing hidden. */
    actOnShown: (act: (items: Item[]) => Promise<unknown>) =>
      attempt(async () => act(await prune())),
  };
}
