import { useEffect, useEffectEvent } from 'react';
import type { Duplicate } from '../../../domain/duplicates';
import { FINDING_TOPICS } from '../../analysis/topics';
import { useBinActions } from '../../hooks/useBinActions';
import { useListSelection } from '../../hooks/useListSelection';
import { useMessages } from '../../hooks/useMessages';
import { usePagedQuery } from '../../hooks/usePagedQuery';
import { useServices } from '../../hooks/useServices';

/** A copy that the owner keeps gets another key, and so leaves the selection. */
const keyOf = ({ path, heldBack }: Duplicate) => `${heldBack === 'kept'} ${path}`;

export function useDuplicates() {
  const { duplicates } = useServices();
  const { attempt } = useMessages();
  const { deleteFiles } = useBinActions();
  const query = usePagedQuery(
    { page: (_, offset, limit) => duplicates.page(offset, limit), summary: duplicates.tally },
    null,
    FINDING_TOPICS,
  );
  const selection = useListSelection(keyOf, duplicates.copies, query.summary);
  const selectSuggested = () => attempt(() => duplicates.suggested().then(selection.replace));

  const found = Boolean(query.summary?.groups);
  const onFound = useEffectEvent(selectSuggested);
  useEffect(() => void (found && onFound()), [found]);

  return {
    query,
    selection,
    selectSuggested,
    deleteSelected: () => selection.actOnShown(deleteFiles),
    keepInstead: (copy: Duplicate) =>
      attempt(async () => {
        const inItsGroup = ({ contentHash }: Duplicate) => contentHash === copy.contentHash;
        selection.remove(selection.items.filter(inItsGroup));
        await duplicates.keepInstead(copy);
        selection.add((await duplicates.suggested()).filter(inItsGroup));
      }),
  };
}
