import type { Clock } from '../device';
import { native } from './nativeModule';

export const clock: Clock = {
  now: () => Date.now(),
  uptimeMs: () => native.uptimeMs(),
  bootId: () => String(native.bootCount()),
};
