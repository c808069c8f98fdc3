import { PillButton } from '../../components/PillButton';
import type { Tally } from '../../domain/file';
import { tallyText } from '../../domain/wording';

type Props = { tally: Tally; onDelete(): Promise<unknown> };

export const DeleteSelected = ({ tally, onDelete }: Props) => (
  <PillButton
    waits
    kind="danger"
    icon="trash-can-outline"
    label={`Delete ${tallyText(tally)}`}
    onPress={onDelete}
  />
);
