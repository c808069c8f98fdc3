import type { ReactNode } from 'react';
import type { FileFilter } from '../../domain/fileFilter';
import { tallyText } from '../../domain/wording';
import { Screen } from '../shell/Screen';
import { CategoryPills } from './CategoryPills';
import { FileListView } from './FileListView';
import { SelectionFooter } from './SelectionFooter';
import { useFileList } from './useFileList';
import { useFilters } from './useFilters';

type Props = {
  title: string;
  fixed: FileFilter;
  initial: FileFilter;
  header?: ReactNode;
  empty: ReactNode;
};

/** A whole screen that is one list of files, with search, filters, selection and delete. */
export function FileBrowser({ title, fixed, initial, header, empty }: Props) {
  const filters = useFilters(fixed, initial);
  const list = useFileList(filters.filter, filters.sort);
  const { summary } = list.query;
  return (
    <Screen
      title={title}
      subtitle={summary && tallyText(summary)}
      actions={filters.actions}
      pinned={filters.pinned}
      footer={list.selection.tally.count > 0 && <SelectionFooter list={list} />}
    >
      <FileListView
        list={list}
        sortButton={filters.sortButton}
        empty={filters.noMatch || empty}
        header={
          <>
            {header}
            {!fixed.category && <CategoryPills filter={filters.filter} onChange={filters.change} />}
          </>
        }
      />
    </Screen>
  );
}
