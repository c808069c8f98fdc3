import { groupBy, orderBy, sumBy } from 'es-toolkit';
import type { Tally } from './file';
import {
  SAFETIES,
  verdictOn,
  type RecommendationKind,
  type Safety,
  type Traits,
  type Verdict,
} from './rating';
import { reasonFor } from './reasons';

export type CardId = `${RecommendationKind}/${Safety}`;

/** The files on one volume that have the same traits. */
export interface Cohort extends Tally {
  /** Finds these files in the index. */
  key: string;
  traits: Traits;
  volume: string;
  newestAt: number;
}

export interface Card extends Verdict, Tally {
  id: CardId;
  reason: string;
  dismissed: boolean;
  cohorts: Cohort[];
}

/** Safe cards first, and the largest first among those of one rating. */
export function cardsFrom(all: Cohort[], dismissedIds: CardId[], now: number): Card[] {
  const judged = orderBy(all, ['bytes'], ['desc']).flatMap((cohort) => {
    const verdict = verdictOn(cohort.traits);
    return verdict ? [{ id: `${verdict.kind}/${verdict.safety}` as const, verdict, cohort }] : [];
  });
  type Judged = (typeof judged)[number];
  const byCard = Object.values(groupBy(judged, ({ id }) => id)) as [Judged, ...Judged[]][];

  const cards = byCard.map((members): Card => {
    const [{ id, verdict }] = members;
    const cohorts = members.map(({ cohort }) => cohort);
    const count = sumBy(cohorts, (cohort) => cohort.count);
    const traits = cohorts.map((cohort) => cohort.traits);
    const modifiedAt = Math.max(...cohorts.map(({ newestAt }) => newestAt));
    const dates = { modifiedAt, lastOpenedAt: null };
    return {
      ...verdict,
      id,
      count,
      bytes: sumBy(cohorts, ({ bytes }) => bytes),
      reason: reasonFor(verdict.kind, { traits, count, dates }, now),
      dismissed: dismissedIds.includes(id),
      cohorts,
    };
  });
  return orderBy(cards, [({ safety }) => SAFETIES.indexOf(safety), 'bytes'], ['asc', 'desc']);
}
