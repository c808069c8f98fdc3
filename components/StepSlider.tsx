import Slider from '@react-native-community/slider';
import { View } from 'react-native';
import { useTheme } from 'styled-components/native';
import { themedStyles } from '../theme/themedStyles';
import { IconButton } from './IconButton';
import { Row } from './Row';
import { Text } from './Text';

type Props = {
  label: string;
  /** In rising order, and spaced evenly on the track whatever their values. */
  steps: number[];
  unit: string;
  value: number;
  onChange(value: number): void;
};

export function StepSlider({ label, steps, unit, value, onChange }: Props) {
  const styles = useStyles();
  const { colours } = useTheme();
  // Counted from 1, because the slider takes 0 for "no value".
  const position = steps.findIndex((step) => step >= value) + 1;
  const moveTo = (next: number) => onChange(steps[next - 1] ?? value);
  return (
    <View>
      <Row spread wrap>
        <Text>{label}</Text>
        <Text variant="label" tone="blue" aria-live="polite">{`${value} ${unit}`}</Text>
      </Row>
      <View style={styles.controls}>
        <IconButton icon="minus" label="Smaller" onPress={() => moveTo(position - 1)} />
        <Slider
          accessibilityLabel={`${label} ${value} ${unit}`}
          aria-valuemin={1}
          aria-valuemax={steps.length}
          aria-valuenow={position}
          minimumValue={1}
          maximumValue={steps.length}
          step={1}
          value={position}
          onValueChange={moveTo}
          minimumTrackTintColor={colours.blue}
          maximumTrackTintColor={`${colours.grey}55`}
          thumbTintColor={colours.blue}
          style={styles.slider}
        />
        <IconButton icon="plus" label="Larger" onPress={() => moveTo(position + 1)} />
      </View>
    </View>
  );
}

const useStyles = themedStyles(({ space, touch }) => ({
  controls: { flexDirection: 'row', marginHorizontal: -space.sm, marginBottom: -space.xs },
  slider: { flex: 1, height: touch },
}));
