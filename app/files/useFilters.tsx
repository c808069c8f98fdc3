import { useState } from 'react';
import { IconButton } from '../../components/IconButton';
import { Notice } from '../../components/Notice';
import { Placeholder } from '../../components/Placeholder';
import type { FileFilter, FileSort } from '../../domain/fileFilter';
import { sourceLabel } from '../../domain/place';
import { readablePath } from '../../domain/volume';
import { useSearch } from '../hooks/useSearch';
import { useVolumes } from '../hooks/useVolumes';
import { AGES, FilterSheet } from './FilterSheet';
import { SortButton } from './SortButton';

const NO_RARE_FILTERS = { olderThanDays: undefined, source: undefined, volume: undefined };

/** Search, filters and order, with the controls for each. `fixed` is what makes the screen what it is. */
export function useFilters(fixed: FileFilter, initial: FileFilter = {}) {
  const volumes = useVolumes();
  const search = useSearch(initial.search);
  const [chosen, setChosen] = useState(initial);
  const [sort, setSort] = useState<FileSort>('largest');
  const [sheetOpen, setSheetOpen] = useState(false);
  const change = (part: FileFilter) => setChosen((before) => ({ ...before, ...part }));
  const filter: FileFilter = { ...chosen, search: search.text, ...fixed };

  const age = AGES.find(({ value }) => value === chosen.olderThanDays);
  const summary = [
    age && `Older than ${age.label}`,
    chosen.source && sourceLabel(chosen.source),
    chosen.volume && readablePath(chosen.volume, volumes),
  ]
    .filter(Boolean)
    .join(' · ');

  function clear() {
    setChosen({});
    search.close();
  }

  return {
    filter,
    sort,
    change,
    sortButton: <SortButton sort={sort} onChange={setSort} />,
    actions: (
      <>
        {search.button}
        <IconButton
          icon="tune-variant"
          label="Filters"
          marked={Boolean(summary)}
          onPress={() => setSheetOpen(true)}
        />
        {sheetOpen && (
          <FilterSheet filter={filter} onChange={change} onClose={() => setSheetOpen(false)} />
        )}
      </>
    ),
    pinned: (search.field || Boolean(summary)) && (
      <>
        {search.field}
        {summary ? (
          <Notice
            icon="tune-variant"
            text={summary}
            action={{ label: 'Clear', onPress: () => change(NO_RARE_FILTERS) }}
          />
        ) : null}
      </>
    ),
    /** Set when the owner's own filters could be why the list is empty. */
    noMatch: Boolean(summary || search.text || chosen.category) && (
      <Placeholder
        icon="magnify"
        title="Nothing matches"
        hint="Try other words or fewer filters."
        action={{ label: 'Clear filters', onPress: clear }}
      />
    ),
  };
}
