import { useState } from 'react';
import { Choices } from '../../../components/Choices';
import { Notice } from '../../../components/Notice';
import { Placeholder } from '../../../components/Placeholder';
import { ScrollPage } from '../../../components/ScrollPage';
import type { GroupedPhoto, PhotoGroupKind } from '../../../domain/photos';
import { countText, numberText, sizeText } from '../../../domain/wording';
import { AfterAnalysis } from '../../analysis/AfterAnalysis';
import { GroupHeading } from '../../analysis/GroupHeading';
import { SkippedNote } from '../../analysis/SkippedNote';
import { useFindLargeFiles } from '../../analysis/useFindLargeFiles';
import { DeleteSelected } from '../../files/DeleteSelected';
import { FileDetails } from '../../files/FileDetails';
import { AccessNotice } from '../../shell/AccessNotice';
import { Screen } from '../../shell/Screen';
import { PhotoGrid } from './PhotoGrid';
import { PhotoTile } from './PhotoTile';
import { usePhotoGroups } from './usePhotoGroups';

const WORDS = {
  similar: { hint: 'No two photos look alike. Screenshots are left out.', select: 'Select others' },
  blurry: { hint: 'Every photo that Unstow could read is sharp.', select: 'Select all' },
};

export function SimilarPhotosScreen() {
  const [kind, setKind] = useState<PhotoGroupKind>('similar');
  const [opened, setOpened] = useState<GroupedPhoto | null>(null);
  const { query, selection, selectSuggested, deleteOne, deleteSelected } = usePhotoGroups(kind);
  const findLargeFiles = useFindLargeFiles();
  const { items, summary } = query;
  const anySelected = selection.tally.count > 0;

  if (!summary) {
    return (
      <Screen title="Similar photos">
        <ScrollPage>
          <AfterAnalysis query={{ ...query, data: summary }} />
        </ScrollPage>
      </Screen>
    );
  }
  const { similar, blurry } = summary;
  return (
    <Screen
      title="Similar photos"
      subtitle={`${countText(similar.count + blurry.count, 'photo')} · ${sizeText(similar.bytes + blurry.bytes)} reclaimable`}
      footer={anySelected && <DeleteSelected tally={selection.tally} onDelete={deleteSelected} />}
    >
      <PhotoGrid
        photos={items}
        onEndReached={query.loadMore}
        header={
          <>
            <AccessNotice />
            <Choices<PhotoGroupKind>
              layout="fill"
              label="Show"
              choices={[
                { value: 'similar', label: `Similar · ${numberText(similar.count)}` },
                { value: 'blurry', label: `Blurry · ${numberText(blurry.count)}` },
              ]}
              value={kind}
              onChange={setKind}
            />
            {items.length > 0 && (
              <Notice
                icon="eye-outline"
                text="Tap a photo to check it."
                action={
                  anySelected
                    ? { label: 'Select none', onPress: selection.clear }
                    : kind === 'similar'
                      ? { label: 'Select extras', onPress: () => selectSuggested() }
                      : undefined
                }
              />
            )}
            <SkippedNote step="photos" />
          </>
        }
        empty={
          <Placeholder
            icon="image-multiple-outline"
            tone="green"
            title={`No ${kind} photos found`}
            hint={WORDS[kind].hint}
            action={findLargeFiles}
          />
        }
        renderHeading={({ group }) => (
          <GroupHeading
            title={countText(group.count, `${kind} photo`)}
            spareBytes={group.bytes}
            action={{ label: WORDS[kind].select, onPress: () => selectSuggested(group.id) }}
          />
        )}
        renderPhoto={(photo) => (
          <PhotoTile
            photo={photo}
            selection={selection.rowFor(photo)}
            onPress={() => setOpened(photo)}
          />
        )}
      />
      {opened && (
        <FileDetails
          file={opened}
          onClose={() => setOpened(null)}
          onDelete={() => deleteOne(opened)}
        />
      )}
    </Screen>
  );
}
