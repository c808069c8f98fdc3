import { useState } from 'react';
import type { StyleProp, ViewStyle } from 'react-native';
import { useTheme } from 'styled-components/native';
import type { IconName } from '../theme/looks';
import { themedStyles } from '../theme/themedStyles';
import type { Tone } from '../theme/tokens';
import { Icon } from './Icon';
import { Tappable } from './Tappable';
import { Text } from './Text';

const KINDS = {
  primary: { fill: 'blue', tone: 'onAccent' },
  danger: { fill: 'red', tone: 'onAccent' },
  quiet: { fill: 'track', tone: 'text' },
  quietDanger: { fill: 'track', tone: 'red' },
} satisfies Record<string, { fill: Tone; tone: Tone }>;

export interface Action {
  label: string;
  icon?: IconName;
  onPress(): unknown;
}

type Props = Action & {
  kind?: keyof typeof KINDS;
  disabled?: boolean;
  /** Stays disabled until the promise from `onPress` settles, so a second tap cannot start the work again. */
  waits?: boolean;
  style?: StyleProp<ViewStyle>;
};

export function PillButton({
  label,
  icon,
  kind = 'primary',
  style,
  onPress,
  disabled,
  waits,
}: Props) {
  const styles = useStyles();
  const { fill, tone } = KINDS[kind];
  const backgroundColor = useTheme().colours[fill];
  const [working, setWorking] = useState(false);
  function press() {
    const work = onPress();
    if (!waits) return;
    setWorking(true);
    void Promise.resolve(work).finally(() => setWorking(false));
  }
  return (
    <Tappable
      disabled={disabled || working}
      onPress={press}
      style={[styles.pill, { backgroundColor }, style]}
    >
      {icon && <Icon name={icon} tone={tone} size={20} />}
      <Text variant="label" tone={tone} centred>
        {label}
      </Text>
    </Tappable>
  );
}

const useStyles = themedStyles(({ radius, space }) => ({
  pill: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: space.xs,
    maxWidth: '100%',
    borderRadius: radius.pill,
    paddingHorizontal: space.gutter,
    paddingVertical: space.xs,
  },
}));
