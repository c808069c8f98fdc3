import { createEngineStorage } from '../engine';
import type { DeviceStorage } from '../storage';
import { getAppUsage } from './apps';
import { mediaStore } from './mediaStore';
import { native } from './nativeModule';
import { getDiskStats, getVolumes } from './volumes';

export const createStorage = (): DeviceStorage => ({
  ...createEngineStorage((name, argumentsJson) => native.callEngine(name, argumentsJson)),
  ...mediaStore,
  getVolumes,
  getDiskStats,
  getAppUsage,
  getPrivateFolder: () => native.privateFolder(),
});
