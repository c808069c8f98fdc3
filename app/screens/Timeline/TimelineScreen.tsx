import { Screen } from '../../shell/Screen';

export const TimelineScreen = () => <Screen title="Timeline">{null}</Screen>;
