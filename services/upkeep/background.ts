import { explain } from '../../domain/problem';
import { MINUTE_MS } from '../../domain/units';
import type { ServiceContext } from '../context';

/** Android stops a job after ten minutes. This leaves time to end a step and save the result. */
export const JOB_BUDGET_MS = 8 * MINUTE_MS;

type Duty = (signal: AbortSignal) => Promise<void>;

/** The job that Android wakes the app for. It joins the one that is running, and never rejects. */
export function createBackgroundJob({ events }: ServiceContext, duties: Duty[]) {
  let running: Promise<void> | null = null;

  async function work() {
    const budget = new AbortController();
    const timer = setTimeout(() => budget.abort(), JOB_BUDGET_MS);
    for (const duty of duties) {
      await duty(budget.signal).catch((error: unknown) =>
        events.emit('problem', explain(error, 'A background check could not finish.')),
      );
    }
    clearTimeout(timer);
    running = null;
  }

  return () => (running ??= work());
}
