import { useState } from 'react';
import { Card } from '../../../components/Card';
import { LinkRow } from '../../../components/LinkRow';
import { Notice } from '../../../components/Notice';
import { ScrollPage } from '../../../components/ScrollPage';
import { SwitchRow } from '../../../components/SwitchRow';
import { Pending } from '../../shell/Pending';
import { Screen } from '../../shell/Screen';
import { LockChangeSheet, type LockChange } from './LockChangeSheet';
import { useLockStatus } from './useLockStatus';

export function LockSettingsScreen() {
  const query = useLockStatus();
  const [change, setChange] = useState<LockChange | null>(null);
  const status = query.data;
  return (
    <Screen title="App lock" subtitle={status && (status.enabled ? 'On' : 'Off')}>
      <ScrollPage>
        {status ? (
          <Card>
            <SwitchRow
              look={{ icon: 'lock-outline', tone: 'blue' }}
              title="Lock with a PIN"
              detail="On launch, and after a minute away."
              value={status.enabled}
              onChange={(on) => setChange(on ? 'turnOn' : 'turnOff')}
            />
          </Card>
        ) : (
          <Pending query={query} />
        )}
        {status?.enabled && (
          <>
            <Card>
              <SwitchRow
                look={{ icon: 'fingerprint', tone: 'purple' }}
                title="Fingerprint or face"
                detail={
                  status.biometricsEnrolled
                    ? 'Your PIN still works.'
                    : 'Set one up in Android’s settings first.'
                }
                value={status.biometric}
                disabled={!status.biometricsEnrolled && !status.biometric}
                onChange={(on) => setChange(on ? 'allowBiometrics' : 'refuseBiometrics')}
              />
            </Card>
            <Card bare>
              <LinkRow
                look={{ icon: 'dialpad', tone: 'teal' }}
                title="Change PIN"
                onPress={() => setChange('changePin')}
              />
            </Card>
          </>
        )}
        <Notice text="A forgotten PIN cannot be recovered. You would have to clear Unstow’s storage in Android, which resets the app but leaves your files and the bin." />
      </ScrollPage>
      {change && <LockChangeSheet change={change} onClose={() => setChange(null)} />}
    </Screen>
  );
}
