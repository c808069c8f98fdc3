import { sumBy } from 'es-toolkit';
import { cohortsAt } from '../../database/analysis/cohorts';
import { addDismissal, clearDismissals, listDismissals } from '../../database/analysis/dismissals';
import { filesOfCohorts, surveyCohorts } from '../../database/analysis/survey';
import type { Orm } from '../../database/database';
import type { Step } from '../../database/schema/analysis';
import type { DeleteRequest } from '../../domain/bin/items';
import { cardsFrom, type Card, type CardId } from '../../domain/cards';
import type { FileEntry } from '../../domain/file';
import type { Rating } from '../../domain/rating';
import { cautionReason } from '../../domain/reasons';
import { MB } from '../../domain/units';
import type { ServiceContext } from '../context';
import { allPages } from './allPages';
import type { Groups } from './groups';

const isSafe = ({ safety }: Card) => safety === 'safe';

/** Nothing is recommended until the duplicates are known, since any file might be an original. */
export function createRecommendationsService(context: ServiceContext, groups: Groups) {
  const { database, device, events, preferences } = context;

  const readIfAnalysed = <Result>(
    query: (tx: Orm) => Promise<Result>,
    queriedStep: Step = 'photos',
  ) => groups.readIfFinished('duplicates', query, queriedStep);

  const getThresholds = () => ({
    now: device.clock.now(),
    largeBytes: preferences().largeThresholdMB * MB,
  });

  const cardsIn = async (tx: Orm) =>
    cardsFrom(
      await surveyCohorts(tx, getThresholds()),
      await listDismissals(tx),
      device.clock.now(),
    );

  const cards = () => readIfAnalysed(cardsIn);

  const filesOn = (isWanted: (card: Card) => boolean) => async (offset: number, limit: number) =>
    (await readIfAnalysed(async (tx) => {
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
      const cohorts = await readIfAnalysed(
        (tx) => cohortsAt(tx, getThresholds(), file.path),
        file.kind === 'photo' ? 'photos' : 'duplicates',
      );
      const [card] = cardsFrom(cohorts ?? [], [], now);
      return card ? { safety: card.safety, reason: card.reason } : null;
    },

    /** It stays away, from auto-clean too, until the owner brings it back. */
    dismiss: (id: CardId) => change((tx) => addDismissal(tx, id)),
    bringBackDismissed: () => change(clearDismissals),
  };
}
