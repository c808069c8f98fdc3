import { View, type ViewProps } from 'react-native';
import { useTheme } from 'styled-components/native';
import type { Theme } from '../theme/tokens';

type Props = ViewProps & {
  gap?: keyof Theme['space'];
  /** Pushes the children to both ends. */
  spread?: boolean;
  /** Lets children drop to the next line, as they must with large text. */
  wrap?: boolean;
};

export function Row({ gap = 'xs', spread, wrap, style, ...props }: Props) {
  const { space } = useTheme();
  return (
    <View
      {...props}
      style={[
        { flexDirection: 'row', alignItems: 'center', columnGap: space[gap] },
        spread && { justifyContent: 'space-between' },
        wrap && { flexWrap: 'wrap' },
        style,
      ]}
    />
  );
}
