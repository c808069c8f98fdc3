import { useEffect, useSyncExternalStore, type ReactNode } from 'react';
import { View } from 'react-native';
import { SheetsHidden } from '../../../components/Sheet';
import { themedStyles } from '../../../theme/themedStyles';
import { useLiveQuery } from '../../hooks/useLiveQuery';
import { useServices } from '../../hooks/useServices';
import { Pending } from '../../shell/Pending';
import { LockScreen } from './LockScreen';

type Props = { children: ReactNode };

/** The screens stay mounted while it is shut, so the owner returns to where they were. */
export function LockGate({ children }: Props) {
  const styles = useStyles();
  const { gate, load } = useServices().lock;
  const state = useSyncExternalStore(gate.subscribe, gate.state);
  useEffect(() => gate.attend(), [gate]);
  const loading = useLiveQuery(load, null, []);
  const shut = state !== 'open';
  return (
    <View style={styles.page}>
      <View aria-hidden={shut} collapsable={false} style={shut ? styles.hidden : styles.shown}>
        <SheetsHidden value={shut}>{children}</SheetsHidden>
      </View>
      {state === 'locked' && <LockScreen />}
      {state === 'unknown' && loading.error ? <Pending query={loading} /> : null}
    </View>
  );
}

const useStyles = themedStyles(({ colours }) => ({
  page: { flex: 1, justifyContent: 'center', backgroundColor: colours.page },
  shown: { flex: 1 },
  hidden: { display: 'none' },
}));
