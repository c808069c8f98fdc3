import { useEffect } from 'react';
import { SECOND_MS } from '../../../domain/units';
import { useLiveQuery } from '../../hooks/useLiveQuery';

/** While input is blocked, it asks the clock again at each whole second that is left. */
export function useLockStatus() {
  const query = useLiveQuery(({ lock }) => lock.status(), null, ['lock', 'device']);
  const { data, retry } = query;
  useEffect(() => {
    if (!data?.blockLeftMs) return;
    const timer = setTimeout(retry, data.blockLeftMs % SECOND_MS || SECOND_MS);
    return () => clearTimeout(timer);
  }, [data, retry]);
  return query;
}
