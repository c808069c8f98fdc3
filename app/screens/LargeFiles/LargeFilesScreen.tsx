import { useState } from 'react';
import { Card } from '../../../components/Card';
import { Choices } from '../../../components/Choices';
import { Notice } from '../../../components/Notice';
import { Placeholder } from '../../../components/Placeholder';
import { Row } from '../../../components/Row';
import { MB } from '../../../domain/units';
import { tallyText } from '../../../domain/wording';
import { useAppSelector } from '../../../store';
import { CategoryPills } from '../../files/CategoryPills';
import { FileListView } from '../../files/FileListView';
import { SelectionFooter } from '../../files/SelectionFooter';
import { ThresholdSlider } from '../../files/ThresholdSlider';
import { useFileList } from '../../files/useFileList';
import { useFilters } from '../../files/useFilters';
import { Screen } from '../../shell/Screen';
import { FolderListView } from './FolderListView';
import { useFolderList } from './useFolderList';
import { useSpaceGoal } from './useSpaceGoal';

const VIEWS = [
  { value: false, label: 'Files' },
  { value: true, label: 'Folders' },
];

export function LargeFilesScreen() {
  const thresholdMB = useAppSelector(({ preferences }) => preferences.largeThresholdMB);
  const stillLooking = useAppSelector(
    ({ activity: { scan } }) => scan.status === 'running' && !scan.allLargeFound,
  );
  const [byFolder, setByFolder] = useState(false);
  const filters = useFilters({ minBytes: thresholdMB * MB, kept: 'hide' });
  const { filter, sort } = filters;
  const list = useFileList(filter, sort);
  const folders = useFolderList(byFolder ? filter : null, sort);
  const goal = useSpaceGoal(filter, list.selection);

  const shared = {
    sortButton: filters.sortButton,
    header: (
      <>
        <Card>
          <ThresholdSlider />
          <Row spread wrap>
            <Choices label="Show" choices={VIEWS} value={byFolder} onChange={setByFolder} />
            {!byFolder && goal.button}
          </Row>
        </Card>
        <CategoryPills filter={filter} namesOnly={byFolder} onChange={filters.change} />
        {stillLooking && <Notice icon="radar" text="Still scanning. More may appear." />}
      </>
    ),
    empty: filters.noMatch || (
      <Placeholder
        icon="check"
        tone="green"
        title={`No ${byFolder ? 'folders' : 'files'} of ${thresholdMB} MB or more`}
        hint={
          byFolder
            ? 'Lower the size to see more.'
            : 'Lower the size, or look for folders where many small files add up.'
        }
        action={byFolder ? undefined : { label: 'Show folders', onPress: () => setByFolder(true) }}
      />
    ),
  };
  const total = byFolder ? folders.total : list.query.summary;

  return (
    <Screen
      title="Large files"
      subtitle={total && tallyText(total, byFolder ? 'folder' : 'file')}
      actions={filters.actions}
      pinned={filters.pinned}
      footer={
        !byFolder &&
        list.selection.tally.count > 0 && <SelectionFooter list={list} note={goal.note} />
      }
    >
      {byFolder ? (
        <FolderListView {...shared} folders={folders} filter={filter} />
      ) : (
        <FileListView {...shared} list={list} />
      )}
    </Screen>
  );
}
