import mitt from 'mitt';
import type { Device, Grants, KeyValueStore } from '../../device/device';
import type { Conditions } from './conditions';

const hex = (bytes: Uint8Array) =>
  [...bytes].map((byte) => byte.toString(16).padStart(2, '0')).join('');

export function memoryStore(): KeyValueStore {
  const values = new Map<string, string>();
  return {
    getItem: async (key) => values.get(key) ?? null,
    setItem: async (key, value) => void values.set(key, value),
    removeItem: async (key) => void values.delete(key),
  };
}

function isGranted(name: string, { storage, usage, notifications }: Grants) {
  if (name.endsWith('MANAGE_EXTERNAL_STORAGE')) return storage === 'all';
  if (/READ_(MEDIA|EXTERNAL)/.test(name)) return storage === 'media';
  if (name.endsWith('PACKAGE_USAGE_STATS')) return usage;
  return name.endsWith('POST_NOTIFICATIONS') ? notifications : true;
}

/** Stand-ins for all of a phone but its storage. `happenings` is how a test or the panel acts as the owner. */
export function standInSystem(conditions: Conditions) {
  const happenings = mitt<{ foreground: boolean; notificationOpened: undefined }>();
  const request = (granted: Partial<Grants>) => async () => {
    if (conditions.grantsOnRequest) conditions.grants = { ...conditions.grants, ...granted };
  };
  const open = async (what: string) => {
    conditions.opened = [...conditions.opened, what];
  };

  const system: Omit<Device, 'storage' | 'openDatabase'> = {
    permissions: {
      read: async () => ({ ...conditions.grants }),
      check: async (names) =>
        Object.fromEntries(names.map((name) => [name, isGranted(name, conditions.grants)])),
      requestAllFiles: request({ storage: 'all' }),
      requestMedia: request({ storage: 'media' }),
      requestUsage: request({ usage: true }),
      requestNotifications: request({ notifications: true }),
      openOwnSettings: () => open('settings'),
    },
    viewer: {
      previewUri: () => '',
      mediaDetails: async () => ({ width: null, height: null, durationMs: null }),
      appIconUri: async () => null,
      openFile: open,
      openAppInfo: open,
    },
    clock: {
      now: () => Date.now() + conditions.passedMs + conditions.dateErrorMs,
      // Counted from 1970, so that it carries on across a relaunch as a phone's does.
      uptimeMs: () => Date.now() + conditions.passedMs,
      bootId: () => String(conditions.boots),
    },
    preferenceStore: memoryStore(),
    secureStore: memoryStore(),
    hashing: {
      randomHex: async (bytes) => hex(crypto.getRandomValues(new Uint8Array(bytes))),
      sha256Hex: async (text) =>
        hex(new Uint8Array(await crypto.subtle.digest('SHA-256', new TextEncoder().encode(text)))),
    },
    biometrics: {
      isEnrolled: async () => conditions.biometrics !== 'none',
      authenticate: async () => conditions.biometrics === 'recognises',
    },
    notifications: {
      async show(alert) {
        if (conditions.grants.notifications)
          conditions.notifications = [...conditions.notifications, alert];
      },
      onOpened(listener) {
        happenings.on('notificationOpened', listener);
        return () => happenings.off('notificationOpened', listener);
      },
    },
    scheduler: {
      async setEnabled(enabled) {
        conditions.scheduled = enabled;
      },
    },
    screen: {
      async setConcealed(concealed) {
        conditions.concealed = concealed;
      },
      onForegroundChange(listener) {
        happenings.on('foreground', listener);
        return () => happenings.off('foreground', listener);
      },
      vibrate: () => {},
    },
  };
  return { system, happenings };
}
