import { Screen } from '../../shell/Screen';

export const PermissionsAuditScreen = () => <Screen title="Permissions audit">{null}</Screen>;
