import { PIN_TRIES } from '../../../domain/lock';
import { SECOND_MS } from '../../../domain/units';
import { countText } from '../../../domain/wording';
import { PinPad, type PinPadProps } from './PinPad';
import { useLockStatus } from './useLockStatus';

type Props = Pick<PinPadProps, 'prompt' | 'submitLabel' | 'onSubmit'>;

/** A pad for the PIN that is set, which tells of wrong tries and of the wait after five. */
export function PinCheck(pad: Props) {
  const { blockLeftMs = 0, triesLeft = PIN_TRIES } = useLockStatus().data ?? {};
  if (blockLeftMs > 0) {
    const wait = countText(Math.ceil(blockLeftMs / SECOND_MS), 'second');
    return (
      <PinPad {...pad} disabled prompt={`Try again in ${wait}`} error="Too many wrong PINs." />
    );
  }
  return (
    <PinPad
      {...pad}
      error={
        triesLeft < PIN_TRIES ? `Wrong PIN. ${countText(triesLeft, 'try', 'tries')} left.` : null
      }
    />
  );
}
