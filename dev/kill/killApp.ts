import { spawn } from 'node:child_process';
import { once } from 'node:events';
import { join } from 'node:path';
import { setImmediate as nextTurn } from 'node:timers/promises';
import { PROJECT_ROOT } from '../projectRoot';

/**
 * Runs the app, and kills it and its engine together as soon as `isTime` says so during the batch.
 * Returns how long the batch ran, and whether it was cut off.
 */
export async function killApp(args: string[], isTime: (elapsedMs: number) => boolean) {
  const app = spawn(
    process.execPath,
    ['--import', 'tsx', join(PROJECT_ROOT, 'dev/kill/victim.ts'), ...args],
    // Its own process group, which the engine joins.
    { cwd: PROJECT_ROOT, detached: true },
  );
  // The engine shares the app's standard error, so this waits for both to be dead.
  const closed = once(app, 'close');
  let [said, errors] = ['', ''];
  app.stdout.on('data', (text) => (said += text));
  app.stderr.on('data', (text) => (errors += text));
  await Promise.race([once(app.stdout, 'data'), closed]);

  const began = performance.now();
  const isWorking = () => !said.includes('ended') && (app.exitCode ?? app.signalCode) === null;
  while (isWorking() && !isTime(performance.now() - began)) await nextTurn();
  const [ranMs, killed] = [performance.now() - began, isWorking()];
  if (killed) process.kill(-Number(app.pid), 'SIGKILL');

  await closed;
  if (!killed && app.exitCode !== 0) throw new Error(`The app failed by itself:\n${errors}`);
  return { ranMs, killed };
}
