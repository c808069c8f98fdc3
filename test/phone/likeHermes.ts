import { AbortController, AbortSignal } from 'abort-controller';

// Takes away what Node has and the phone lacks, so that code which needs it fails here too.
const iterator = Object.getPrototypeOf(Object.getPrototypeOf([].values()));
const MISSING = [
  [Array.prototype, ['toSorted']],
  [Array, ['fromAsync']],
  [Object, ['groupBy']],
  [Map, ['groupBy']],
  [iterator, Object.getOwnPropertyNames(iterator)],
  [
    Intl,
    ['DisplayNames', 'ListFormat', 'Locale', 'PluralRules', 'RelativeTimeFormat', 'Segmenter'],
  ],
];
for (const [owner, names] of MISSING) for (const name of names) delete owner[name];

// React Native's own pair, which has no `reason` and no `throwIfAborted`.
Object.assign(globalThis, { AbortController, AbortSignal });
