import { useState } from 'react';
import { Sheet } from '../../../components/Sheet';
import { TextButton } from '../../../components/TextButton';
import { useMessages } from '../../hooks/useMessages';
import { useServices } from '../../hooks/useServices';
import { NewPin } from './NewPin';
import { PinCheck } from './PinCheck';

const CHANGES = {
  turnOn: { title: 'Turn on the lock', done: 'App lock is on' },
  turnOff: { title: 'Turn off the lock', done: 'App lock is off' },
  changePin: { title: 'Change PIN', done: 'PIN changed' },
  allowBiometrics: { title: 'Use fingerprint or face', done: 'Fingerprint or face is on' },
  refuseBiometrics: { title: 'Use the PIN only', done: 'Fingerprint or face is off' },
};

export type LockChange = keyof typeof CHANGES;

type Props = { change: LockChange; onClose(): void };

export function LockChangeSheet({ change, onClose }: Props) {
  const { lock } = useServices();
  const { say } = useMessages();
  const [checkedPin, setCheckedPin] = useState<string | null>(null);

  function finishIf(accepted: boolean) {
    if (!accepted) return setCheckedPin(null);
    onClose();
    say({ title: CHANGES[change].done });
  }

  async function onCurrentPin(pin: string) {
    if (change === 'changePin') setCheckedPin((await lock.checkPin(pin)) ? pin : null);
    else if (change === 'turnOff') finishIf(await lock.turnOff(pin));
    else finishIf(await lock.setBiometric(pin, change === 'allowBiometrics'));
  }

  async function onNewPin(pin: string) {
    if (checkedPin) return finishIf(await lock.changePin(checkedPin, pin));
    await lock.turnOn(pin);
    finishIf(true);
  }

  return (
    <Sheet title={CHANGES[change].title} onClose={onClose}>
      {change === 'turnOn' || checkedPin ? (
        <NewPin onChosen={onNewPin} />
      ) : (
        <PinCheck prompt="Enter your current PIN" submitLabel="Continue" onSubmit={onCurrentPin} />
      )}
      <TextButton label="Cancel" onPress={onClose} />
    </Sheet>
  );
}
