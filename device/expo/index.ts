import AsyncStorage from '@react-native-async-storage/async-storage';
import type { Device } from '../device';
import { biometrics } from './biometrics';
import { clock } from './clock';
import { hashing } from './hashing';
import { createNotifications } from './notifications';
import { permissions } from './permissions';
import { scheduler } from './scheduler';
import { screen } from './screen';
import { secureStore } from './secureStore';
import { openExpoSqlite } from './sqlite';
import { createStorage } from './storage';
import { viewer } from './viewer';

export const createPhoneDevice = (): Device => ({
  storage: createStorage(),
  permissions,
  viewer,
  clock,
  openDatabase: openExpoSqlite,
  preferenceStore: AsyncStorage,
  secureStore,
  hashing,
  biometrics,
  notifications: createNotifications(),
  scheduler,
  screen,
});
