import { useState } from 'react';
import { CardList } from '../../../components/CardList';
import { ListTools } from '../../../components/ListTools';
import { Notice } from '../../../components/Notice';
import { Placeholder } from '../../../components/Placeholder';
import { Text } from '../../../components/Text';
import { locationOf, type BinItem } from '../../../domain/bin/items';
import { MIN_UNATTENDED_DAYS } from '../../../domain/bin/terms';
import { dayText } from '../../../domain/dates';
import { countText, tallyText } from '../../../domain/wording';
import { useAppSelector } from '../../../store';
import { SelectAll } from '../../files/SelectAll';
import { useSearch } from '../../hooks/useSearch';
import { useServices } from '../../hooks/useServices';
import type { ScreenProps } from '../../navigation/routes';
import { AccessNotice } from '../../shell/AccessNotice';
import { Pending } from '../../shell/Pending';
import { Screen } from '../../shell/Screen';
import { BinButtons } from './BinButtons';
import { BinDetails } from './BinDetails';
import { BinRow } from './BinRow';
import { BinSummary } from './BinSummary';
import { useBinList } from './useBinList';

const RETENTION_OFF = `Retention is off, so deletes are permanent once Undo has gone. Auto-clean still holds its files here for ${MIN_UNATTENDED_DAYS} days.`;

export function RecycleBinScreen({ navigation }: ScreenProps<'RecycleBin'>) {
  const { clock } = useServices().device;
  const retention = useAppSelector(({ preferences }) => preferences.retentionDays);
  const search = useSearch();
  const { check, query, selection, selectAll, empty } = useBinList(search.text);
  const [opened, setOpened] = useState<BinItem | null>(null);
  const { items, summary } = query;
  const dayOf = (item?: BinItem) => item && dayText(item.deletedAt, clock.now());

  const nothing = search.text ? (
    <Placeholder
      icon="magnify"
      title="Nothing matches"
      hint="No item in the bin has those words."
      action={{ label: 'Clear search', onPress: search.close }}
    />
  ) : (
    <Placeholder
      icon="delete-restore"
      tone="teal"
      title="The bin is empty"
      hint={
        retention === 'off'
          ? 'Turn retention on in Settings to keep deleted files here.'
          : 'Files that you delete wait here, so you can get them back.'
      }
      action={{ label: 'Find large files', onPress: () => navigation.replace('LargeFiles') }}
    />
  );

  return (
    <Screen
      title="Recycle bin"
      subtitle={
        summary &&
        `${countText(summary.shown.count, 'item')} · ${retention === 'off' ? 'retention off' : `kept for ${retention} days`}`
      }
      actions={search.button}
      pinned={search.field}
      footer={
        selection.tally.count > 0 && (
          <>
            <Text
              variant="tag"
              tone="muted"
              centred
              aria-live="polite"
            >{`Selected: ${tallyText(selection.tally, 'item')}`}</Text>
            <BinButtons apply={selection.actOnShown} />
          </>
        )
      }
    >
      <CardList
        items={items}
        keyOf={locationOf}
        onEndReached={query.loadMore}
        empty={summary ? nothing : <Pending query={query} />}
        header={
          <>
            <AccessNotice mediaOnly="Android holds what you delete, and sets how long. Unstow’s own bin needs all-files access." />
            {check.error ? (
              <Notice
                tone="red"
                text={check.error}
                action={{ label: 'Try again', onPress: check.retry }}
              />
            ) : null}
            {retention === 'off' && <Notice tone="amber" text={RETENTION_OFF} />}
            {summary && summary.held.count > 0 && !search.text && (
              <BinSummary bytes={summary.held.bytes} onEmpty={empty} />
            )}
          </>
        }
        renderItem={(item, index) => (
          <>
            {dayOf(item) !== dayOf(items[index - 1]) && (
              <ListTools>
                <Text role="heading" variant="subheading">
                  {dayOf(item)}
                </Text>
                {index === 0 && (
                  <SelectAll
                    allSelected={selection.tally.count === summary?.shown.count}
                    onSelectAll={selectAll}
                    onClear={selection.clear}
                  />
                )}
              </ListTools>
            )}
            <BinRow
              item={item}
              selection={selection.rowFor(item, items)}
              onPress={() => setOpened(item)}
            />
          </>
        )}
      />
      {opened && <BinDetails item={opened} onClose={() => setOpened(null)} />}
    </Screen>
  );
}
