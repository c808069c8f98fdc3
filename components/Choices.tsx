import { ScrollView, View } from 'react-native';
import { themedStyles } from '../theme/themedStyles';
import { tint } from '../theme/tokens';
import { Tappable } from './Tappable';
import { Text } from './Text';

export interface Choice<Value> {
  value: Value;
  label: string;
}

type Props<Value> = {
  /** What is being chosen, for the screen reader. */
  label: string;
  choices: readonly Choice<Value>[];
  value: Value;
  onChange(value: Value): void;
  /** `fill` shares a line between the pills, and `scroll` runs them off the page's edge. */
  layout?: 'wrap' | 'fill' | 'scroll';
};

/** Pills of which exactly one is chosen. */
export function Choices<Value>({ label, choices, value, onChange, layout = 'wrap' }: Props<Value>) {
  const styles = useStyles();
  const pills = (
    <View
      // Android flattens a layout-only View, which would drop its role and label.
      collapsable={false}
      role="radiogroup"
      aria-label={label}
      style={[styles.group, layout !== 'scroll' && styles.wrapping]}
    >
      {choices.map((choice) => {
        const chosen = choice.value === value;
        return (
          <Tappable
            key={String(choice.value)}
            role="radio"
            aria-checked={chosen}
            onPress={() => onChange(choice.value)}
            style={[styles.pill, layout === 'fill' && styles.filling, chosen && styles.chosen]}
          >
            <Text variant="label" tone={chosen ? 'blue' : 'text'} centred>
              {choice.label}
            </Text>
          </Tappable>
        );
      })}
    </View>
  );
  if (layout !== 'scroll') return pills;
  return (
    <ScrollView
      horizontal
      showsHorizontalScrollIndicator={false}
      keyboardShouldPersistTaps="handled"
      style={styles.bleed}
      contentContainerStyle={styles.inset}
    >
      {pills}
    </ScrollView>
  );
}

const useStyles = themedStyles(({ colours, radius, space }) => ({
  group: { flexDirection: 'row', gap: space.xs },
  wrapping: { flexWrap: 'wrap' },
  bleed: { marginHorizontal: -space.gutter, flexGrow: 0 },
  inset: { paddingHorizontal: space.gutter },
  pill: {
    flexShrink: 1,
    paddingHorizontal: space.md,
    borderRadius: radius.pill,
    borderWidth: 1,
    borderColor: colours.track,
    backgroundColor: colours.card,
  },
  filling: { flexGrow: 1, paddingHorizontal: space.xs },
  chosen: { borderColor: colours.blue, backgroundColor: tint(colours.blue) },
}));
