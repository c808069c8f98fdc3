import { useState } from 'react';
import type { RowSelection } from '../../components/FileRow';
import { tallyOf } from '../../domain/file';
import { useBackToCancel } from './useBackToCancel';

export type Selection<Item extends { sizeBytes: number }> = ReturnType<typeof useSelection<Item>>;

/** The one selection model. It holds the items as they were when chosen, so nothing joins it unseen. */
export function useSelection<Item extends { sizeBytes: number }>(keyOf: (item: Item) => string) {
  const [chosen, setChosen] = useState<ReadonlyMap<string, Item>>(new Map());
  const items = [...chosen.values()];
  const entriesOf = (some: readonly Item[]) => some.map((item) => [keyOf(item), item] as const);

  const has = (item: Item) => chosen.has(keyOf(item));
  const replace = (some: readonly Item[]) => setChosen(new Map(entriesOf(some)));
  const add = (some: readonly Item[]) =>
    setChosen((before) => new Map([...before, ...entriesOf(some)]));
  function remove(some: readonly Item[]) {
    const keys = new Set(some.map(keyOf));
    if (keys.size > 0)
      setChosen((before) => new Map([...before].filter(([key]) => !keys.has(key))));
  }
  function extend(to: Item, list: readonly Item[]) {
    const anchor = keyOf(items.at(-1) ?? to);
    const end = list.indexOf(to);
    const found = list.findIndex((item) => keyOf(item) === anchor);
    const start = found < 0 ? end : found;
    add(start <= end ? list.slice(start, end + 1) : list.slice(end, start + 1).reverse());
  }
  const clear = () => replace([]);
  useBackToCancel(chosen.size > 0, clear);

  return {
    items,
    tally: tallyOf(items),
    has,
    add,
    remove,
    replace,
    clear,
    /** With the `list` that the item is in, holding its row selects a range. */
    rowFor: (item: Item, list?: readonly Item[]): RowSelection => ({
      selected: has(item),
      onToggle: () => (has(item) ? remove([item]) : add([item])),
      onExtend: list && (() => extend(item, list)),
    }),
  };
}
