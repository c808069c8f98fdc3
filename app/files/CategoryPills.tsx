import { orderBy, sumBy } from 'es-toolkit';
import { Choices } from '../../components/Choices';
import { CATEGORIES, CATEGORY_LABELS, type Category } from '../../domain/category';
import type { FileFilter } from '../../domain/fileFilter';
import { sizeText } from '../../domain/wording';
import { useLiveQuery } from '../hooks/useLiveQuery';

type Props = {
  filter: FileFilter;
  /** Leaves out the bytes, for a list that they would not add up to. */
  namesOnly?: boolean;
  onChange(change: { category: Category | undefined }): void;
};

export function CategoryPills({ filter: { category, ...others }, namesOnly, onChange }: Props) {
  const { data: totals } = useLiveQuery(
    async ({ files }) => (namesOnly ? null : files.categories(others)),
    [others, namesOnly],
    ['files', 'keeps'],
  );
  const bytesOf = (each: Category) => totals?.[each].bytes ?? 0;
  const offered = CATEGORIES.filter(
    (each) => namesOnly || each === category || totals?.[each].count,
  );
  const labelled = (name: string, bytes: number) =>
    totals ? `${name} · ${sizeText(bytes)}` : name;
  return (
    <Choices
      layout="scroll"
      label="Category"
      value={category}
      onChange={(next) => onChange({ category: next })}
      choices={[
        { value: undefined, label: labelled('All', sumBy(CATEGORIES, bytesOf)) },
        ...orderBy(
          offered.map((value) => ({
            value,
            label: labelled(CATEGORY_LABELS[value], bytesOf(value)),
          })),
          [({ value }) => bytesOf(value)],
          ['desc'],
        ),
      ]}
    />
  );
}
