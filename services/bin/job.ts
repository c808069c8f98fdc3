import type { Orm } from '../../database/database';
import { forgetFiles, rememberFiles } from '../../database/files/edits';
import type { StorageAccess } from '../../device/device';
import type { Faults } from '../../device/storage/moving';
import type { Failure, Fault } from '../../domain/fault';
import { explain } from '../../domain/problem';
import { volumeOf, type Volume } from '../../domain/volume';
import type { ServiceContext } from '../context';
import type { BinProgress } from '../events';
import { refillReserve } from '../reserve';

const FIRST_STEP = 32;
const LARGEST_STEP = 2048;
const QUICK_STEP_MS = 100;
const SLOW_STEP_MS = 1000;

const UNSAVED = 'Your files are safe, but Unstow could not update its lists. It will catch up.';

/** One piece of work on the bin: what it can reach, how far it has got, and what went wrong. */
export class BinJob {
  readonly failures: Failure[] = [];
  /** The owner said no to Android's own dialog. */
  declined = false;
  private done = 0;
  private stepSize = FIRST_STEP;

  private constructor(
    readonly context: ServiceContext,
    readonly access: StorageAccess,
    readonly volumes: Volume[],
    private readonly isStopped: () => boolean,
    private readonly work: Omit<BinProgress, 'done'> | null,
  ) {}

  static async begin(context: ServiceContext, isStopped: () => boolean, work: BinJob['work']) {
    const { permissions, storage } = context.device;
    return new BinJob(
      context,
      (await permissions.read()).storage,
      await storage.getVolumes(),
      isStopped,
      work,
    );
  }

  get storage() {
    return this.context.device.storage;
  }

  get stopped() {
    return this.declined || this.isStopped();
  }

  isMounted(volume: string) {
    return this.volumes.some(({ root }) => root === volume);
  }

  isInternal(volume: string) {
    return volume === this.volumes[0]?.root;
  }

  advance(count: number) {
    this.done += count;
    if (this.work && this.done < this.work.total) {
      this.context.events.emit('binProgress', { ...this.work, done: this.done });
    }
  }

  /** Steps grow while they are quick, so a fast disk makes few calls and a slow one still stops at once. */
  async inSteps<Item>(items: Item[], act: (step: Item[]) => Promise<void>) {
    for (let at = 0; at < items.length && !this.stopped;) {
      const step = items.slice(at, at + this.stepSize);
      const began = performance.now();
      await act(step);
      const tookMs = performance.now() - began;
      if (tookMs > SLOW_STEP_MS) this.stepSize = FIRST_STEP;
      if (tookMs < QUICK_STEP_MS && step.length === this.stepSize)
        this.stepSize = Math.min(LARGEST_STEP, this.stepSize * 4);
      at += step.length;
      this.advance(step.length);
    }
  }

  /** Notes each item that has a fault, and returns the others. */
  sift<Item extends { path: string } | { originalPath: string }>(
    items: Item[],
    faults: Faults | ((item: Item, at: number) => Fault | null),
  ): Item[] {
    return items.filter((item, at) => {
      const fault = Array.isArray(faults) ? faults[at] : faults(item, at);
      if (fault)
        this.failures.push({ path: 'originalPath' in item ? item.originalPath : item.path, fault });
      return !fault;
    });
  }

  /** For a write that follows a move. The disk is the truth and recovery catches up, so the job goes on. */
  async record(work: (tx: Orm) => Promise<unknown>) {
    const { database, events } = this.context;
    await database
      .write(work)
      .catch((error: unknown) => events.emit('problem', explain(error, UNSAVED)));
  }

  /** Galleries catch up by themselves in the end, so a failure here fails nothing. */
  async announce(paths: string[]) {
    if (paths.length > 0) await this.storage.announceChanges(paths).catch(() => {});
  }

  /** Space has come free. A full disk may have cost the reserve, and the database its place there. */
  async reclaimRoom() {
    await refillReserve(this.storage).catch(() => {});
    await this.context.database.returnToDisk();
  }

  /** Makes the index agree with the disk about these paths. Returns the files that are there. */
  async refreshIndex(paths: string[]) {
    if (paths.length === 0) return [];
    const present = (await this.storage.statFiles(paths)).filter((stamp) => stamp !== null);
    const lost = await this.lostReach();
    await this.record(async (tx) => {
      await forgetFiles(
        tx,
        paths.filter((path) => !lost(path)),
      );
      await rememberFiles(tx, present, this.volumes);
    });
    return present;
  }

  /** Without access or its card, a file only looks missing. Tells, for a path, whether that is the cause. */
  async lostReach(): Promise<(path: string) => Fault | null> {
    const access = (await this.context.device.permissions.read()).storage;
    const mounted = await this.storage.getVolumes();
    return (path) => {
      if (access !== this.access && access !== 'all') return 'noAccess';
      return volumeOf(path, this.volumes) && !volumeOf(path, mounted) ? 'unavailable' : null;
    };
  }

  async explainFailures() {
    if (this.failures.length === 0) return;
    const causeOf = await this.lostReach();
    for (const failure of this.failures) failure.fault = causeOf(failure.path) ?? failure.fault;
  }
}
