import { ActivityIndicator, View } from 'react-native';
import { useReducedMotion } from 'react-native-reanimated';
import { useTheme } from 'styled-components/native';
import { themedStyles } from '../theme/themedStyles';
import { Text } from './Text';

type Props = { label?: string };

export function Spinner({ label = 'Loading…' }: Props) {
  const styles = useStyles();
  const { colours } = useTheme();
  const still = useReducedMotion();
  return (
    <View role="status" style={styles.box}>
      {!still && <ActivityIndicator aria-hidden size="large" color={colours.blue} />}
      <Text tone="muted" centred>
        {label}
      </Text>
    </View>
  );
}

const useStyles = themedStyles(({ space }) => ({
  box: { alignItems: 'center', gap: space.sm, padding: space.xl },
}));
