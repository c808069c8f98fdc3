import { View } from 'react-native';
import type { IconName } from '../theme/looks';
import { themedStyles } from '../theme/themedStyles';
import type { Tone } from '../theme/tokens';
import { IconTile } from './IconTile';
import { PillButton, type Action } from './PillButton';
import { Text } from './Text';

type Props = { icon: IconName; tone?: Tone; title: string; hint: string; action?: Action };

/** Stands where content would be: says why there is none, and what to do. */
export function Placeholder({ icon, tone = 'blue', title, hint, action }: Props) {
  const styles = useStyles();
  return (
    <View style={styles.box}>
      <IconTile round size={80} icon={icon} tone={tone} />
      <Text role="heading" variant="heading" centred style={styles.line}>
        {title}
      </Text>
      <Text tone="muted" centred style={styles.line}>
        {hint}
      </Text>
      {action && <PillButton {...action} style={styles.action} />}
    </View>
  );
}

const useStyles = themedStyles(({ space }) => ({
  box: {
    alignItems: 'center',
    gap: space.sm,
    paddingVertical: space.lg,
    paddingHorizontal: space.sm,
  },
  line: { maxWidth: '100%' },
  action: { minWidth: 160, marginTop: space.xxs },
}));
