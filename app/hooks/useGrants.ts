import type { Permissions } from '../../device/device';
import { useLiveQuery } from './useLiveQuery';
import { useMessages } from './useMessages';
import { useServices } from './useServices';

export type GrantRequest = Exclude<keyof Permissions, 'read' | 'check'>;

export function useGrants() {
  const { device, events } = useServices();
  const { attempt } = useMessages();
  const { data: grants } = useLiveQuery(() => device.permissions.read(), null, ['device']);
  return {
    grants,
    /** Resolves with the grants as they are once the owner is back. */
    request: (which: GrantRequest) =>
      attempt(async () => {
        await device.permissions[which]();
        events.emit('changed', 'device');
        return device.permissions.read();
      }),
  };
}
