import { usePreventRemove } from '@react-navigation/native';
import { useState } from 'react';
import { CardList } from '../../../components/CardList';
import { Notice } from '../../../components/Notice';
import { PillButton } from '../../../components/PillButton';
import { Placeholder } from '../../../components/Placeholder';
import { WATCH_INTERVAL_HOURS } from '../../../domain/watch';
import { countText } from '../../../domain/wording';
import { useGrants } from '../../hooks/useGrants';
import { useLiveQuery } from '../../hooks/useLiveQuery';
import { Pending } from '../../shell/Pending';
import { Screen } from '../../shell/Screen';
import { FolderPicker } from './FolderPicker';
import { LimitSheet, type LimitTarget } from './LimitSheet';
import { WatchCard } from './WatchCard';

const ACCESS_NOTICES = {
  none: 'Without storage access, folders cannot be measured.',
  media: 'Without all-files access, only photos, videos and audio are counted.',
};

export function WatchListScreen() {
  const { grants, request } = useGrants();
  const query = useLiveQuery(
    async ({ watch, device }) => ({ watched: await watch.list(), now: device.clock.now() }),
    null,
    ['watch'],
  );
  const measuring = useLiveQuery(({ watch }) => watch.check(), null, ['device', 'bin']);
  const [picking, setPicking] = useState(false);
  const [editing, setEditing] = useState<LimitTarget | null>(null);
  usePreventRemove(picking, () => setPicking(false));

  const { watched = [], now = 0 } = query.data ?? {};
  const hasAny = watched.length > 0;
  const add = { label: 'Add folder', icon: 'plus', onPress: () => setPicking(true) } as const;

  const notices = grants && hasAny && (
    <>
      {measuring.error ? (
        <Notice
          tone="red"
          text={measuring.error}
          action={{ label: 'Try again', onPress: measuring.retry }}
        />
      ) : null}
      {grants.storage !== 'all' && (
        <Notice
          tone="amber"
          icon="folder-lock-outline"
          text={ACCESS_NOTICES[grants.storage]}
          action={{ label: 'Grant', onPress: () => request('requestAllFiles') }}
        />
      )}
      {!grants.notifications && (
        <Notice
          tone="amber"
          icon="bell-off-outline"
          text="Notifications are off, so a folder over its limit shows only here."
          action={{ label: 'Allow', onPress: () => request('requestNotifications') }}
        />
      )}
    </>
  );

  return (
    <>
      {picking ? (
        <FolderPicker onPick={setEditing} />
      ) : (
        <Screen
          title="Watch list"
          subtitle={
            hasAny
              ? `${countText(watched.length, 'folder')} · checked about every ${WATCH_INTERVAL_HOURS} hours`
              : undefined
          }
          footer={hasAny && <PillButton {...add} />}
        >
          <CardList
            items={watched}
            keyOf={({ path }) => path}
            renderItem={(folder) => (
              <WatchCard folder={folder} now={now} onEdit={() => setEditing(folder)} />
            )}
            header={notices}
            empty={
              query.data ? (
                <Placeholder
                  icon="folder-eye-outline"
                  title="No folders watched"
                  hint="Give a folder a limit, and Unstow tells you when it grows past it."
                  action={add}
                />
              ) : (
                <Pending query={query} />
              )
            }
          />
        </Screen>
      )}
      {editing && (
        <LimitSheet
          target={editing}
          limitBytes={watched.find(({ path }) => path === editing.path)?.limitBytes}
          onClose={(saved) => {
            setEditing(null);
            if (saved) setPicking(false);
          }}
        />
      )}
    </>
  );
}
