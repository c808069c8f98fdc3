import { noop } from 'es-toolkit';
import { AndroidHaptics, performAndroidHapticsAsync } from 'expo-haptics';
import { AppState } from 'react-native';
import type { Screen } from '../device';
import { native } from './nativeModule';

/** These follow the phone's touch-feedback setting, and need no permission. */
const HAPTICS = { deleted: AndroidHaptics.Confirm, undone: AndroidHaptics.Context_Click };

export const screen: Screen = {
  setConcealed: (concealed) => native.setConcealed(concealed),
  onForegroundChange(listener) {
    const subscription = AppState.addEventListener('change', (state) =>
      listener(state === 'active'),
    );
    return () => subscription.remove();
  },
  vibrate(moment) {
    performAndroidHapticsAsync(HAPTICS[moment]).catch(noop);
  },
};
