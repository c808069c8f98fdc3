import { Screen } from '../../shell/Screen';

export const ReviewScreen = () => <Screen title="Review">{null}</Screen>;
