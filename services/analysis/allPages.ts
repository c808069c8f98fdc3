import { MAX_SELECTED_FILES } from '../../domain/limits';

const PAGE_SIZE = 500;

/** Reads a list for selecting, a page at a time, so that the screens get a turn in between. */
export async function allPages<Item>(read: (offset: number, limit: number) => Promise<Item[]>) {
  const items: Item[] = [];
  for (
    let offset = 0;
    offset === items.length && offset < MAX_SELECTED_FILES;
    offset += PAGE_SIZE
  ) {
    items.push(...(await read(offset, PAGE_SIZE)));
  }
  return items;
}
