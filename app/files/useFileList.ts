import { intersectionBy } from 'es-toolkit';
import { getStampKey, type FileEntry, type FileStamp } from '../../domain/file';
import type { FileFilter, FileSort } from '../../domain/fileFilter';
import { useBinActions } from '../hooks/useBinActions';
import { useListSelection } from '../hooks/useListSelection';
import { useMessages } from '../hooks/useMessages';
import { usePagedQuery } from '../hooks/usePagedQuery';
import { useServices } from '../hooks/useServices';

const pathOf = ({ path }: FileStamp) => path;

export type FileList = ReturnType<typeof useFileList>;

/** The rows, totals and selection of a filtered list of files. */
export function useFileList(filter: FileFilter, sort: FileSort) {
  const { files } = useServices();
  const { attempt } = useMessages();
  const { deleteFiles } = useBinActions();
  const query = usePagedQuery(
    {
      page: (_, offset, limit) => files.page(filter, sort, offset, limit),
      summary: async () => ({
        ...(await files.tally(filter)),
        hidden: filter.kept === 'hide' ? await files.tally({ ...filter, kept: 'only' }) : null,
      }),
    },
    [filter, sort],
    ['files', 'keeps'],
  );
  const selection = useListSelection<FileEntry>(
    getStampKey,
    (items) => files.among(items.map(pathOf), filter),
    query.summary,
  );
  return {
    query,
    selection,
    selectAll: () => attempt(async () => selection.replace(await files.all(filter))),
    deleteSelected: () =>
      selection.actOnShown(async (shown) => {
        const outcome = await deleteFiles(shown);
        selection.remove(intersectionBy(shown, outcome?.done ?? [], pathOf));
      }),
  };
}
