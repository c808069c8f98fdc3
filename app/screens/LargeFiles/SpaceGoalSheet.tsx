import { useState } from 'react';
import { Field } from '../../../components/Field';
import { PillButton } from '../../../components/PillButton';
import { Sheet } from '../../../components/Sheet';
import { Text } from '../../../components/Text';
import { parseAmount } from '../../../domain/amount';
import { explain } from '../../../domain/problem';
import { GB } from '../../../domain/units';

type Props = { onPick(bytes: number): Promise<void>; onClose(): void };

export function SpaceGoalSheet({ onPick, onClose }: Props) {
  const [typed, setTyped] = useState('');
  const [error, setError] = useState<string>();

  function submit() {
    const amount = parseAmount(typed);
    if ('error' in amount) setError(amount.error);
    else onPick(Math.round(amount.value * GB)).catch((cause: unknown) => setError(explain(cause)));
  }

  return (
    <Sheet title="How much do you need?" onClose={onClose}>
      <Text tone="muted">
        Unstow selects the fewest files from this list that add up to it, on internal storage. It
        never picks a Caution file, a kept one or a duplicate’s original, and deletes nothing yet.
      </Text>
      <Field
        autoFocus
        label="Space needed, in GB"
        inputMode="decimal"
        value={typed}
        error={error}
        onChangeText={setTyped}
        onSubmitEditing={submit}
      />
      <PillButton label="Select files" onPress={submit} />
    </Sheet>
  );
}
