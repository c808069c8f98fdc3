import { useNavigation } from '@react-navigation/native';
import { Card } from '../../../components/Card';
import { Fact } from '../../../components/Fact';
import { Notice } from '../../../components/Notice';
import { PillButton } from '../../../components/PillButton';
import { Text } from '../../../components/Text';
import type { AutoCleanRun } from '../../../domain/autoClean';
import { dateTimeText } from '../../../domain/dates';
import { DAY_MS, HOUR_MS, MINUTE_MS } from '../../../domain/units';
import { countText, sizeText, tallyText } from '../../../domain/wording';

type Props = { run: AutoCleanRun | null };

function delayText(ms: number) {
  if (ms >= 2 * DAY_MS) return countText(Math.floor(ms / DAY_MS), 'day');
  if (ms >= HOUR_MS) return countText(Math.floor(ms / HOUR_MS), 'hour');
  return countText(Math.floor(ms / MINUTE_MS), 'minute');
}

export function LastRunCard({ run }: Props) {
  const navigation = useNavigation();
  if (!run)
    return (
      <Card>
        <Text tone="muted">Auto-clean has not run yet.</Text>
      </Card>
    );
  const moved = run.movedCount > 0;
  return (
    <Card>
      {run.problem ? <Notice tone="amber" icon="alert-outline" text={run.problem} /> : null}
      <Fact label="Ran" value={dateTimeText(run.lastRunAt)} />
      {run.delayMs >= MINUTE_MS && <Fact label="Delay" value={`${delayText(run.delayMs)} late`} />}
      <Fact
        label="Moved to the bin"
        value={moved ? tallyText({ count: run.movedCount, bytes: run.lastFreedBytes }) : 'Nothing'}
      />
      {run.leftCount > 0 && <Fact label="Left in place" value={countText(run.leftCount, 'file')} />}
      {run.purgedBytes > 0 && <Fact label="Freed from the bin" value={sizeText(run.purgedBytes)} />}
      {moved && (
        <PillButton
          kind="quiet"
          label="Open the recycle bin"
          onPress={() => navigation.navigate('RecycleBin')}
        />
      )}
    </Card>
  );
}
