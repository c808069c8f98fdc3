import { useNavigation } from '@react-navigation/native';
import type { ReactNode } from 'react';
import { CardList } from '../../../components/CardList';
import { FileRow } from '../../../components/FileRow';
import { ListTools } from '../../../components/ListTools';
import { Thumbnail } from '../../../components/Thumbnail';
import type { FileFilter } from '../../../domain/fileFilter';
import { nameOf } from '../../../domain/paths';
import { readablePath, shortPlace } from '../../../domain/volume';
import { countText } from '../../../domain/wording';
import { FOLDER_LOOK } from '../../../theme/looks';
import { useVolumes } from '../../hooks/useVolumes';
import { AfterScan } from '../../shell/AfterScan';
import { Pending } from '../../shell/Pending';
import type { FolderList } from './useFolderList';

type Props = {
  folders: FolderList;
  filter: FileFilter;
  header: ReactNode;
  sortButton: ReactNode;
  empty: ReactNode;
};

export function FolderListView({
  folders: { query, items, largestBytes },
  filter,
  header,
  sortButton,
  empty,
}: Props) {
  const navigation = useNavigation();
  const volumes = useVolumes();
  return (
    <CardList
      items={items}
      keyOf={({ path }) => path}
      renderItem={({ path, bytes, count }) => (
        <FileRow
          thumbnail={<Thumbnail look={FOLDER_LOOK} />}
          name={nameOf(readablePath(path, volumes))}
          sizeBytes={bytes}
          place={shortPlace(path, volumes)}
          note={countText(count, 'file')}
          share={bytes / largestBytes}
          onPress={() =>
            navigation.navigate('Folder', { ...filter, minBytes: undefined, folder: path })
          }
        />
      )}
      empty={query.data ? <AfterScan>{empty}</AfterScan> : <Pending query={query} />}
      header={
        <>
          {header}
          {items.length > 0 && <ListTools>{sortButton}</ListTools>}
        </>
      }
    />
  );
}
