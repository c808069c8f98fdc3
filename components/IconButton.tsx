import { View } from 'react-native';
import { themedStyles } from '../theme/themedStyles';
import { Icon } from './Icon';
import type { Action } from './PillButton';
import { Tappable } from './Tappable';

type Props = Required<Action> & {
  tile?: boolean;
  /** A dot that says that what the button opens is in use. */
  marked?: boolean;
};

export function IconButton({ label, icon, tile, marked, onPress }: Props) {
  const styles = useStyles();
  return (
    <Tappable
      aria-label={label}
      onPress={() => onPress()}
      style={[styles.button, tile && styles.tile]}
    >
      <Icon name={icon} tone={marked ? 'blue' : 'text'} />
      {marked && <View style={styles.dot} />}
    </Tappable>
  );
}

const useStyles = themedStyles(({ colours, radius }) => ({
  button: { alignItems: 'center' },
  tile: { backgroundColor: colours.track, borderRadius: radius.tile },
  dot: {
    position: 'absolute',
    top: 6,
    right: 4,
    width: 8,
    height: 8,
    borderRadius: radius.pill,
    backgroundColor: colours.blue,
  },
}));
