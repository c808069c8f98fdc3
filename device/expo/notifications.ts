import {
  addNotificationResponseReceivedListener,
  AndroidImportance,
  clearLastNotificationResponse,
  getLastNotificationResponse,
  scheduleNotificationAsync,
  setNotificationChannelAsync,
  setNotificationHandler,
} from 'expo-notifications';
import type { Notifications } from '../device';

const CHANNEL = 'watch-list';

export function createNotifications(): Notifications {
  // Without a handler, an alert that comes while the app is open is dropped.
  setNotificationHandler({
    handleNotification: async () => ({
      shouldShowBanner: true,
      shouldShowList: true,
      shouldPlaySound: false,
      shouldSetBadge: false,
    }),
  });

  return {
    async show(content) {
      await setNotificationChannelAsync(CHANNEL, {
        name: 'Watched folders',
        description: 'A watched folder has passed its limit.',
        importance: AndroidImportance.DEFAULT,
      });
      await scheduleNotificationAsync({ content, trigger: { channelId: CHANNEL } });
    },
    onOpened(listener) {
      const tellOnce = () => {
        clearLastNotificationResponse();
        listener();
      };
      const subscription = addNotificationResponseReceivedListener(tellOnce);
      if (getLastNotificationResponse()) tellOnce();
      return () => subscription.remove();
    },
  };
}
