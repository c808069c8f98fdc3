import { themedStyles } from '../theme/themedStyles';
import type { Tone } from '../theme/tokens';
import { Icon } from './Icon';
import type { Action } from './PillButton';
import { Tappable } from './Tappable';
import { Text } from './Text';

type Props = Action & { tone?: Tone; spoken?: string };

export function TextButton({ label, icon, tone = 'blue', spoken, onPress }: Props) {
  const styles = useStyles();
  return (
    <Tappable aria-label={spoken} onPress={() => onPress()} style={styles.button}>
      {icon && <Icon name={icon} tone={tone} size={18} />}
      <Text variant="label" tone={tone}>
        {label}
      </Text>
    </Tappable>
  );
}

const useStyles = themedStyles(({ space }) => ({
  button: { flexDirection: 'row', alignItems: 'center', gap: space.xxs, maxWidth: '100%' },
}));
