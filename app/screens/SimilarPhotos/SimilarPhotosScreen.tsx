import { Screen } from '../../shell/Screen';

export const SimilarPhotosScreen = () => <Screen title="Similar photos">{null}</Screen>;
