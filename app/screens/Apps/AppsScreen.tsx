import { Screen } from '../../shell/Screen';

export const AppsScreen = () => (
  <Screen tab title="Apps">
    {null}
  </Screen>
);
