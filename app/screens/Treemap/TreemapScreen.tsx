import { Screen } from '../../shell/Screen';

export const TreemapScreen = () => <Screen title="Treemap">{null}</Screen>;
