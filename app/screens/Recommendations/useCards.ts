import { useAppSelector } from '../../../store';
import { FINDING_TOPICS } from '../../analysis/topics';
import { useLiveQuery } from '../../hooks/useLiveQuery';

export function useCards() {
  const thresholdMB = useAppSelector(({ preferences }) => preferences.largeThresholdMB);
  const query = useLiveQuery(
    ({ recommendations }) => recommendations.cards(),
    thresholdMB,
    FINDING_TOPICS,
  );
  const open = query.data?.filter(({ dismissed }) => !dismissed) ?? [];
  return { query, open, dismissedCount: (query.data?.length ?? 0) - open.length };
}
