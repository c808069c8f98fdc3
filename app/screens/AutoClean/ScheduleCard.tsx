import { range } from 'es-toolkit';
import { useState } from 'react';
import { Card } from '../../../components/Card';
import { Choices, type Choice } from '../../../components/Choices';
import { Fact } from '../../../components/Fact';
import { Row } from '../../../components/Row';
import { Sheet } from '../../../components/Sheet';
import { Text } from '../../../components/Text';
import { TextButton } from '../../../components/TextButton';
import type { AutoCleanChoices, AutoCleanConfig, Frequency } from '../../../domain/autoClean';
import { dateTimeText } from '../../../domain/dates';

type Props = {
  config: AutoCleanConfig;
  now: number;
  onChoose(choices: Partial<AutoCleanChoices>): void;
};

const FREQUENCY_CHOICES: Choice<Frequency>[] = [
  { value: 'daily', label: 'Daily' },
  { value: 'weekly', label: 'Weekly' },
];

const hourText = (hour: number) => `${String(hour).padStart(2, '0')}:00`;

const HOURS = range(24).map((hour) => ({ value: hour, label: hourText(hour) }));

export function ScheduleCard({ config, now, onChoose }: Props) {
  const [choosingHour, setChoosingHour] = useState(false);
  const time = hourText(config.hour);
  return (
    <Card>
      <Choices
        layout="fill"
        label="Frequency"
        choices={FREQUENCY_CHOICES}
        value={config.frequency}
        onChange={(frequency) => onChoose({ frequency })}
      />
      <Row spread wrap>
        <Text aria-hidden tone="muted">
          Time
        </Text>
        <TextButton
          icon="clock-outline"
          label={time}
          spoken={`Time, ${time}`}
          onPress={() => setChoosingHour(true)}
        />
      </Row>
      {config.dueAt !== null && (
        <Fact
          label="Next run"
          value={config.dueAt > now ? dateTimeText(config.dueAt) : 'As soon as Android allows'}
        />
      )}
      <Text variant="caption" tone="muted">
        Android may start it later, to save battery.
      </Text>
      {choosingHour && (
        <Sheet title="Time of day" onClose={() => setChoosingHour(false)}>
          <Choices
            layout="fill"
            label="Time"
            choices={HOURS}
            value={config.hour}
            onChange={(hour) => {
              onChoose({ hour });
              setChoosingHour(false);
            }}
          />
        </Sheet>
      )}
    </Card>
  );
}
