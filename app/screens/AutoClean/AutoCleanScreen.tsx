import { Card } from '../../../components/Card';
import { Notice } from '../../../components/Notice';
import { ScrollPage } from '../../../components/ScrollPage';
import { SectionTitle } from '../../../components/SectionTitle';
import { SwitchRow } from '../../../components/SwitchRow';
import type { AutoCleanChoices } from '../../../domain/autoClean';
import { MIN_UNATTENDED_DAYS } from '../../../domain/bin/terms';
import { useAppSelector } from '../../../store';
import { useGrants } from '../../hooks/useGrants';
import { useLiveQuery } from '../../hooks/useLiveQuery';
import { useMessages } from '../../hooks/useMessages';
import { useServices } from '../../hooks/useServices';
import { Pending } from '../../shell/Pending';
import { Screen } from '../../shell/Screen';
import { LastRunCard } from './LastRunCard';
import { RuleRow } from './RuleRow';
import { ScheduleCard } from './ScheduleCard';

export function AutoCleanScreen() {
  const { autoClean, device } = useServices();
  const { attempt } = useMessages();
  const { grants, request } = useGrants();
  const retention = useAppSelector(({ preferences }) => preferences.retentionDays);
  const query = useLiveQuery(
    async () => ({
      config: await autoClean.config(),
      lastRun: await autoClean.lastRun(),
      now: device.clock.now(),
    }),
    null,
    ['autoClean', 'device'],
  );
  const choose = (choices: Partial<AutoCleanChoices>) => attempt(() => autoClean.choose(choices));
  const { data } = query;

  return (
    <Screen title="Auto-clean" subtitle={data && (data.config.enabled ? 'On' : 'Off')}>
      {data ? (
        <ScrollPage>
          {grants && grants.storage !== 'all' && (
            <Notice
              tone="amber"
              icon="folder-lock-outline"
              text="Auto-clean cannot run without all-files access."
              action={{ label: 'Grant', onPress: () => request('requestAllFiles') }}
            />
          )}
          <Card>
            <SwitchRow
              look={{ icon: 'broom', tone: 'green' }}
              title="Clean on a schedule"
              detail={`Safe files move to the bin, and stay there for ${retention === 'off' ? MIN_UNATTENDED_DAYS : retention} days.`}
              value={data.config.enabled}
              onChange={(enabled) => choose({ enabled })}
            />
          </Card>
          <SectionTitle>Schedule</SectionTitle>
          <ScheduleCard config={data.config} now={data.now} onChoose={choose} />
          <SectionTitle>Rules</SectionTitle>
          <Card>
            <RuleRow
              checked
              title="Safe recommendations only"
              detail="Always on. Review and Caution files wait for you."
            />
            <RuleRow
              title="Empty the bin of expired items"
              detail="They also go whenever you open Unstow."
              checked={data.config.purgeExpired}
              onChange={(purgeExpired) => choose({ purgeExpired })}
            />
          </Card>
          <SectionTitle>Last run</SectionTitle>
          <LastRunCard run={data.lastRun} />
        </ScrollPage>
      ) : (
        <ScrollPage>
          <Pending query={query} />
        </ScrollPage>
      )}
    </Screen>
  );
}
