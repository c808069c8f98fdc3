import { Choices, type Choice } from '../../components/Choices';
import { PillButton } from '../../components/PillButton';
import { Sheet } from '../../components/Sheet';
import { Text } from '../../components/Text';
import type { FileFilter } from '../../domain/fileFilter';
import { sourceLabel, SOURCES } from '../../domain/place';
import { useLiveQuery } from '../hooks/useLiveQuery';
import { useVolumes } from '../hooks/useVolumes';

export const AGES = [
  { value: 30, label: '1 month' },
  { value: 90, label: '3 months' },
  { value: 182, label: '6 months' },
  { value: 365, label: '1 year' },
  { value: 730, label: '2 years' },
];

type Props = { filter: FileFilter; onChange(change: FileFilter): void; onClose(): void };

/** The rarer filters. Each applies at once. */
export function FilterSheet({ filter, onChange, onClose }: Props) {
  const volumes = useVolumes();
  const { data: inUse = [] } = useLiveQuery(({ files }) => files.sources(), null, []);

  const group = <Field extends keyof FileFilter>(
    field: Field,
    label: string,
    any: string,
    choices: Choice<FileFilter[Field]>[],
  ) => (
    <>
      <Text variant="label">{label}</Text>
      <Choices
        label={label}
        choices={[{ value: undefined, label: any }, ...choices]}
        value={filter[field]}
        onChange={(value) => onChange({ [field]: value })}
      />
    </>
  );
  const sources = SOURCES.filter((source) => inUse.includes(source)).map((value) => ({
    value,
    label: sourceLabel(value),
  }));
  const acrossFolders = filter.folder === undefined;
  return (
    <Sheet title="Filters" onClose={onClose}>
      {group('olderThanDays', 'Older than', 'Any age', AGES)}
      {acrossFolders && group('source', 'From', 'Anywhere', sources)}
      {acrossFolders &&
        volumes.length > 1 &&
        group(
          'volume',
          'On',
          'All storage',
          volumes.map(({ root, label }) => ({ value: root, label })),
        )}
      <PillButton label="Done" onPress={onClose} />
    </Sheet>
  );
}
