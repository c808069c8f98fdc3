import { useState } from 'react';
import type { Services } from '../../services';
import type { Topic } from '../../services/events';
import { useLiveQuery } from './useLiveQuery';

const PAGE_SIZE = 60;

/** After a change, a long list is read again in pieces of this size, so that none stalls the screen. */
const MOST_AT_ONCE = 500;

interface PagedSource<Item, Summary> {
  page(services: Services, offset: number, limit: number): Promise<Item[]>;
  /** Totals and the like. They arrive with the rows, so the two always agree. */
  summary(services: Services): Promise<Summary>;
}

interface Loaded<Item, Summary> {
  identity: string;
  items: Item[];
  summary: Summary;
  complete: boolean;
}

/** A live query for a long list, which grows by a page at each `loadMore`. */
export function usePagedQuery<Item, Summary>(
  source: PagedSource<Item, Summary>,
  key: unknown,
  topics: Topic[],
) {
  const identity = JSON.stringify(key);
  const [wish, setWish] = useState({ identity, count: PAGE_SIZE });
  const count = wish.identity === identity ? wish.count : PAGE_SIZE;

  const { data, error, retry } = useLiveQuery<Loaded<Item, Summary>>(
    async (services, stillTrue) => {
      let loaded =
        stillTrue?.identity === identity
          ? stillTrue
          : { identity, items: [], summary: await source.summary(services), complete: false };
      while (!loaded.complete && loaded.items.length < count) {
        const limit = Math.min(MOST_AT_ONCE, count - loaded.items.length);
        const page = await source.page(services, loaded.items.length, limit);
        loaded = { ...loaded, items: [...loaded.items, ...page], complete: page.length < limit };
      }
      return loaded;
    },
    [identity, count],
    topics,
  );

  return {
    items: data?.items ?? [],
    /** Undefined until the first page is in. */
    summary: data?.summary,
    error,
    retry,
    loadMore() {
      if (data?.identity === identity && !data.complete)
        setWish({ identity, count: data.items.length + PAGE_SIZE });
    },
  };
}
