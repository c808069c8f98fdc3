import { attempt } from 'es-toolkit';
import { readFileSync, readlinkSync, rmSync, symlinkSync } from 'node:fs';
import { dirname } from 'node:path';
import { setTimeout as sleep } from 'node:timers/promises';
import { MINUTE_MS } from '../../domain/units';

const LONGEST_WAIT_MS = 2 * MINUTE_MS;

function isRunning(pid: number) {
  const [gone] = attempt(() => process.kill(pid, 0));
  // A killed process still answers until it is reaped, which in a container may be never.
  const [, status] = attempt(() => readFileSync(`/proc/${pid}/status`, 'utf8'));
  return !gone && !status?.includes('(zombie)');
}

/** Waits until no other running process holds `claim`, a link that names its holder. Returns the way to let go. */
export async function takeTurn(claim: string): Promise<() => void> {
  const letGo = () => rmSync(claim, { force: true });
  for (const deadline = Date.now() + LONGEST_WAIT_MS; Date.now() < deadline;) {
    const [refusal] = attempt<void, NodeJS.ErrnoException>(() =>
      symlinkSync(`${process.pid}`, claim),
    );
    if (!refusal) return letGo;
    if (refusal.code !== 'EEXIST') throw refusal;

    const [, holder] = attempt(() => Number(readlinkSync(claim)));
    if (holder && (holder === process.pid || !isRunning(holder))) letGo();
    else await sleep(20);
  }
  throw new Error(`Another process is still using ${dirname(claim)}.`);
}
