import { scaleLinear } from 'd3-scale';
import { area } from 'd3-shape';
import dayjs from 'dayjs';
import { range } from 'es-toolkit';
import { useState } from 'react';
import { View } from 'react-native';
import { Circle, Line, Path, Svg } from 'react-native-svg';
import { useTheme } from 'styled-components/native';
import { Row } from '../../../components/Row';
import { Text } from '../../../components/Text';
import {
  dayOf,
  PERIOD_DAYS,
  startOfDay,
  type Period,
  type Snapshot,
} from '../../../domain/timeline';
import { sizeText } from '../../../domain/wording';
import { themedStyles } from '../../../theme/themedStyles';
import { tint } from '../../../theme/tokens';

export type UsageChartProps = { snapshots: Snapshot[]; period: Period; now: number };

const HEIGHT = 260;
const DOT = 4;
/** With more points than this, only the last gets a dot. */
const MOST_DOTS = 14;
/** Sizes show three digits, so on a narrower axis two labels would read the same. */
const MARGIN = 0.02;

const DATE_AXES: Record<Period, { steps: number; format(day: dayjs.Dayjs): string }> = {
  week: { steps: 7, format: (day) => day.format('dd').charAt(0) },
  month: { steps: 2, format: (day) => day.format('D MMM') },
  year: { steps: 2, format: (day) => day.format('MMM ’YY') },
};

export function UsageChart({ snapshots, period, now }: UsageChartProps) {
  const styles = useStyles();
  const { colours } = useTheme();
  const [width, setWidth] = useState(0);

  const { steps, format } = DATE_AXES[period];
  const dayAt = (step: number) => startOfDay(dayOf(now, PERIOD_DAYS[period] * (1 - step / steps)));
  const x = scaleLinear([dayAt(0), dayAt(steps)], [DOT, width - DOT]);

  const used = snapshots.map(({ usedBytes }) => usedBytes);
  const sizes = scaleLinear()
    .domain([Math.min(...used) * (1 - MARGIN), Math.max(...used) * (1 + MARGIN)])
    .nice(4);
  const ticks = sizes.ticks(4);
  // Each label is centred in an equal share of the height, and its line must meet it there.
  const inset = HEIGHT / ticks.length / 2;
  const y = sizes.copy().range([HEIGHT - inset, inset]);

  const points = snapshots.map(({ day, usedBytes }): [number, number] => [
    x(startOfDay(day)),
    y(usedBytes),
  ]);
  const shape = area().y0(HEIGHT - inset);

  return (
    <View style={styles.chart}>
      <View style={styles.sizeAxis}>
        {ticks.map((bytes) => (
          <View key={bytes} style={styles.sizeLabel}>
            <Text variant="caption" tone="muted">
              {sizeText(bytes)}
            </Text>
          </View>
        ))}
      </View>
      <View style={styles.plot} onLayout={({ nativeEvent }) => setWidth(nativeEvent.layout.width)}>
        <Svg width={width} height={HEIGHT}>
          {ticks.map((bytes) => (
            <Line key={bytes} x2={width} y1={y(bytes)} y2={y(bytes)} stroke={colours.track} />
          ))}
          <Path d={shape(points) ?? ''} fill={tint(colours.blue)} />
          <Path
            d={shape.lineY1()(points) ?? ''}
            fill="none"
            stroke={colours.blue}
            strokeWidth={2.5}
            strokeLinejoin="round"
            strokeLinecap="round"
          />
          {points.slice(points.length > MOST_DOTS ? -1 : 0).map(([cx, cy], at) => (
            <Circle key={at} cx={cx} cy={cy} r={DOT} fill={colours.blue} />
          ))}
        </Svg>
        <Row spread style={styles.dateAxis}>
          {range(steps + 1).map((step) => (
            <Text key={step} variant="caption" tone="muted" centred>
              {format(dayjs(dayAt(step)))}
            </Text>
          ))}
        </Row>
      </View>
    </View>
  );
}

const useStyles = themedStyles(({ space }) => ({
  chart: { flexDirection: 'row', gap: space.xs, paddingBottom: space.xs },
  sizeAxis: { height: HEIGHT, flexDirection: 'column-reverse', alignItems: 'flex-end' },
  sizeLabel: { flex: 1, justifyContent: 'center' },
  plot: { flex: 1 },
  dateAxis: { columnGap: 0, marginTop: -space.sm },
}));
