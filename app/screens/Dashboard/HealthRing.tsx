import { StyleSheet, View } from 'react-native';
import Svg, { Circle, Defs, LinearGradient, Stop } from 'react-native-svg';
import { useTheme } from 'styled-components/native';
import { Text } from '../../../components/Text';
import { healthLabel, type HealthLabel } from '../../../domain/health';
import type { Tone } from '../../../theme/tokens';

type Props = { score: number };

const LOOKS: Record<HealthLabel, { tone: Tone; from: string; to: string }> = {
  Healthy: { tone: 'green', from: '#34D399', to: '#059669' },
  Fair: { tone: 'blue', from: '#5AC8FA', to: '#0A84FF' },
  Warning: { tone: 'amber', from: '#FBBF24', to: '#F97316' },
  Critical: { tone: 'red', from: '#FB7185', to: '#DC2626' },
};

const RADIUS = 45;
const LENGTH = 2 * Math.PI * RADIUS;
const RING = { cx: 50, cy: 50, r: RADIUS, fill: 'none', strokeWidth: 10 };

export function HealthRing({ score }: Props) {
  const { colours } = useTheme();
  const label = healthLabel(score);
  const { tone, from, to } = LOOKS[label];
  return (
    <View
      accessible
      role="img"
      aria-label={`Storage health ${score} of 100, ${label}`}
      style={styles.box}
    >
      <Svg viewBox="0 0 100 100" style={StyleSheet.absoluteFill}>
        <Defs>
          <LinearGradient id="health" x1="1" y1="0.5" x2="0" y2="1">
            <Stop offset="0" stopColor={from} />
            <Stop offset="1" stopColor={to} />
          </LinearGradient>
        </Defs>
        <Circle {...RING} stroke={colours.track} />
        <Circle
          {...RING}
          stroke="url(#health)"
          strokeLinecap="round"
          strokeDasharray={[(LENGTH * score) / 100, LENGTH]}
          transform="rotate(-90 50 50)"
        />
      </Svg>
      <View style={styles.words}>
        <Text variant="display">{score}</Text>
        <Text variant="tag" tone={tone}>
          {label}
        </Text>
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  // It grows with the text, so that large type stays inside the ring.
  box: { minWidth: 128, minHeight: 128, justifyContent: 'center' },
  words: { alignItems: 'center', padding: 32 },
});
