import { spawn } from 'node:child_process';
import { once } from 'node:events';
import { delimiter } from 'node:path';
import split from 'split2';
import type { EngineTransport } from '../../device/engine/call';
import { buildEngine } from './buildEngine';

export interface EngineProcess {
  transport: EngineTransport;
  stop(): Promise<void>;
}

interface Waiting {
  resolve(json: string): void;
  reject(error: Error): void;
}

/** Runs the real engine in a desktop JVM. `launcher` is a command to start it under. */
export function startEngine(launcher: string[] = []): EngineProcess {
  const [command = 'java', ...args] = [
    ...launcher,
    ...['java', '-XX:+UseParallelGC', '-XX:-UsePerfData', '-Djava.awt.headless=true'],
    ...['-cp', buildEngine().join(delimiter), 'app.unstow.host.HostKt'],
  ];
  const child = spawn(command, args, {
    // The JVM decodes file names by its locale. Android's is always UTF-8.
    env: { ...process.env, LC_ALL: 'C.UTF-8' },
    stdio: ['pipe', 'pipe', 'inherit'],
  });
  const waiting = new Map<string, Waiting>();
  let calls = 0;

  child.stdout.pipe(split('\n')).on('data', (line: string) => {
    const [id = '', status = ''] = line.split(' ', 2);
    const json = line.slice(id.length + status.length + 2);
    if (status === 'ok') waiting.get(id)?.resolve(json);
    else waiting.get(id)?.reject(new Error(JSON.parse(json)));
    waiting.delete(id);
  });
  // A write to an engine that has stopped fails through that write's own callback.
  child.stdin.on('error', () => {});
  const stopped = once(child, 'close').then(() => {
    for (const { reject } of waiting.values()) reject(new Error('The engine stopped.'));
  });

  return {
    transport: (name, json) =>
      new Promise((resolve, reject) => {
        const id = String(++calls);
        waiting.set(id, { resolve, reject });
        child.stdin.write(`${id} ${name} ${json}\n`, (error) => error && reject(error));
      }),
    stop() {
      child.stdin.end();
      return stopped;
    },
  };
}
