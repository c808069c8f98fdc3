import { createDatabase, type Database } from './database';
import { Home, type Surroundings } from './home';
import { migrate } from './migrations';

/** On a disk too full to write to, the app works in memory, and `saved` is false. */
export async function openDatabase(
  connect: Surroundings['connect'],
  makeRoom: Surroundings['makeRoom'],
  onUnsaved: Surroundings['onUnsaved'] = () => {},
): Promise<{ database: Database; saved: boolean }> {
  const home = await Home.open({ connect, makeRoom, onUnsaved });
  try {
    await home.findingRoom(() => migrate(home.connection));
  } catch (error) {
    await home.connection.close();
    throw error;
  }
  return { database: createDatabase(home), saved: home.place === 'disk' };
}
