import { locationOf, type BinItem } from '../../../domain/bin/items';
import { useBinActions } from '../../hooks/useBinActions';
import { useListSelection } from '../../hooks/useListSelection';
import { useLiveQuery } from '../../hooks/useLiveQuery';
import { useMessages } from '../../hooks/useMessages';
import { usePagedQuery } from '../../hooks/usePagedQuery';
import { useServices } from '../../hooks/useServices';

export function useBinList(search: string | undefined) {
  const { bin } = useServices();
  const { attempt } = useMessages();
  const { purge } = useBinActions();
  // The list shows at once from the database, while this checks it against the disks.
  const check = useLiveQuery(() => bin.visit(), null, ['device']);
  const query = usePagedQuery(
    {
      page: (_, offset, limit) => bin.items({ search }, offset, limit),
      summary: async () => ({ held: await bin.tally(), shown: await bin.tally({ search }) }),
    },
    { search },
    ['bin', 'device'],
  );
  const selection = useListSelection<BinItem>(
    locationOf,
    () => bin.items({ search }),
    query.summary,
  );
  return {
    check,
    query,
    selection,
    selectAll: () => attempt(async () => selection.replace(await bin.items({ search }))),
    empty: () => attempt(async () => purge(await bin.items())),
  };
}
