import type { CardId } from '../../domain/cards';
import type { Orm } from '../database';
import { dismissedCards } from '../schema/analysis';

export const listDismissals = async (orm: Orm) =>
  (await orm.select().from(dismissedCards)).map(({ id }) => id);

export const addDismissal = (tx: Orm, id: CardId) =>
  tx.insert(dismissedCards).values({ id }).onConflictDoNothing();

export const clearDismissals = (tx: Orm) => tx.delete(dismissedCards);
