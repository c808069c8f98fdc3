import { View } from 'react-native';
import { Card } from '../../../components/Card';
import { Fact } from '../../../components/Fact';
import { Text } from '../../../components/Text';
import { dateText } from '../../../domain/dates';
import { startOfDay, type Snapshot } from '../../../domain/timeline';
import { sizeText } from '../../../domain/wording';
import { UsageChart, type UsageChartProps } from './UsageChart';

const changeText = (bytes: number) =>
  bytes === 0 ? 'No change' : `${bytes > 0 ? 'Up' : 'Down'} ${sizeText(Math.abs(bytes))}`;

const pointText = ({ usedBytes, day }: Snapshot) =>
  `${sizeText(usedBytes)} on ${dateText(startOfDay(day))}`;

export function TrendCard(chart: UsageChartProps) {
  const [first, last] = [chart.snapshots[0], chart.snapshots.at(-1)];
  if (!first || !last) return null;
  const change = changeText(last.usedBytes - first.usedBytes);
  return (
    <Card>
      <View accessible>
        <Text variant="heading">{change}</Text>
        <Text variant="caption" tone="muted">
          since {dateText(startOfDay(first.day))}
        </Text>
      </View>
      <View
        accessible
        role="img"
        aria-label={`Line chart of used space over the past ${chart.period}: from ${pointText(first)} to ${pointText(last)}. ${change}.`}
      >
        <UsageChart {...chart} />
      </View>
      <Fact
        label="Used at last scan"
        value={`${sizeText(last.usedBytes)} of ${sizeText(last.totalBytes)}`}
      />
      <Fact label="Free at last scan" value={sizeText(last.totalBytes - last.usedBytes)} />
    </Card>
  );
}
