import { LinkRow } from '../../../components/LinkRow';
import { SNAPSHOT_DAYS } from '../../../domain/timeline';
import { countText } from '../../../domain/wording';
import { useLiveQuery } from '../../hooks/useLiveQuery';
import { useMessages } from '../../hooks/useMessages';
import { useServices } from '../../hooks/useServices';
import { useAsk } from '../../shell/Questions';

export function HistorySetting() {
  const { timeline } = useServices();
  const { attempt, say } = useMessages();
  const ask = useAsk();
  const count = useLiveQuery(() => timeline.list(), null, ['timeline']).data?.length;

  async function purge() {
    if (count === 0) return say({ title: 'There is no history to clear' });
    const confirmed = await ask({
      title: 'Clear snapshot history?',
      body: 'The timeline starts again from your next scan. Your files are not touched. This cannot be undone.',
      confirmLabel: 'Clear history',
    });
    if (!confirmed) return;
    await timeline.purge();
    say({ title: 'History cleared' });
  }

  return (
    <LinkRow
      look={{ icon: 'history', tone: 'purple' }}
      title="Clear snapshot history"
      detail={
        count === undefined
          ? undefined
          : `${countText(count, 'snapshot')}, kept for ${SNAPSHOT_DAYS} days`
      }
      onPress={() => attempt(purge)}
    />
  );
}
