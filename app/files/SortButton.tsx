import { useState } from 'react';
import { Choices } from '../../components/Choices';
import { Sheet } from '../../components/Sheet';
import { TextButton } from '../../components/TextButton';
import { FILE_SORTS, type FileSort } from '../../domain/fileFilter';

const LABELS: Record<FileSort, string> = {
  largest: 'Largest first',
  smallest: 'Smallest first',
  oldest: 'Oldest first',
  newest: 'Newest first',
  name: 'By name',
};

type Props = { sort: FileSort; onChange(sort: FileSort): void };

export function SortButton({ sort, onChange }: Props) {
  const [open, setOpen] = useState(false);
  return (
    <>
      <TextButton
        icon="sort"
        label={LABELS[sort]}
        spoken={`Sort: ${LABELS[sort]}`}
        onPress={() => setOpen(true)}
      />
      {open && (
        <Sheet title="Sort" onClose={() => setOpen(false)}>
          <Choices
            label="Sort"
            choices={FILE_SORTS.map((value) => ({ value, label: LABELS[value] }))}
            value={sort}
            onChange={(next) => {
              setOpen(false);
              onChange(next);
            }}
          />
        </Sheet>
      )}
    </>
  );
}
