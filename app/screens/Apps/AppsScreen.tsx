import type { BottomTabScreenProps } from '@react-navigation/bottom-tabs';
import { sumBy } from 'es-toolkit';
import { CardList } from '../../../components/CardList';
import { Choices, type Choice } from '../../../components/Choices';
import { Notice } from '../../../components/Notice';
import { Placeholder } from '../../../components/Placeholder';
import { Text } from '../../../components/Text';
import { appTotalBytes, sortApps, type AppSort } from '../../../domain/apps';
import { tallyText } from '../../../domain/wording';
import { useGrants } from '../../hooks/useGrants';
import { useLiveQuery } from '../../hooks/useLiveQuery';
import type { TabRoutes } from '../../navigation/routes';
import { Pending } from '../../shell/Pending';
import { Screen } from '../../shell/Screen';
import { AppRow } from './AppRow';

type Props = BottomTabScreenProps<TabRoutes, 'Apps'>;

const SORTS: Choice<AppSort>[] = [
  { value: 'largest', label: 'Largest' },
  { value: 'unused', label: 'Longest unused' },
  { value: 'cache', label: 'Most cache' },
];

export function AppsScreen({ navigation, route }: Props) {
  const { grants, request } = useGrants();
  const query = useLiveQuery(
    async ({ apps, device }) => ({ apps: await apps.list(), now: device.clock.now() }),
    null,
    ['device'],
  );
  const { apps = [], now = 0 } = query.data ?? {};
  const sort = route.params?.sort ?? 'largest';

  const header = (
    <>
      {grants?.usage === false && (
        <>
          <Notice
            tone="amber"
            icon="eye-off-outline"
            text="Data, cache and last use need usage access."
            action={{ label: 'Grant', onPress: () => request('requestUsage') }}
          />
          <Text variant="caption" tone="muted">
            If Android greys that switch out, open Unstow’s app info and choose “Allow restricted
            settings” from its menu.
          </Text>
        </>
      )}
      {apps.length > 0 && (
        <>
          <Choices
            layout="fill"
            label="Sort apps"
            choices={SORTS}
            value={sort}
            onChange={(chosen) => navigation.setParams({ sort: chosen })}
          />
          <Text variant="caption" tone="muted">
            Tap an app to clear its cache or uninstall it.
          </Text>
        </>
      )}
    </>
  );

  return (
    <Screen
      tab
      title="Apps"
      subtitle={
        query.data && tallyText({ count: apps.length, bytes: sumBy(apps, appTotalBytes) }, 'app')
      }
    >
      <CardList
        items={sortApps(apps, sort)}
        keyOf={({ packageId }) => packageId}
        renderItem={(app) => <AppRow app={app} now={now} />}
        header={header}
        empty={
          query.data ? (
            <Placeholder
              icon="apps"
              title="No apps to show"
              hint="Android lists no app that takes up your space."
            />
          ) : (
            <Pending query={query} />
          )
        }
      />
    </Screen>
  );
}
