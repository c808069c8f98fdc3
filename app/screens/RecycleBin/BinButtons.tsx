import { ButtonRow } from '../../../components/ButtonRow';
import { PillButton } from '../../../components/PillButton';
import type { BinItem } from '../../../domain/bin/items';
import { useBinActions } from '../../hooks/useBinActions';

type Props = {
  /** Calls `act` with the items that the buttons are for. */
  apply(act: (items: BinItem[]) => Promise<unknown>): Promise<unknown>;
};

export function BinButtons({ apply }: Props) {
  const { restore, purge } = useBinActions();
  return (
    <ButtonRow>
      <PillButton waits icon="restore" label="Restore" onPress={() => apply(restore)} />
      <PillButton
        waits
        kind="quietDanger"
        icon="delete-forever-outline"
        label="Delete forever"
        onPress={() => apply(purge)}
      />
    </ButtonRow>
  );
}
