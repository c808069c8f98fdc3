import type { OwnerKeep } from '../../database/keeps';
import { readablePath } from '../../domain/volume';
import { useMessages } from '../hooks/useMessages';
import { useServices } from '../hooks/useServices';
import { useVolumes } from '../hooks/useVolumes';

export function useKeep() {
  const { keeps } = useServices();
  const volumes = useVolumes();
  const { say, attempt } = useMessages();
  return {
    keep: (keep: OwnerKeep) =>
      attempt(async () => {
        await keeps.add(keep);
        say({
          title: keep.reason === 'file' ? 'File kept' : 'Folder kept',
          detail: 'It will not be suggested or auto-cleaned. Settings can take this back.',
        });
      }),
    release: (keep: OwnerKeep) =>
      attempt(async () => {
        await keeps.remove(keep);
        say({ title: 'No longer kept', detail: readablePath(keep.path, volumes) });
      }),
  };
}
