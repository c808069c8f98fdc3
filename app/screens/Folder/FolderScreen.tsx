import { Notice } from '../../../components/Notice';
import { Placeholder } from '../../../components/Placeholder';
import { nameOf } from '../../../domain/paths';
import { readablePath } from '../../../domain/volume';
import { FileBrowser } from '../../files/FileBrowser';
import { useKeep } from '../../files/useKeep';
import { useLiveQuery } from '../../hooks/useLiveQuery';
import { useVolumes } from '../../hooks/useVolumes';
import type { ScreenProps } from '../../navigation/routes';

export function FolderScreen({ route, navigation }: ScreenProps<'Folder'>) {
  const { folder, kept, ...initial } = route.params;
  const place = readablePath(folder, useVolumes());
  const { keep, release } = useKeep();
  const { data: covering } = useLiveQuery(({ keeps }) => keeps.covering(folder), folder, ['keeps']);
  const action = covering
    ? { label: 'Stop keeping', onPress: () => release(covering) }
    : { label: 'Keep folder', onPress: () => keep({ path: folder, reason: 'folder' }) };
  return (
    <FileBrowser
      title={nameOf(place)}
      fixed={{ folder, kept }}
      initial={initial}
      header={<Notice icon="folder-outline" text={place} action={action} />}
      empty={
        <Placeholder
          icon="folder-open-outline"
          title="No files to show"
          hint={
            covering
              ? 'You have kept this folder, so its files are left out.'
              : 'No files are left directly in this folder.'
          }
          action={{ label: 'Go back', onPress: navigation.goBack }}
        />
      }
    />
  );
}
