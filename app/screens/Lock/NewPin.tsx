import { useState } from 'react';
import { MAX_PIN_DIGITS, MIN_PIN_DIGITS } from '../../../domain/lock';
import { Problem } from '../../../domain/problem';
import { PinPad } from './PinPad';

type Props = { onChosen(pin: string): Promise<unknown> };

/** Asks twice, since a slip here would shut the owner out. */
export function NewPin({ onChosen }: Props) {
  const [first, setFirst] = useState<string | null>(null);

  async function confirm(again: string) {
    if (again === first) return onChosen(again);
    setFirst(null);
    throw new Problem('The PINs did not match. Start again.');
  }

  return first === null ? (
    <PinPad
      prompt={`Choose a PIN of ${MIN_PIN_DIGITS} to ${MAX_PIN_DIGITS} digits`}
      submitLabel="Continue"
      onSubmit={async (pin) => setFirst(pin)}
    />
  ) : (
    <PinPad prompt="Enter the same PIN again" submitLabel="Save PIN" onSubmit={confirm} />
  );
}
