import type { ServiceContext } from '../context';
import { cachedUntil } from './cachedUntil';

export const createAppsService = ({ device, events }: ServiceContext) => ({
  /** Android takes seconds to measure every app. */
  list: cachedUntil(events, ['device'], () => device.storage.getAppUsage()),
});
