import { Screen } from '../../shell/Screen';

export const LockSettingsScreen = () => <Screen title="App lock">{null}</Screen>;
