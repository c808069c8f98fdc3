import { useEffect } from 'react';
import { useLiveQuery } from '../../hooks/useLiveQuery';

const TICK_MS = 500;

/** While input is blocked it keeps asking, since the wait is the clock's to end and not a timer's. */
export function useLockStatus() {
  const query = useLiveQuery(({ lock }) => lock.status(), null, ['lock', 'device']);
  const { data, retry } = query;
  const blocked = Boolean(data?.blockLeftMs);
  useEffect(() => {
    if (!blocked) return;
    const timer = setInterval(retry, TICK_MS);
    return () => clearInterval(timer);
  }, [blocked, retry]);
  return query;
}
