import { useIsFocused } from '@react-navigation/native';
import { useEffect, useEffectEvent } from 'react';
import { BackHandler, Platform } from 'react-native';

/** While `active`, the hardware Back button calls `cancel` instead of leaving the screen. */
export function useBackToCancel(active: boolean, cancel: () => void) {
  const focused = useIsFocused();
  const onBack = useEffectEvent(cancel);
  useEffect(() => {
    if (!active || !focused || Platform.OS !== 'android') return;
    const subscription = BackHandler.addEventListener('hardwareBackPress', () => {
      onBack();
      return true;
    });
    return () => subscription.remove();
  }, [active, focused]);
}
