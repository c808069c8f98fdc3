import { sumBy } from 'es-toolkit';
import {
  cohortsAt,
  filesOfCohorts,
  surveyCohorts,
  throwawayFolderIds,
  type Yardstick,
} from '../../database/analysis/cohorts';
import { addDismissal, clearDismissals, listDismissals } from '../../database/analysis/dismissals';
import { readRevisions } from '../../database/analysis/state';
import type { Orm } from '../../database/database';
import type { DeleteRequest } from '../../domain/bin/items';
import { cardsFrom, type Card, type CardId, type Cohort } from '../../domain/cards';
import type { FileEntry } from '../../domain/file';
import type { Rating } from '../../domain/rating';
import { cautionReason } from '../../domain/reasons';
import { HOUR_MS, MB } from '../../domain/units';
import type { ServiceContext } from '../context';
import { allPages } from './allPages';
import type { Groups } from './groups';

const isSafe = ({ safety }: Card) => safety === 'safe';

/** Nothing is recommended until the duplicates are known, since any file might be an original. */
export function createRecommendationsService(context: ServiceContext, groups: Groups) {
  const { database, device, events, preferences } = context;
  let survey: { key: string; cohorts: Cohort[] } | null = null;

  const whenKnown = <Result>(query: (tx: Orm) => Promise<Result>) =>
    groups.ifFinished('duplicates', () => groups.read('photos', query));

  const yardstick = async (orm: Orm): Promise<Yardstick> => ({
    now: device.clock.now(),
    largeBytes: preferences().largeThresholdMB * MB,
    throwawayFolderIds: await throwawayFolderIds(orm),
  });

  /** The score and every list of cards share one pass over the index, until something changes. */
  async function cardsIn(tx: Orm) {
    const now = device.clock.now();
    const { edits, choices } = await readRevisions(tx);
    const key = [edits, choices, Math.floor(now / HOUR_MS), preferences().largeThresholdMB].join();
    if (survey?.key !== key)
      survey = { key, cohorts: await surveyCohorts(tx, await yardstick(tx)) };
    return cardsFrom(survey.cohorts, await listDismissals(tx), now);
  }

  const cards = () => whenKnown(cardsIn);

  const filesOn = (isWanted: (card: Card) => boolean) => async (offset: number, limit: number) =>
    (await whenKnown(async (tx) => {
      const cohorts = (await cardsIn(tx)).filter(isWanted).flatMap((card) => card.cohorts);
      return filesOfCohorts(tx, cohorts, offset, limit);
    })) ?? [];

  async function change(write: (tx: Orm) => Promise<unknown>) {
    await database.write(write);
    events.emit('changed', 'analysis');
  }

  return {
    /** Dismissed ones too. Null while unknown. */
    cards,
    /** Largest first, each ready to hand to the bin. */
    page: (id: string, offset: number, limit: number) =>
      filesOn((card) => card.id === id)(offset, limit),
    files: (id: string) => allPages(filesOn((card) => card.id === id)),
    safeRequests: (): Promise<DeleteRequest[]> =>
      allPages(filesOn((card) => isSafe(card) && !card.dismissed)),

    async safeBytes(volume: string) {
      const safe = (await cards())?.filter(isSafe).flatMap(({ cohorts }) => cohorts);
      return safe ? sumBy(safe, (cohort) => (cohort.volume === volume ? cohort.bytes : 0)) : null;
    },

    async ratingOf(file: FileEntry): Promise<Rating | null> {
      const now = device.clock.now();
      if (file.caution) return { safety: 'caution', reason: cautionReason(file, now) };
      const cohorts = await whenKnown(async (tx) => cohortsAt(tx, await yardstick(tx), file.path));
      const [card] = cardsFrom(cohorts ?? [], [], now);
      return card ? { safety: card.safety, reason: card.reason } : null;
    },

    /** It stays away, from auto-clean too, until the owner brings it back. */
    dismiss: (id: CardId) => change((tx) => addDismissal(tx, id)),
    bringBackDismissed: () => change(clearDismissals),
  };
}
