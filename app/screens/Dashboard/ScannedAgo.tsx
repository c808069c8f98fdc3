import { useEffect, useState } from 'react';
import { Text } from '../../../components/Text';
import { agoText } from '../../../domain/dates';
import { MINUTE_MS } from '../../../domain/units';
import { useServices } from '../../hooks/useServices';

type Props = { date: number };

export function ScannedAgo({ date }: Props) {
  const { device, events } = useServices();
  const [now, setNow] = useState(() => device.clock.now());
  useEffect(() => {
    const tick = () => setNow(device.clock.now());
    const timer = setInterval(tick, MINUTE_MS);
    events.on('changed', tick);
    return () => {
      clearInterval(timer);
      events.off('changed', tick);
    };
  }, [device, events]);
  return (
    <Text variant="caption" tone="muted">{`Scanned ${agoText(date, Math.max(date, now))}`}</Text>
  );
}
