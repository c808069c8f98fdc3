import { useEffect } from 'react';
import { BackHandler, Keyboard, Platform, View } from 'react-native';
import { SafeAreaView } from 'react-native-safe-area-context';
import { IconTile } from '../../../components/IconTile';
import { ScrollPage } from '../../../components/ScrollPage';
import { Text } from '../../../components/Text';
import { TextButton } from '../../../components/TextButton';
import { themedStyles } from '../../../theme/themedStyles';
import { useServices } from '../../hooks/useServices';
import { PinCheck } from './PinCheck';
import { useLockStatus } from './useLockStatus';

/** Back must leave the app, not act on the screens behind the lock. */
function leaveOnBack() {
  if (Platform.OS !== 'android') return;
  const subscription = BackHandler.addEventListener('hardwareBackPress', () => {
    BackHandler.exitApp();
    return true;
  });
  return () => subscription.remove();
}

export function LockScreen() {
  const styles = useStyles();
  const { lock } = useServices();
  const { data: status } = useLockStatus();
  useEffect(() => leaveOnBack(), []);
  useEffect(() => {
    Keyboard.dismiss();
    void lock.unlockWithBiometrics();
  }, [lock]);

  return (
    <SafeAreaView style={styles.page}>
      <ScrollPage>
        <View style={styles.column}>
          <IconTile round size={72} icon="lock-outline" tone="blue" />
          <Text role="heading" variant="title" centred>
            Unstow is locked
          </Text>
          <PinCheck prompt="Enter your PIN" submitLabel="Unlock" onSubmit={lock.unlock} />
          <View style={styles.alternative}>
            {status?.biometric && status.biometricsEnrolled && status.blockLeftMs === 0 && (
              <TextButton
                icon="fingerprint"
                label="Use fingerprint or face"
                onPress={lock.unlockWithBiometrics}
              />
            )}
          </View>
        </View>
      </ScrollPage>
    </SafeAreaView>
  );
}

const useStyles = themedStyles(({ space, touch }) => ({
  page: { flex: 1 },
  // Its room is kept while it is away, so that the keys stay where they are.
  alternative: { minHeight: touch, maxWidth: '100%' },
  column: {
    flexGrow: 1,
    alignItems: 'center',
    justifyContent: 'center',
    gap: space.sm,
    paddingTop: space.md,
  },
}));
