import { Screen } from '../../shell/Screen';

export const AutoCleanScreen = () => <Screen title="Auto-clean">{null}</Screen>;
