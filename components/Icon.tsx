import MaterialCommunityIcons from '@expo/vector-icons/MaterialCommunityIcons';
import { useTheme } from 'styled-components/native';
import type { IconName } from '../theme/looks';
import type { Tone } from '../theme/tokens';

type Props = { name: IconName; tone?: Tone; size?: number };

/** Always decoration: the control around it carries the label. */
export function Icon({ name, tone = 'text', size = 24 }: Props) {
  return (
    <MaterialCommunityIcons aria-hidden name={name} size={size} color={useTheme().colours[tone]} />
  );
}
