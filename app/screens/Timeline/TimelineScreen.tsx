import { useState } from 'react';
import { Choices, type Choice } from '../../../components/Choices';
import { Placeholder } from '../../../components/Placeholder';
import { Rise } from '../../../components/Rise';
import { ScrollPage } from '../../../components/ScrollPage';
import { snapshotsIn, type Period } from '../../../domain/timeline';
import { useLiveQuery } from '../../hooks/useLiveQuery';
import { Pending } from '../../shell/Pending';
import { Screen } from '../../shell/Screen';
import { TrendCard } from './TrendCard';

const PERIODS: Choice<Period>[] = [
  { value: 'week', label: 'Week' },
  { value: 'month', label: 'Month' },
  { value: 'year', label: 'Year' },
];

export function TimelineScreen() {
  const [period, setPeriod] = useState<Period>('month');
  const query = useLiveQuery(
    async ({ timeline, device }) => ({ all: await timeline.list(), now: device.clock.now() }),
    null,
    ['timeline', 'device'],
  );
  const { all = [], now = 0 } = query.data ?? {};
  const snapshots = snapshotsIn(period, all, now);

  return (
    <Screen title="Timeline" subtitle="Space used on internal storage">
      <ScrollPage>
        <Choices
          layout="fill"
          label="Period"
          choices={PERIODS}
          value={period}
          onChange={setPeriod}
        />
        {!query.data ? (
          <Pending query={query} />
        ) : snapshots.length < 2 ? (
          <Placeholder
            icon="chart-line"
            title="Scan again later to see a trend."
            hint={
              all.length < 2
                ? 'Each day that you scan adds a point. A line needs two.'
                : `You scanned on fewer than two days in the past ${period}.`
            }
          />
        ) : (
          <Rise key={period}>
            <TrendCard snapshots={snapshots} period={period} now={now} />
          </Rise>
        )}
      </ScrollPage>
    </Screen>
  );
}
