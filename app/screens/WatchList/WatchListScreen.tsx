import { Screen } from '../../shell/Screen';

export const WatchListScreen = () => <Screen title="Watch list">{null}</Screen>;
