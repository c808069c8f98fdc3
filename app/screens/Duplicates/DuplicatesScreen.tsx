import { useState } from 'react';
import { CardList } from '../../../components/CardList';
import type { FileRowProps } from '../../../components/FileRow';
import { Notice } from '../../../components/Notice';
import { Placeholder } from '../../../components/Placeholder';
import { ScrollPage } from '../../../components/ScrollPage';
import type { Duplicate } from '../../../domain/duplicates';
import { countText, sizeText } from '../../../domain/wording';
import { AfterAnalysis } from '../../analysis/AfterAnalysis';
import { GroupHeading } from '../../analysis/GroupHeading';
import { SkippedNote } from '../../analysis/SkippedNote';
import { useFindLargeFiles } from '../../analysis/useFindLargeFiles';
import { DeleteSelected } from '../../files/DeleteSelected';
import { EntryRow } from '../../files/EntryRow';
import { FileDetails } from '../../files/FileDetails';
import { useBinActions } from '../../hooks/useBinActions';
import { AccessNotice } from '../../shell/AccessNotice';
import { Screen } from '../../shell/Screen';
import { KeepAnotherSheet } from './KeepAnotherSheet';
import { useDuplicates } from './useDuplicates';

const BADGES: Record<
  Duplicate['role'] | NonNullable<Duplicate['heldBack']>,
  FileRowProps['badges']
> = {
  original: [{ label: 'Original', tone: 'green' }],
  chosen: [{ label: 'Stays', tone: 'green' }],
  copy: [],
  kept: [{ label: 'Kept', tone: 'blue' }],
  appData: [],
  moreSecure: [{ label: 'Safer here', tone: 'amber' }],
};

export function DuplicatesScreen() {
  const { query, selection, selectSuggested, deleteSelected, keepInstead } = useDuplicates();
  const { deleteFiles } = useBinActions();
  const findLargeFiles = useFindLargeFiles();
  const [opened, setOpened] = useState<Duplicate | null>(null);
  const [replacing, setReplacing] = useState<Duplicate | null>(null);
  const { items, summary } = query;
  const anySelected = selection.tally.count > 0;

  if (!summary?.groups) {
    return (
      <Screen title="Duplicates">
        <ScrollPage>
          <AfterAnalysis query={{ ...query, data: summary }}>
            <Placeholder
              icon="content-copy"
              tone="purple"
              title="No duplicates found"
              hint="No two files that Unstow can see are the same."
              action={findLargeFiles}
            />
            <SkippedNote step="duplicates" />
          </AfterAnalysis>
        </ScrollPage>
      </Screen>
    );
  }
  return (
    <Screen
      title="Duplicates"
      subtitle={`${countText(summary.groups, 'group')} · ${sizeText(summary.bytes)} reclaimable`}
      footer={anySelected && <DeleteSelected tally={selection.tally} onDelete={deleteSelected} />}
    >
      <CardList
        items={items}
        keyOf={({ path }) => path}
        typeOf={({ role }) => role}
        onEndReached={query.loadMore}
        header={
          <>
            <AccessNotice />
            <Notice
              icon="shield-check-outline"
              text="One of each always stays."
              action={
                anySelected
                  ? { label: 'Select none', onPress: selection.clear }
                  : { label: 'Select copies', onPress: selectSuggested }
              }
            />
            <SkippedNote step="duplicates" />
          </>
        }
        renderItem={(file) => (
          <>
            {file.role !== 'copy' && (
              <GroupHeading
                title={countText(file.groupSize, 'identical file')}
                spareBytes={(file.groupSize - 1) * file.sizeBytes}
                action={{
                  label: 'Keep another',
                  spoken: `Keep another copy of ${file.name}`,
                  onPress: () => setReplacing(file),
                }}
              />
            )}
            <EntryRow
              file={file}
              badges={BADGES[file.heldBack ?? file.role]}
              selection={file.role === 'copy' ? selection.rowFor(file) : undefined}
              onPress={() => setOpened(file)}
            />
          </>
        )}
      />
      {opened && (
        <FileDetails
          file={opened}
          onClose={() => setOpened(null)}
          onDelete={opened.role === 'copy' ? () => deleteFiles([opened]) : undefined}
        />
      )}
      {replacing && (
        <KeepAnotherSheet
          staying={replacing}
          onChoose={keepInstead}
          onClose={() => setReplacing(null)}
        />
      )}
    </Screen>
  );
}
