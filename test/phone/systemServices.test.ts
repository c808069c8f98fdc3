import { biometrics } from '../../device/expo/biometrics';
import { createNotifications } from '../../device/expo/notifications';
import { defineBackgroundJob, scheduler } from '../../device/expo/scheduler';
import {
  alertChannels,
  alerts,
  alertTaps,
  biometricPrompt,
  pushTokens,
  taskManager,
  workManager,
} from './nativeModules';

test('the biometric prompt never offers the phone’s PIN', async () => {
  biometricPrompt.authenticateAsync.mockResolvedValue({ success: false, error: 'user_cancel' });
  expect(await biometrics.authenticate()).toBe(false);
  expect(biometricPrompt.authenticateAsync).toHaveBeenCalledWith(
    // Android throws if such a prompt has no cancel label.
    expect.objectContaining({ disableDeviceFallback: true, cancelLabel: 'Use PIN' }),
  );
});

test('an alert is local: it goes to its own channel, and no push token is asked for', async () => {
  await createNotifications().show({ title: 'Download is over its limit', body: '15 MB of 10 MB' });
  const [[channelId]] = alertChannels.setNotificationChannelAsync.mock.calls;
  expect(alerts.scheduleNotificationAsync).toHaveBeenCalledWith(
    expect.any(String),
    { title: 'Download is over its limit', body: '15 MB of 10 MB' },
    { type: 'channel', channelId },
  );
  expect(pushTokens.getDevicePushTokenAsync).not.toHaveBeenCalled();
});

test('the alert that launched the app is told once', () => {
  alertTaps.getLastNotificationResponse.mockReturnValue({
    notification: { request: { content: {} } },
  });
  alertTaps.clearLastNotificationResponse.mockImplementation(() =>
    alertTaps.getLastNotificationResponse.mockReturnValue(null),
  );
  const listener = jest.fn();
  createNotifications().onOpened(listener)();
  createNotifications().onOpened(listener)();
  expect(listener).toHaveBeenCalledTimes(1);
});

test('the background job is scheduled hourly, and taken off again', async () => {
  defineBackgroundJob(async () => {});
  await scheduler.setEnabled(true);
  taskManager.isTaskRegisteredAsync.mockResolvedValue(true);
  await scheduler.setEnabled(true);
  await scheduler.setEnabled(false);
  expect(workManager.registerTaskAsync.mock.calls).toEqual([
    ['unstow-background', { minimumInterval: 60 }],
  ]);
  expect(workManager.unregisterTaskAsync.mock.calls).toEqual([['unstow-background']]);
});
