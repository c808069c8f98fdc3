import { authenticateAsync, isEnrolledAsync } from 'expo-local-authentication';
import type { Biometrics } from '../device';

export const biometrics: Biometrics = {
  isEnrolled: isEnrolledAsync,
  async authenticate() {
    const { success } = await authenticateAsync({
      promptMessage: 'Unlock Unstow',
      cancelLabel: 'Use PIN',
      disableDeviceFallback: true,
    });
    return success;
  },
};
