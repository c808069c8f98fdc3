import { View } from 'react-native';
import { useTheme } from 'styled-components/native';
import type { Look } from '../theme/looks';
import { tint } from '../theme/tokens';
import { Icon } from './Icon';

type Props = Look & { size?: number; round?: boolean };

export function IconTile({ icon, tone, size = 48, round }: Props) {
  const { colours, radius } = useTheme();
  return (
    <View
      style={{
        width: size,
        height: size,
        borderRadius: round ? radius.pill : radius.tile,
        backgroundColor: tint(colours[tone]),
        alignItems: 'center',
        justifyContent: 'center',
      }}
    >
      <Icon name={icon} tone={tone} size={Math.max(24, size * 0.45)} />
    </View>
  );
}
