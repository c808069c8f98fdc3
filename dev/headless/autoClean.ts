import type { Services } from '../../services';
import { outcomeReport } from './outcomeReport';

export async function autoCleanOnce({ autoClean }: Services) {
  const { done, failed, problem } = await autoClean.runNow();
  if (problem) throw new Error(problem);
  return outcomeReport(
    done.map(({ path }) => path),
    failed,
  );
}
