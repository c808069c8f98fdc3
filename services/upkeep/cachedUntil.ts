import type { ServiceEvents, Topic } from '../events';

/** Callers share one answer until one of the topics changes. A failure is not kept. */
export function cachedUntil<Answer>(
  events: ServiceEvents,
  topics: Topic[],
  load: () => Promise<Answer>,
) {
  let answer: Promise<Answer> | null = null;
  events.on('changed', (topic) => {
    if (topics.includes(topic)) answer = null;
  });
  return () =>
    (answer ??= load().catch((error: unknown) => {
      answer = null;
      throw error;
    }));
}
