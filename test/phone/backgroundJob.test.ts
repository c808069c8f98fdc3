import mitt from 'mitt';
import { createBackgroundJob, JOB_BUDGET_MS } from '../../services/upkeep/background';

beforeEach(() => jest.useFakeTimers());
afterEach(() => jest.useRealTimers());

function startJob(startupMs) {
  const task = jest.fn().mockResolvedValue(undefined);
  const runJob = createBackgroundJob({ events: mitt() }, [task]);
  void runJob(new Promise((resolve) => setTimeout(resolve, startupMs)));
  return task;
}

test('no task runs before the startup has finished', async () => {
  const task = startJob(1000);
  await jest.advanceTimersByTimeAsync(999);
  expect(task).not.toHaveBeenCalled();
});

test('the startup counts towards the job’s timeout', async () => {
  const task = startJob(JOB_BUDGET_MS + 1);
  await jest.advanceTimersByTimeAsync(JOB_BUDGET_MS + 1);
  const [signal] = task.mock.lastCall;
  expect(signal.aborted).toBe(true);
});
