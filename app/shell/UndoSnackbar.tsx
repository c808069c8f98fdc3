import { Snackbar } from '../../components/Snackbar';
import { countText, sizeText } from '../../domain/wording';
import type { UndoOffer } from '../../services/events';
import { useBinActions } from '../hooks/useBinActions';
import { useServices } from '../hooks/useServices';

type Props = { offer: UndoOffer };

const WHERE = {
  bin: 'moved to the bin, where it still takes space',
  android: 'moved to Android’s bin, where it still takes space',
  nobody: 'goes for good when this closes',
};

export function UndoSnackbar({ offer: { id, count, bytes, heldBy } }: Props) {
  const { bin } = useServices();
  const { undo, purge } = useBinActions();
  const freeNow = { label: 'Free now', onPress: () => purge(bin.offeredFiles(id)) };
  return (
    <Snackbar
      title={`${countText(count, 'item')} deleted`}
      detail={`${sizeText(bytes)} ${WHERE[heldBy]}`}
      actions={[
        ...(heldBy === 'nobody' ? [] : [freeNow]),
        { label: 'Undo', onPress: () => undo(id) },
      ]}
    />
  );
}
