import { View } from 'react-native';
import { useTheme } from 'styled-components/native';
import { themedStyles } from '../theme/themedStyles';
import { tint, type Tone } from '../theme/tokens';
import { Text } from './Text';

type Props = { label: string; tone: Tone };

export function Badge({ label, tone }: Props) {
  const styles = useStyles();
  const backgroundColor = tint(useTheme().colours[tone]);
  return (
    <View style={[styles.badge, { backgroundColor }]}>
      <Text variant="tag" tone={tone}>
        {label}
      </Text>
    </View>
  );
}

const useStyles = themedStyles(({ radius, space }) => ({
  badge: {
    maxWidth: '100%',
    borderRadius: radius.tile,
    paddingHorizontal: space.xs,
    paddingVertical: 2,
  },
}));
