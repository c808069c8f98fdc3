import { NavigationContext } from '@react-navigation/native';
import { isEqual } from 'es-toolkit';
import { useContext, useEffect, useEffectEvent, useRef, useState } from 'react';
import { explain } from '../../domain/problem';
import type { Services } from '../../services';
import type { Topic } from '../../services/events';
import { useServices } from './useServices';

export interface LiveQuery<Data> {
  /** The last answer, which stays on screen while the next is read. */
  data: Data | undefined;
  error: string | undefined;
  retry(): void;
}

/**
 * Reads from the services, and again when `key` changes or one of the topics does. A screen that is
 * covered waits until it shows again. `read` is given its last answer while no topic has changed since.
 */
export function useLiveQuery<Data>(
  read: (services: Services, stillTrue?: Data) => Promise<Data>,
  key: unknown,
  topics: Topic[],
): LiveQuery<Data> {
  const services = useServices();
  const screen = useContext(NavigationContext);
  const [answer, setAnswer] = useState<{ data?: Data; error?: string }>({});
  const [attempt, setAttempt] = useState(0);
  const stillTrue = useRef<Data>(undefined);
  const identity = JSON.stringify(key);
  const matters = useEffectEvent((topic: Topic) => topics.includes(topic));
  const ask = useEffectEvent((): Promise<typeof answer> =>
    read(services, stillTrue.current).then(
      (data) => ({ data }),
      (error: unknown) => ({ error: explain(error) }),
    ),
  );

  useEffect(() => {
    const state = { wanted: true, outdated: true, reading: false };
    // One read at a time, so that a burst of changes costs two reads, not one each.
    async function catchUp() {
      while (state.wanted && state.outdated && !state.reading && (screen?.isFocused() ?? true)) {
        state.outdated = false;
        state.reading = true;
        const next = await ask();
        state.reading = false;
        if (!state.wanted) return;
        stillTrue.current = state.outdated ? undefined : next.data;
        setAnswer((shown) => (isEqual(shown, next) ? shown : next));
      }
    }
    function onChanged(topic: Topic) {
      if (!matters(topic)) return;
      state.outdated = true;
      stillTrue.current = undefined;
      void catchUp();
    }
    services.events.on('changed', onChanged);
    const stopWatchingFocus = screen?.addListener('focus', catchUp);
    void catchUp();
    return () => {
      state.wanted = false;
      services.events.off('changed', onChanged);
      stopWatchingFocus?.();
    };
  }, [services, screen, identity, attempt]);

  return { data: answer.data, error: answer.error, retry: () => setAttempt(attempt + 1) };
}
