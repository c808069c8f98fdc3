import { useNavigation } from '@react-navigation/native';
import { useState, type ReactNode } from 'react';
import { CardList } from '../../components/CardList';
import { ListTools } from '../../components/ListTools';
import { Notice } from '../../components/Notice';
import { asSurvivor } from '../../domain/duplicates';
import type { FileEntry } from '../../domain/file';
import { countText, sizeText } from '../../domain/wording';
import { useBinActions } from '../hooks/useBinActions';
import { AccessNotice } from '../shell/AccessNotice';
import { AfterScan } from '../shell/AfterScan';
import { Pending } from '../shell/Pending';
import { EntryRow } from './EntryRow';
import { FileDetails } from './FileDetails';
import { SelectAll } from './SelectAll';
import type { FileList } from './useFileList';

type Props = { list: FileList; header?: ReactNode; sortButton: ReactNode; empty: ReactNode };

export function FileListView({
  list: { query, selection, selectAll },
  header,
  sortButton,
  empty,
}: Props) {
  const navigation = useNavigation();
  const { deleteFiles } = useBinActions();
  const [opened, setOpened] = useState<FileEntry | null>(null);
  const { items, summary } = query;
  const hidden = summary?.hidden;
  return (
    <>
      <CardList
        items={items}
        keyOf={({ path }) => path}
        onEndReached={query.loadMore}
        renderItem={(file) => (
          <EntryRow
            file={file}
            share={file.sizeBytes / (summary?.largestBytes ?? 1)}
            selection={selection.rowFor(file, items)}
            onPress={() => setOpened(file)}
          />
        )}
        empty={summary ? <AfterScan>{empty}</AfterScan> : <Pending query={query} />}
        header={
          <>
            {items.length > 0 && <AccessNotice />}
            {header}
            {hidden && hidden.count > 0 && (
              <Notice
                icon="pin-outline"
                text={`${countText(hidden.count, 'kept file')} hidden · ${sizeText(hidden.bytes)}`}
                action={{ label: 'Manage', onPress: () => navigation.navigate('Kept') }}
              />
            )}
            {items.length > 0 && (
              <ListTools>
                {sortButton}
                <SelectAll
                  allSelected={selection.tally.count === summary?.count}
                  onSelectAll={selectAll}
                  onClear={selection.clear}
                />
              </ListTools>
            )}
          </>
        }
      />
      {opened && (
        <FileDetails
          file={opened}
          onClose={() => setOpened(null)}
          onDelete={(otherCopy) =>
            deleteFiles([{ ...opened, survivor: otherCopy && asSurvivor(otherCopy, false) }])
          }
        />
      )}
    </>
  );
}
