import { InvalidArgumentError, program } from 'commander';
import { spawn } from 'node:child_process';
import { once } from 'node:events';
import split from 'split2';
import { startFolderHost } from '../folderHost';
import { folderPreviewUrl } from '../folderHost/address';
import { listenOnLoopback } from '../loopback';
import { PROJECT_ROOT } from '../projectRoot';
import { existingFolder } from '../typedPaths';

function parsePort(typed: string): number {
  const port = Number(typed);
  if (!Number.isInteger(port) || port < 1 || port > 65_535)
    throw new InvalidArgumentError('It must be a whole number from 1 to 65535.');
  return port;
}

/** Expo would only say that it needs an answer to a question that it cannot ask. */
async function requireFree(port: number) {
  const trial = await listenOnLoopback(undefined, port).catch(() => {
    throw new Error(`Port ${port} is not free. Choose another: npm run dev -- --port NUMBER`);
  });
  await trial.stop();
}

async function preview({ port, folder }: { port: number; folder?: string }) {
  await requireFree(port);
  const url = `http://localhost:${port}`;
  const host = folder ? await startFolderHost(folder, url) : null;
  const invitation = host
    ? `Unstow on ${host.root}, where deletes are real:\n${folderPreviewUrl(url, host)}`
    : `Unstow on the sample phone: ${url}`;

  const expo = spawn(
    process.execPath,
    [require.resolve('expo/bin/cli'), 'start', 'dev', '--web', '--localhost', `--port=${port}`],
    {
      cwd: PROJECT_ROOT,
      stdio: ['ignore', 'pipe', 'inherit'],
      env: {
        ...process.env,
        BROWSER: 'none',
        EXPO_OFFLINE: '1',
        EXPO_NO_TELEMETRY: '1',
        EXPO_NO_TYPESCRIPT_SETUP: '1',
        EXPO_UNSTABLE_HEADLESS: '1',
      },
    },
  );
  // Expo names its address once it listens, but a folder's address needs the token too.
  expo.stdout
    .pipe(split())
    .on('data', (line: string) => console.log(/Waiting on/.test(line) ? invitation : line));
  for (const signal of ['SIGINT', 'SIGTERM', 'SIGHUP']) process.on(signal, () => expo.kill());

  [process.exitCode] = await once(expo, 'exit');
  await host?.stop();
}

program
  .name('npm run dev --')
  .description('Runs the app in a browser, on a sample phone or on a real folder.')
  .option('--port <number>', 'where to serve it', parsePort, 8081)
  .option('--folder <dir>', 'run the real engine on this folder (needs a JDK)', existingFolder)
  .action(preview)
  .parseAsync()
  .catch((error: Error) => program.error(error.message));
