import { Caption } from '../../../components/Caption';
import { Card } from '../../../components/Card';
import { Choices } from '../../../components/Choices';
import { Fact } from '../../../components/Fact';
import { Text } from '../../../components/Text';
import { UNDO_MS } from '../../../domain/bin/terms';
import { RETENTION_CHOICES } from '../../../domain/preferences';
import { SECOND_MS } from '../../../domain/units';
import { useAppDispatch, useAppSelector } from '../../../store';
import { preferencesChanged } from '../../../store/preferences';

const CHOICES = RETENTION_CHOICES.map((value) => ({
  value,
  label: value === 'off' ? 'Off' : `${value} days`,
}));

export function RetentionSetting() {
  const dispatch = useAppDispatch();
  const retention = useAppSelector(({ preferences }) => preferences.retentionDays);
  return (
    <Card>
      <Caption
        look={{ icon: 'delete-restore', tone: 'teal' }}
        title="Retention"
        detail="How long the bin keeps deleted files"
      />
      <Choices
        layout="fill"
        label="Retention"
        choices={CHOICES}
        value={retention}
        onChange={(retentionDays) => dispatch(preferencesChanged({ retentionDays }))}
      />
      <Text variant="caption" tone={retention === 'off' ? 'amber' : 'muted'}>
        {retention === 'off' && 'Deletes are now permanent once Undo has gone. '}
        Files already in the bin keep the time that they have.
      </Text>
      <Fact label="Undo" value={`Always on, for ${UNDO_MS / SECOND_MS} seconds`} />
    </Card>
  );
}
