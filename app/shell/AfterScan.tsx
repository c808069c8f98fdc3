import type { ReactNode } from 'react';
import { Placeholder } from '../../components/Placeholder';
import { Spinner } from '../../components/Spinner';
import { useAppSelector } from '../../store';
import { useGrants } from '../hooks/useGrants';
import { useLastScan } from '../hooks/useLastScan';
import { useServices } from '../hooks/useServices';
import { AccessNeeded } from './AccessNeeded';
import { Pending } from './Pending';

type Props = { children: ReactNode };

/** Wraps an empty state, so that "nothing found" is only said once a scan has looked. */
export function AfterScan({ children }: Props) {
  const { checkup } = useServices();
  const { grants } = useGrants();
  const lastScan = useLastScan();
  const scanning = useAppSelector(({ activity }) => activity.scan.status === 'running');
  const failure = useAppSelector(({ activity: { scan } }) =>
    scan.status === 'failed' ? scan.message : null,
  );

  if (!grants || lastScan.data === undefined) return <Pending query={lastScan} />;
  if (grants.storage === 'none') return <AccessNeeded />;
  if (lastScan.data) return children;
  if (scanning) return <Spinner label="Scanning your storage…" />;
  return (
    <Placeholder
      icon="radar"
      title="Run your first scan"
      hint={failure ?? 'A scan only reads. It changes nothing on your phone.'}
      action={{ label: 'Scan', onPress: checkup.run }}
    />
  );
}
