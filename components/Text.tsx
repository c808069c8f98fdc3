import { Text as NativeText, type TextProps } from 'react-native';
import { useTheme } from 'styled-components/native';
import type { Tone } from '../theme/tokens';
import { TYPE } from '../theme/type';

type Props = TextProps & { variant?: keyof typeof TYPE; tone?: Tone; centred?: boolean };

export function Text({ variant = 'body', tone = 'text', centred, style, ...props }: Props) {
  const color = useTheme().colours[tone];
  return (
    <NativeText
      {...props}
      // Android's Text, unlike its View, does not read `aria-live`.
      accessibilityLiveRegion={props['aria-live'] === 'off' ? 'none' : props['aria-live']}
      style={[TYPE[variant], { color, flexShrink: 1 }, centred && { textAlign: 'center' }, style]}
    />
  );
}
