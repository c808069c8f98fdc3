import type { KeyValueStore } from '../../device/device';

export type SavedState = ReturnType<typeof savedState>;

/** What one previewed phone remembers across a reload, apart from its database. */
export function savedState(phoneId: string) {
  const keyOf = (name: string) => `${phoneId}/${name}`;

  function read<Value>(name: string): Value | null {
    return JSON.parse(localStorage.getItem(keyOf(name)) ?? 'null');
  }
  const write = (name: string, value: unknown) =>
    localStorage.setItem(keyOf(name), JSON.stringify(value));

  return {
    read,
    write,
    store: (name: string): KeyValueStore => ({
      getItem: async (key) => read(`${name}/${key}`),
      setItem: async (key, value) => write(`${name}/${key}`, value),
      removeItem: async (key) => write(`${name}/${key}`, null),
    }),
    clear() {
      for (const key of Object.keys(localStorage))
        if (key.startsWith(keyOf(''))) localStorage.removeItem(key);
    },
  };
}
