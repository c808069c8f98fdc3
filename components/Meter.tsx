import { clamp } from 'es-toolkit';
import { View } from 'react-native';
import { useTheme } from 'styled-components/native';
import { themedStyles } from '../theme/themedStyles';
import type { Tone } from '../theme/tokens';

type Props = {
  /** From 0 to 1. Nearby text must give the figure, since the bar is not spoken. */
  share: number;
  tone?: Tone;
};

export function Meter({ share, tone = 'blue' }: Props) {
  const styles = useStyles();
  const backgroundColor = useTheme().colours[tone];
  return (
    <View style={styles.track}>
      <View
        style={[styles.fill, { backgroundColor, width: `${clamp(share || 0, 0, 1) * 100}%` }]}
      />
    </View>
  );
}

const useStyles = themedStyles(({ colours, radius }) => ({
  track: { height: 4, borderRadius: radius.pill, backgroundColor: colours.track },
  fill: { height: 4, minWidth: 4, borderRadius: radius.pill },
}));
