import { requestsFor, type GroupedPhoto, type PhotoGroupKind } from '../../../domain/photos';
import { countText } from '../../../domain/wording';
import { FINDING_TOPICS } from '../../analysis/topics';
import { useBinActions } from '../../hooks/useBinActions';
import { useListSelection } from '../../hooks/useListSelection';
import { useMessages } from '../../hooks/useMessages';
import { usePagedQuery } from '../../hooks/usePagedQuery';
import { useServices } from '../../hooks/useServices';
import { useAsk } from '../../shell/Questions';

/** A photo that becomes a keeper or is kept gets another key, and so leaves the selection. */
const keyOf = ({ path, spared }: GroupedPhoto) => `${spared} ${path}`;

export function usePhotoGroups(kind: PhotoGroupKind) {
  const { photos } = useServices();
  const ask = useAsk();
  const { attempt, say } = useMessages();
  const { deleteFiles } = useBinActions();
  const query = usePagedQuery(
    { page: (_, offset, limit) => photos.page(kind, offset, limit), summary: photos.tally },
    kind,
    FINDING_TOPICS,
  );
  const selection = useListSelection(keyOf, () => photos.all(kind), query.summary);

  async function deletePhotos(picked: GroupedPhoto[]) {
    const { requests, emptied } = requestsFor(picked, await photos.all('similar'));
    const question = {
      title: `Delete ${countText(emptied, 'whole set')}?`,
      body: 'The sharpest photo is selected too, so no photo of that scene would stay.',
      confirmLabel: 'Delete anyway',
    };
    if (emptied === 0 || (await ask(question))) await deleteFiles(requests);
  }

  return {
    query,
    selection,
    /** In one group, or in all. */
    selectSuggested: (groupId?: number) =>
      attempt(async () => {
        const suggested = await photos.suggested(groupId ?? kind);
        if (suggested.length === 0)
          say({
            title: 'None to suggest',
            detail: 'These are originals, kept, or safer where they are.',
          });
        selection.add(suggested);
      }),
    deleteOne: (photo: GroupedPhoto) => attempt(() => deletePhotos([photo])),
    deleteSelected: () => selection.actOnShown(deletePhotos),
  };
}
