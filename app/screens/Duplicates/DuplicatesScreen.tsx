import { Screen } from '../../shell/Screen';

export const DuplicatesScreen = () => <Screen title="Duplicates">{null}</Screen>;
