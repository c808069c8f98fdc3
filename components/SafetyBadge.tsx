import { SAFETY_LABELS, type Safety } from '../domain/rating';
import { SAFETY_TONES } from '../theme/looks';
import { Badge } from './Badge';

type Props = { safety: Safety };

export const SafetyBadge = ({ safety }: Props) => (
  <Badge label={SAFETY_LABELS[safety]} tone={SAFETY_TONES[safety]} />
);
