import { explain } from '../../domain/problem';
import { MINUTE_MS } from '../../domain/units';
import type { ServiceContext } from '../context';

/** Android stops a job after ten minutes. This leaves time to end a step and save the result. */
export const JOB_BUDGET_MS = 8 * MINUTE_MS;

type Task = (signal: AbortSignal) => Promise<void>;

/** The job that Android starts the app for. Concurrent calls share one run, which reports a failed task as a problem. */
export function createBackgroundJob({ events }: ServiceContext, tasks: Task[]) {
  let currentRun: Promise<void> | null = null;

  async function runTasks(startup?: Promise<void>) {
    const controller = new AbortController();
    const timer = setTimeout(() => controller.abort(), JOB_BUDGET_MS);
    // Android's time limit includes `startup`, so the timer starts before it. It must not reject.
    await startup;
    for (const task of tasks) {
      await task(controller.signal).catch((error: unknown) =>
        events.emit('problem', explain(error, 'A background check could not finish.')),
      );
    }
    clearTimeout(timer);
    currentRun = null;
  }

  return (startup?: Promise<void>) => (currentRun ??= runTasks(startup));
}
