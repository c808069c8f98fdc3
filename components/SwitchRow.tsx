import { View } from 'react-native';
import { themedStyles } from '../theme/themedStyles';
import { Caption, type CaptionProps } from './Caption';
import { Tappable } from './Tappable';

type Props = CaptionProps & { value: boolean; disabled?: boolean; onChange(value: boolean): void };

/** The whole row is the switch, since the platform's own is smaller than a thumb. */
export function SwitchRow({ value, disabled, onChange, ...caption }: Props) {
  const styles = useStyles();
  return (
    <Tappable
      role="switch"
      aria-checked={value}
      disabled={disabled}
      onPress={() => onChange(!value)}
      style={styles.row}
    >
      <Caption {...caption} />
      <View style={[styles.track, value && styles.trackOn]}>
        <View style={[styles.thumb, value && styles.thumbOn]} />
      </View>
    </Tappable>
  );
}

const useStyles = themedStyles(({ colours, radius, space }) => ({
  row: { flexDirection: 'row', alignItems: 'center', gap: space.sm },
  track: {
    width: 52,
    padding: 2,
    borderWidth: 2,
    borderRadius: radius.pill,
    borderColor: colours.grey,
    backgroundColor: colours.track,
  },
  trackOn: { alignItems: 'flex-end', borderColor: colours.blue, backgroundColor: colours.blue },
  thumb: { width: 24, height: 24, borderRadius: radius.pill, backgroundColor: colours.grey },
  thumbOn: { backgroundColor: colours.onAccent },
}));
