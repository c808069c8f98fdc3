import { registerRootComponent } from 'expo';
import { preventAutoHideAsync } from 'expo-splash-screen';
import { createElement } from 'react';
import { Root } from './app/Root';
import { runtimeOf } from './app/runtime';
import { createPhoneDevice } from './device/expo';
import { defineBackgroundJob } from './device/expo/scheduler';

// The first themed screen takes it down.
void preventAutoHideAsync();

const device = createPhoneDevice();

defineBackgroundJob(async () => {
  const { services } = await runtimeOf(device);
  // With no screen, Android ends the runtime as soon as the job returns.
  await services.background.run(services.startup);
});
registerRootComponent(() => createElement(Root, { device }));
