import { killRounds } from '../../dev/kill/rounds';
import { engineTransport } from '../support/realPhone';

test('a kill among the files of a delete, a restore and a purge harms none of them', async () => {
  const hit = new Set();
  // On a busy machine a kill can come late, so it goes on until each action has been hit.
  for await (const round of killRounds(engineTransport())) {
    expect(round).toMatchObject({ lost: 0, doubled: 0, mislisted: 0, stray: 0 });
    if (round.landed === 'among the files' && hit.add(round.action).size === 3) break;
  }
}, 300_000);
