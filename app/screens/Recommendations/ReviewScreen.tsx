import { useState } from 'react';
import { CardList } from '../../../components/CardList';
import { ListTools } from '../../../components/ListTools';
import { Placeholder } from '../../../components/Placeholder';
import { SafetyBadge } from '../../../components/SafetyBadge';
import { ScrollPage } from '../../../components/ScrollPage';
import { Text } from '../../../components/Text';
import type { DeleteRequest } from '../../../domain/bin/items';
import type { FileEntry } from '../../../domain/file';
import { tallyText } from '../../../domain/wording';
import { AfterAnalysis } from '../../analysis/AfterAnalysis';
import { FINDING_TOPICS } from '../../analysis/topics';
import { DeleteSelected } from '../../files/DeleteSelected';
import { EntryRow } from '../../files/EntryRow';
import { FileDetails } from '../../files/FileDetails';
import { SelectAll } from '../../files/SelectAll';
import { useBinActions } from '../../hooks/useBinActions';
import { useListSelection } from '../../hooks/useListSelection';
import { useMessages } from '../../hooks/useMessages';
import { usePagedQuery } from '../../hooks/usePagedQuery';
import { useServices } from '../../hooks/useServices';
import type { ScreenProps } from '../../navigation/routes';
import { AccessNotice } from '../../shell/AccessNotice';
import { Screen } from '../../shell/Screen';
import { CARD_LOOKS, explanationOf } from './cardLooks';

type Recommended = FileEntry & DeleteRequest;

const pathOf = ({ path }: Recommended) => path;

export function ReviewScreen({ navigation, route }: ScreenProps<'Review'>) {
  const { id } = route.params;
  const { recommendations } = useServices();
  const { deleteFiles } = useBinActions();
  const { attempt } = useMessages();
  const [opened, setOpened] = useState<Recommended | null>(null);
  const query = usePagedQuery(
    {
      page: (_, offset, limit) => recommendations.page(id, offset, limit),
      summary: recommendations.cards,
    },
    id,
    FINDING_TOPICS,
  );
  const selection = useListSelection(pathOf, () => recommendations.files(id), query.summary);
  const card = query.summary?.find((each) => each.id === id);

  if (!card) {
    return (
      <Screen title="Review">
        <ScrollPage>
          <AfterAnalysis query={{ ...query, data: query.summary }}>
            <Placeholder
              icon="check-circle-outline"
              tone="green"
              title="Nothing left to review"
              hint="Every file in this recommendation has been deleted or kept."
              action={{ label: 'Done', onPress: navigation.goBack }}
            />
          </AfterAnalysis>
        </ScrollPage>
      </Screen>
    );
  }
  return (
    <Screen
      title={CARD_LOOKS[card.kind].title}
      subtitle={tallyText(card)}
      footer={
        selection.tally.count > 0 && (
          <DeleteSelected
            tally={selection.tally}
            onDelete={() => selection.actOnShown(deleteFiles)}
          />
        )
      }
    >
      <CardList
        items={query.items}
        keyOf={pathOf}
        onEndReached={query.loadMore}
        header={
          <>
            <AccessNotice />
            <Text tone="muted">{explanationOf(card)}</Text>
            <ListTools>
              <SafetyBadge safety={card.safety} />
              <SelectAll
                allSelected={selection.tally.count === card.count}
                onSelectAll={() => attempt(() => recommendations.files(id).then(selection.replace))}
                onClear={selection.clear}
              />
            </ListTools>
          </>
        }
        renderItem={(file) => (
          <EntryRow
            file={file}
            selection={selection.rowFor(file, query.items)}
            onPress={() => setOpened(file)}
          />
        )}
      />
      {opened && (
        <FileDetails
          file={opened}
          onClose={() => setOpened(null)}
          onDelete={() => deleteFiles([opened])}
        />
      )}
    </Screen>
  );
}
