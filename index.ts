import { registerRootComponent } from 'expo';
import { createElement } from 'react';
import { Root } from './app/Root';
import { runtimeOf } from './app/runtime';
import { createPhoneDevice } from './device/expo';
import { defineBackgroundJob } from './device/expo/scheduler';

const device = createPhoneDevice();

defineBackgroundJob(async () => (await runtimeOf(device)).services.background.run());
registerRootComponent(() => createElement(Root, { device }));
