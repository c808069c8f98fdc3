import { InvalidArgumentError, program } from 'commander';
import { countBy, groupBy, mapValues, sumBy } from 'es-toolkit';
import { startEngine } from '../host/engineProcess';
import { killRounds, type Round } from '../kill/rounds';

const HARMS = ['lost', 'doubled', 'mislisted', 'stray'] as const;

function parseRounds(typed: string) {
  if (!/^[1-9]\d*$/.test(typed))
    throw new InvalidArgumentError('It must be a whole number from 1 up.');
  return Number(typed);
}

async function run({ rounds: wanted }: { rounds: number }) {
  const engine = startEngine();
  const rounds: Round[] = [];
  try {
    for await (const round of killRounds(engine.transport)) {
      console.error(`${rounds.push(round)}/${wanted} ${JSON.stringify(round)}`);
      if (rounds.length === wanted) break;
    }
  } finally {
    await engine.stop();
  }

  const byAction = groupBy(rounds, ({ action }) => action);
  console.table(mapValues(byAction, (some) => countBy(some, ({ landed }) => landed)));
  for (const harm of HARMS) {
    const files = sumBy(rounds, (round) => round[harm]);
    console.log(`${harm}: ${files}`);
    if (files > 0) process.exitCode = 1;
  }
}

program
  .name('npm run kill-test --')
  .description('Kills the app and its engine during 1,000-file batches, and checks every file.')
  .option('--rounds <n>', 'how many times', parseRounds, 200)
  .action(run)
  .parseAsync()
  .catch((error: Error) => program.error(error.message));
