import { View } from 'react-native';
import { useTheme } from 'styled-components/native';
import type { IconName } from '../theme/looks';
import { themedStyles } from '../theme/themedStyles';
import { tint, type Tone } from '../theme/tokens';
import { Icon } from './Icon';
import type { Action } from './PillButton';
import { Row } from './Row';
import { Text } from './Text';
import { TextButton } from './TextButton';

type Props = { text: string; icon?: IconName; tone?: Tone; action?: Action };

/** A tinted line above a screen's content. A red one is announced. */
export function Notice({ text, icon = 'information-outline', tone = 'blue', action }: Props) {
  const styles = useStyles();
  const backgroundColor = tint(useTheme().colours[tone]);
  return (
    <View
      {...(tone === 'red' && { role: 'alert', 'aria-live': 'polite' })}
      style={[styles.box, { backgroundColor }]}
    >
      <Row gap="sm" style={styles.message}>
        <Icon name={icon} tone={tone} size={20} />
        <Text>{text}</Text>
      </Row>
      {action && <TextButton {...action} tone={tone} />}
    </View>
  );
}

const useStyles = themedStyles(({ radius, space }) => ({
  box: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    justifyContent: 'flex-end',
    columnGap: space.sm,
    borderRadius: radius.tile,
    paddingHorizontal: space.md,
  },
  message: { flexGrow: 1, flexShrink: 1, flexBasis: 180, paddingVertical: space.sm },
}));
