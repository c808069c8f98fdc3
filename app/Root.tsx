import MaterialCommunityIcons from '@expo/vector-icons/MaterialCommunityIcons';
import { useFonts } from 'expo-font';
import { useEffect, useState } from 'react';
import { ErrorBoundary, useErrorBoundary } from 'react-error-boundary';
import { GestureHandlerRootView } from 'react-native-gesture-handler';
import { SafeAreaProvider } from 'react-native-safe-area-context';
import { Provider } from 'react-redux';
import type { Device } from '../device/device';
import { FONT_FILES } from '../theme/fonts';
import { ServicesContext } from './hooks/useServices';
import { runtimeOf, type Runtime } from './runtime';
import { Crash } from './shell/Crash';
import { Shell } from './shell/Shell';

type Props = { device: Device };

function Launch({ device }: Props) {
  const [fontsLoaded, fontError] = useFonts({ ...FONT_FILES, ...MaterialCommunityIcons.font });
  const [runtime, setRuntime] = useState<Runtime>();
  const { showBoundary } = useErrorBoundary();
  useEffect(() => void runtimeOf(device).then(setRuntime, showBoundary), [device, showBoundary]);

  if (!runtime || !(fontsLoaded || fontError)) return null;
  return (
    <Provider store={runtime.store}>
      <ServicesContext value={runtime.services}>
        <Shell />
      </ServicesContext>
    </Provider>
  );
}

/** The whole app, on whatever device an entry point hands in. */
export const Root = ({ device }: Props) => (
  <GestureHandlerRootView>
    <SafeAreaProvider>
      <ErrorBoundary FallbackComponent={Crash}>
        <Launch device={device} />
      </ErrorBoundary>
    </SafeAreaProvider>
  </GestureHandlerRootView>
);
