import type { AnalysedServices } from './analysed';
import { createAppsService } from './apps';
import { createAutoCleanService } from './autoClean';
import { createBackgroundJob } from './background';
import { createCheckupService } from './checkup';
import { createFoldersService } from './folders';
import { createLockService } from './lock';
import { createSchedule } from './schedule';
import { createTimelineService } from './timeline';
import { createWatchService } from './watch';

/** Looking after the phone over time: its history, its alerts, cleaning on a schedule, and the lock. */
export function createUpkeepServices(services: AnalysedServices) {
  const schedule = createSchedule(services);
  const lock = createLockService(services);
  const timeline = createTimelineService(services);
  const checkup = createCheckupService(services, timeline);
  const watch = createWatchService(services, lock, schedule);
  const autoClean = createAutoCleanService(services, checkup, schedule);
  return {
    apps: createAppsService(services),
    folders: createFoldersService(services),
    lock,
    timeline,
    checkup,
    watch,
    autoClean,
    background: {
      run: createBackgroundJob(services, [watch.checkIfDue, autoClean.runIfDue]),
      schedule,
    },
  };
}
