import { range } from 'es-toolkit';
import { useState } from 'react';
import { View } from 'react-native';
import { Icon } from '../../../components/Icon';
import { Row } from '../../../components/Row';
import { Tappable } from '../../../components/Tappable';
import { Text } from '../../../components/Text';
import { isPin, MAX_PIN_DIGITS, MIN_PIN_DIGITS } from '../../../domain/lock';
import { explain } from '../../../domain/problem';
import { countText } from '../../../domain/wording';
import { themedStyles } from '../../../theme/themedStyles';

export type PinPadProps = {
  prompt: string;
  submitLabel: string;
  error?: string | null;
  disabled?: boolean;
  onSubmit(pin: string): Promise<unknown>;
};

const DIGIT_ROWS = ['123', '456', '789'];

/** The app's own keys, so that no keyboard app sees the PIN. */
export function PinPad({ prompt, submitLabel, error, disabled, onSubmit }: PinPadProps) {
  const styles = useStyles();
  const [pin, setPin] = useState('');
  const [failure, setFailure] = useState<string | null>(null);

  function submit() {
    setPin('');
    setFailure(null);
    onSubmit(pin).catch((cause: unknown) => setFailure(explain(cause)));
  }

  const digitKey = (digit: string) => (
    <Tappable
      key={digit}
      disabled={disabled}
      onPress={() => setPin((typed) => (typed + digit).slice(0, MAX_PIN_DIGITS))}
      style={[styles.key, styles.digit]}
    >
      <Text variant="heading">{digit}</Text>
    </Tappable>
  );

  return (
    <View style={styles.pad}>
      <Text tone="muted" centred>
        {prompt}
      </Text>
      <Row
        accessible
        role="img"
        aria-label={`${countText(pin.length, 'digit')} entered`}
        aria-live="polite"
        gap="sm"
        style={styles.dots}
      >
        {range(Math.max(MIN_PIN_DIGITS, pin.length)).map((at) => (
          <View key={at} style={[styles.dot, at < pin.length && styles.filled]} />
        ))}
      </Row>
      <Text role="alert" aria-live="polite" tone="red" centred style={styles.error}>
        {failure ?? error}
      </Text>
      {DIGIT_ROWS.map((digits) => (
        <Row key={digits} gap="sm">
          {[...digits].map(digitKey)}
        </Row>
      ))}
      <Row gap="sm">
        <Tappable
          aria-label="Delete last digit"
          disabled={disabled || pin === ''}
          onPress={() => setPin(pin.slice(0, -1))}
          style={styles.key}
        >
          <Icon name="backspace-outline" />
        </Tappable>
        {digitKey('0')}
        <Tappable
          aria-label={submitLabel}
          disabled={disabled || !isPin(pin)}
          onPress={submit}
          style={[styles.key, styles.filled]}
        >
          <Icon name="arrow-right" tone="onAccent" />
        </Tappable>
      </Row>
    </View>
  );
}

const useStyles = themedStyles(({ colours, radius, space }) => ({
  pad: { width: '100%', maxWidth: 300, alignSelf: 'center', gap: space.sm },
  dots: { justifyContent: 'center', paddingTop: space.xs },
  dot: {
    width: 16,
    height: 16,
    borderRadius: radius.pill,
    borderWidth: 2,
    borderColor: colours.grey,
  },
  filled: { borderColor: colours.blue, backgroundColor: colours.blue },
  // Its line is kept free, so that the keys do not move under a finger.
  error: { minHeight: space.gutter },
  key: { flex: 1, minHeight: 60, alignItems: 'center', borderRadius: radius.pill },
  digit: { backgroundColor: colours.track },
}));
