import { useNavigation } from '@react-navigation/native';
import { useState } from 'react';
import { ALL_STORAGE, firstFork, type FolderNode } from '../../../domain/folderTree';
import { partsOf, type Part, type Rest } from '../../../domain/treemap';
import { useBackToCancel } from '../../hooks/useBackToCancel';
import { useLiveQuery } from '../../hooks/useLiveQuery';
import { useMessages } from '../../hooks/useMessages';

/** Where in the tree the map is. Inside a merged tile, the folder's `skipped` largest parts are left out. */
export function useDrill() {
  const navigation = useNavigation();
  const { say } = useMessages();
  const query = useLiveQuery(({ folders }) => folders.tree(), null, ['files', 'device']);
  const [wanted, setWanted] = useState({ path: ALL_STORAGE, skipped: 0 });
  const folder = query.data?.nearest(wanted.path);
  const allParts = folder ? partsOf(folder) : [];
  const skipped =
    folder?.path === wanted.path && wanted.skipped < allParts.length ? wanted.skipped : 0;

  const openFolder = ({ path }: FolderNode) => setWanted({ path, skipped: 0 });
  const above = skipped > 0 ? folder : folder?.parent;
  useBackToCancel(Boolean(above), () => above && openFolder(above));

  function openRest({ from }: Rest) {
    if (folder && from > 0) setWanted({ path: folder.path, skipped: skipped + from });
    else say({ title: 'Too many to draw', detail: 'Each one is in the list under the map.' });
  }

  function open(item: Part | Rest) {
    if (item.kind === 'rest') return openRest(item);
    const target = firstFork(item.folder);
    if (item.kind === 'folder' && target.subfolders.length > 0) openFolder(target);
    else navigation.navigate('Folder', { folder: target.path });
  }

  return { query, folder, skipped, parts: allParts.slice(skipped), open, openFolder };
}
