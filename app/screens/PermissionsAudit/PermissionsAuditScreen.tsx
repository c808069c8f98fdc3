import { Caption } from '../../../components/Caption';
import { Card } from '../../../components/Card';
import { ScrollPage } from '../../../components/ScrollPage';
import { SectionTitle } from '../../../components/SectionTitle';
import { PERMISSIONS, type DeclaredPermission } from '../../../domain/permissions';
import { useGrants, type GrantRequest } from '../../hooks/useGrants';
import { useLiveQuery } from '../../hooks/useLiveQuery';
import { Pending } from '../../shell/Pending';
import { Screen } from '../../shell/Screen';
import { PermissionCard } from './PermissionCard';

const NAMES = PERMISSIONS.map(({ name }) => name);

const SETTINGS_PAGES: Record<DeclaredPermission['settings'], GrantRequest> = {
  allFiles: 'requestAllFiles',
  usage: 'requestUsage',
  app: 'openOwnSettings',
};

export function PermissionsAuditScreen() {
  const { request } = useGrants();
  const query = useLiveQuery(({ device }) => device.permissions.check(NAMES), null, ['device']);
  const granted = query.data;
  return (
    <Screen
      title="Permissions audit"
      subtitle={
        granted && `${NAMES.filter((name) => granted[name]).length} of ${NAMES.length} granted`
      }
    >
      <ScrollPage>
        <Card>
          <Caption
            look={{ icon: 'wifi-off', tone: 'green' }}
            title="Unstow has no network permission"
            detail="Android does not let it go online, so nothing that it sees can leave this phone."
          />
        </Card>
        <SectionTitle>All that it can ask for</SectionTitle>
        {granted ? (
          PERMISSIONS.map((permission) => (
            <PermissionCard
              key={permission.name}
              permission={permission}
              granted={granted[permission.name] === true}
              onOpenSettings={() => request(SETTINGS_PAGES[permission.settings])}
            />
          ))
        ) : (
          <Pending query={query} />
        )}
      </ScrollPage>
    </Screen>
  );
}
