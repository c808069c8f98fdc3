import { Text } from '../../components/Text';
import type { Step } from '../../database/schema/analysis';
import { countText } from '../../domain/wording';
import { useLiveQuery } from '../hooks/useLiveQuery';

type Props = { step: Step };

const NOUNS = { duplicates: 'unreadable file', photos: 'damaged or unsupported picture' };

export function SkippedNote({ step }: Props) {
  const { data } = useLiveQuery(({ analysis }) => analysis.status(step), step, ['analysis']);
  if (!data?.skipped) return null;
  return (
    <Text variant="caption" tone="muted" centred>
      {`${countText(data.skipped, NOUNS[step])} skipped`}
    </Text>
  );
}
