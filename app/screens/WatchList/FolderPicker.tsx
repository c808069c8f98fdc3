import { orderBy } from 'es-toolkit';
import { useState } from 'react';
import { Breadcrumb } from '../../../components/Breadcrumb';
import { Card } from '../../../components/Card';
import { CardList } from '../../../components/CardList';
import { LinkRow } from '../../../components/LinkRow';
import { PillButton } from '../../../components/PillButton';
import { Placeholder } from '../../../components/Placeholder';
import { ALL_STORAGE, type FolderNode } from '../../../domain/folderTree';
import { sizeText } from '../../../domain/wording';
import { useBackToCancel } from '../../hooks/useBackToCancel';
import { useLastScan } from '../../hooks/useLastScan';
import { useLiveQuery } from '../../hooks/useLiveQuery';
import { AfterScan } from '../../shell/AfterScan';
import { Pending } from '../../shell/Pending';
import { Screen } from '../../shell/Screen';
import type { LimitTarget } from './LimitSheet';

type Props = { onPick(target: LimitTarget): void };

/** Offers the scanned folders, since Android's own picker refuses Download. */
export function FolderPicker({ onPick }: Props) {
  const query = useLiveQuery(({ folders }) => folders.watchable(), null, ['files', 'device']);
  const scanned = Boolean(useLastScan().data);
  const [path, setPath] = useState(ALL_STORAGE);
  const folder = scanned ? query.data?.nearest(path) : undefined;
  useBackToCancel(Boolean(folder?.parent), () => setPath(folder?.parent?.path ?? ALL_STORAGE));

  const open = (chosen: FolderNode) => setPath(chosen.path);
  const pick = (chosen: FolderNode) => onPick({ path: chosen.path, lastBytes: chosen.bytes });

  return (
    <Screen
      title="Choose a folder"
      pinned={folder && <Breadcrumb folder={folder} onOpen={open} />}
      footer={
        folder &&
        folder.path !== ALL_STORAGE && (
          <PillButton label="Watch this folder" onPress={() => pick(folder)} />
        )
      }
    >
      <CardList
        key={path}
        items={orderBy(folder?.subfolders ?? [], ['bytes', 'name'], ['desc', 'asc'])}
        keyOf={(sub) => sub.path}
        renderItem={(sub) => (
          <Card bare>
            <LinkRow
              look={{ icon: 'folder-outline', tone: 'blue' }}
              title={sub.name}
              size={sizeText(sub.bytes)}
              onPress={() => (sub.subfolders.length > 0 ? open : pick)(sub)}
            />
          </Card>
        )}
        empty={
          query.data ? (
            <AfterScan>
              <Placeholder
                icon="folder-outline"
                title="No folders here"
                hint="You can still watch this storage as a whole."
              />
            </AfterScan>
          ) : (
            <Pending query={query} />
          )
        }
      />
    </Screen>
  );
}
