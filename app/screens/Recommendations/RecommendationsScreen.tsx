import { Screen } from '../../shell/Screen';

export const RecommendationsScreen = () => (
  <Screen tab title="Recommendations">
    {null}
  </Screen>
);
