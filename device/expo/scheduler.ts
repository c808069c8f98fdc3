import { BackgroundTaskResult, registerTaskAsync, unregisterTaskAsync } from 'expo-background-task';
import { defineTask } from 'expo-task-manager';
import type { Scheduler } from '../device';

/** Android stores this name with the schedule, so it stays the same in every release. */
const TASK = 'unstow-background';
const INTERVAL_MINUTES = 60;

/** Call it as the bundle loads: Android may start the app for the job alone, with no screen. */
export function defineBackgroundJob(job: () => Promise<unknown>) {
  defineTask(TASK, async () => {
    await job();
    return BackgroundTaskResult.Success;
  });
}

export const scheduler: Scheduler = {
  setEnabled: (enabled) =>
    enabled
      ? registerTaskAsync(TASK, { minimumInterval: INTERVAL_MINUTES })
      : unregisterTaskAsync(TASK),
};
