import { TextButton } from '../../components/TextButton';

type Props = { allSelected: boolean; onSelectAll(): void; onClear(): void };

export const SelectAll = ({ allSelected, onSelectAll, onClear }: Props) => (
  <TextButton
    label={allSelected ? 'Select none' : 'Select all'}
    onPress={allSelected ? onClear : onSelectAll}
  />
);
