import { useEffect } from 'react';
import { useAppSelector } from '../../store';
import { useLiveQuery } from '../hooks/useLiveQuery';
import { useServices } from '../hooks/useServices';
import { VolumesContext } from '../hooks/useVolumes';
import { Navigator } from '../navigation/Navigator';
import { LockGate } from '../screens/Lock/LockGate';
import { OnboardingScreen } from '../screens/Onboarding/OnboardingScreen';
import { Announcer } from './Announcer';
import { Questions } from './Questions';
import { Themed } from './Themed';

export function Shell() {
  const { device, events, purgeBinOnLaunch } = useServices();
  const theme = useAppSelector(({ preferences }) => preferences.theme);
  const onboarded = useAppSelector(({ preferences }) => preferences.onboarded);
  const volumes = useLiveQuery(() => device.storage.getVolumes(), null, ['device', 'files']);
  useEffect(() => void purgeBinOnLaunch(), [purgeBinOnLaunch]);

  // Permissions, cards and free space may all have changed while the owner was away.
  useEffect(
    () => device.screen.onForegroundChange((isBack) => isBack && events.emit('changed', 'device')),
    [device, events],
  );
  return (
    <Themed choice={theme}>
      <VolumesContext value={volumes.data ?? []}>
        <LockGate>
          <Questions>{onboarded ? <Navigator /> : <OnboardingScreen />}</Questions>
          <Announcer />
        </LockGate>
      </VolumesContext>
    </Themed>
  );
}
