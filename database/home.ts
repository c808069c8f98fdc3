import type { Device, SqlConnection } from '../device/device';
import { isDiskFull } from '../domain/problem';
import { copyDatabase } from './copy';

type Place = 'disk' | 'memory';

/** Holds the index and caches of about 100,000 files. SQLite's default is 2,000. */
const PAGE_CACHE_KIB = 24_000;

export interface Surroundings {
  connect: Device['openDatabase'];
  /** Frees a little disk space. False when it has no more to give. */
  makeRoom(): Promise<boolean>;
  /** From now on, nothing is saved. */
  onUnsaved(): void;
}

/** SQLite reports ENOSPC as an open error when it creates a file, and as an I/O error at fsync. */
const isOutOfSpace = (error: unknown) =>
  isDiskFull(error) ||
  /(unable to|could not) open (the )?database|disk I\/O error/i.test(
    `${error} ${(error as Error)?.cause}`,
  );

async function retrying<Result>(attempt: () => Promise<Result>, makeRoom: () => Promise<boolean>) {
  for (;;) {
    try {
      return await attempt();
    } catch (error) {
      if (!isOutOfSpace(error) || !(await makeRoom())) throw error;
    }
  }
}

/** Rejects unless the database can at least be read. */
async function connectTo({ connect }: Surroundings, place: Place) {
  const connection = await connect(place);
  try {
    // Sorting must not need disk space, which is what the owner has run out of.
    await connection.query('PRAGMA temp_store = MEMORY', []);
    await connection.query(`PRAGMA cache_size = -${PAGE_CACHE_KIB}`, []);
    await connection.query('PRAGMA busy_timeout = 10000', []);
    await connection.query('SELECT count(*) FROM sqlite_master', []);
    return connection;
  } catch (error) {
    await connection.close();
    throw error;
  }
}

/** Where the database lives: on disk, or in memory for as long as the disk is too full to write to. */
export class Home {
  private constructor(
    private readonly around: Surroundings,
    public connection: SqlConnection,
    /** `adrift` is in memory without what the disk holds, which it must therefore never replace. */
    public place: Place | 'adrift',
  ) {}

  static async open(around: Surroundings) {
    try {
      return new Home(
        around,
        await retrying(() => connectTo(around, 'disk'), around.makeRoom),
        'disk',
      );
    } catch (error) {
      if (!isOutOfSpace(error)) throw error;
      around.onUnsaved();
      return new Home(around, await connectTo(around, 'memory'), 'adrift');
    }
  }

  findingRoom<Result>(write: () => Promise<Result>) {
    return retrying(write, async () => {
      if (this.place !== 'disk') return false;
      return (await this.around.makeRoom()) || this.moveTo('memory');
    });
  }

  async returnToDisk() {
    if (this.place === 'memory') await this.moveTo('disk');
  }

  /** False if it has to stay where it is. */
  private async moveTo(place: Place) {
    let spare: SqlConnection | undefined;
    try {
      spare = await connectTo(this.around, place);
      await copyDatabase(this.connection, spare);
      [this.connection, spare] = [spare, this.connection];
      this.place = place;
    } catch {
      return false;
    } finally {
      await spare?.close().catch(() => {});
    }
    if (place === 'memory') this.around.onUnsaved();
    return true;
  }
}
